import { expect, test } from '@playwright/test';
import { range } from 'es-toolkit';

import { countNotes, INSERT, openNotes, valueOf } from '../ports/databases';
import { openAdapterTab, serveAdapters } from './support/adapter-page';
import { readPrivateFiles } from './support/private-files';

let site: Awaited<ReturnType<typeof serveAdapters>>;
test.beforeAll(async () => {
	site = await serveAdapters();
});
test.afterAll(() => site.close());

test('a tab that closes in the middle of a large transaction leaves none of it', async ({
	context,
}) => {
	const first = await openAdapterTab(context, site.url);
	const writer = await openNotes(first, 'shared');
	const reader = await openNotes(await openAdapterTab(context, site.url), 'shared');
	await writer.query(INSERT, [0, 'committed']);
	// A small cache makes SQLite write uncommitted pages to the file.
	await writer.query('PRAGMA cache_size = 10', []);
	await writer.query('BEGIN IMMEDIATE', []);
	await writer.runEach(
		INSERT,
		range(1, 2001).map((id) => [id, 'word '.repeat(240)]),
	);
	await first.page.close();

	expect(await countNotes(reader)).toBe(1);
	expect(await valueOf(reader, 'PRAGMA integrity_check')).toBe('ok');
});

test('a database and its set-aside copy go, though another tab has it open', async ({
	context,
}) => {
	const first = await openAdapterTab(context, site.url);
	await (await openNotes(first, 'shared')).close();
	const original = (await readPrivateFiles(first.page))['shared.db'];
	await first.databases.setAside('shared');
	expect(Object.values(await readPrivateFiles(first.page))).toContain(original);

	const elsewhere = await openNotes(await openAdapterTab(context, site.url), 'shared');
	await first.databases.remove('shared');

	expect(await readPrivateFiles(first.page)).toEqual({});
	await expect(countNotes(elsewhere)).rejects.toThrow('stopped');
	await elsewhere.close();
});

test('first secrets that are stored at once share one wrapping key', async ({ context }) => {
	const tabs = await Promise.all(range(2).map(() => openAdapterTab(context, site.url)));
	const names = [
		['a', 'b', 'c'],
		['d', 'e', 'f'],
	];
	await Promise.all(
		tabs.map(({ ports }, index) =>
			ports.evaluate(
				({ secrets }, own) => Promise.all(own.map((name) => secrets.set(name, name))),
				names[index],
			),
		),
	);

	expect(await Promise.all(names.flat().map((name) => tabs[0].secrets.get(name)))).toEqual(
		names.flat(),
	);
});

test('leaving while the exit is held asks first, and staying makes the app active again', async ({
	context,
}) => {
	const { page, ports } = await openAdapterTab(context, site.url);
	const phases = await ports.evaluateHandle(({ lifecycle }) => {
		const seen: string[] = [];
		lifecycle.onChange((phase) => seen.push(phase));
		lifecycle.holdExit();
		return seen;
	});
	await page.mouse.click(10, 10);
	const asked = page.waitForEvent('dialog');
	await page.close({ runBeforeUnload: true });
	await (await asked).dismiss();

	await expect.poll(() => phases.jsonValue()).toEqual(['inactive', 'active']);
});
