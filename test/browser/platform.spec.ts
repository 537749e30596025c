import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { readPrivateFiles } from './support/private-files';

const TITLE = 'Marmalade';
const journalCard = (page: Page) => page.getByRole('button', { name: new RegExp(`^${TITLE}`) });

async function addJournal(page: Page) {
	await page.getByRole('button', { name: 'New journal' }).first().click();
	await page.getByRole('textbox', { name: 'Journal title' }).fill(TITLE);
	await page.getByRole('button', { name: 'Save' }).click();
	await journalCard(page).waitFor();
}

test('the app starts with no network, on a deep route too, or says that it can’t', async ({
	openDevice,
}) => {
	const { page, context } = await openDevice('A', { isInstalled: true });
	await addJournal(page);
	await context.setOffline(true);

	expect((await page.goto('/'))?.fromServiceWorker()).toBe(true);
	await journalCard(page).click();
	await expect(page).toHaveURL(/\/journals\/[\da-f-]{36}$/);

	expect((await page.reload())?.fromServiceWorker()).toBe(true);
	await expect(page.getByRole('button', { name: 'New entry' }).first()).toBeVisible();

	await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
	await page.reload();
	await expect(page.getByText('Your journals didn’t open')).toBeVisible();
});

test('the offline cache holds SQLite and the fonts, and no API reply', async ({ openDevice }) => {
	const { page } = await openDevice('A', { isInstalled: true });
	const paths = await page.evaluate(async () => {
		const all = await Promise.all(
			(await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
		);
		return all.flat().map(({ url }) => new URL(url).pathname);
	});

	for (const needed of [/sqlite-worker/, /\.wasm$/, /\.ttf$/]) {
		expect(paths).toContainEqual(expect.stringMatching(needed));
	}
	expect(paths.filter((path) => /^\/(auth|sync)\//.test(path))).toEqual([]);
	expect((await page.goto('/health'))?.fromServiceWorker()).toBe(false);
});

test('two tabs share the sign-in and the journals, with no server', async ({ openDevice }) => {
	const { page, context } = await openDevice('A', { isInstalled: true });
	await context.setOffline(true);
	const second = await context.newPage();
	await second.goto('/');
	await addJournal(second);

	await expect(journalCard(page)).toBeVisible();
});

test('nothing that the browser stores is readable as it lies', async ({ openDevice, email }) => {
	const { page } = await openDevice('A');
	await addJournal(page);
	await page.goto('/health');

	const files = Object.values(await readPrivateFiles(page)).join('');
	expect(files.length).toBeGreaterThan(16_384);
	expect([TITLE, 'SQLite format', 'CREATE TABLE'].filter((text) => files.includes(text))).toEqual(
		[],
	);

	const vault = await page.evaluate(async () => {
		const done = <Result>(request: IDBRequest<Result>) =>
			new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
		const database = await done(indexedDB.open('clasp-secrets'));
		const all = (name: string) => done(database.transaction(name).objectStore(name).getAll());
		return {
			isExtractable: (await all('keys')).map((key) => key.extractable),
			texts: (await all('secrets')).map(({ ciphertext }) =>
				new TextDecoder().decode(ciphertext),
			),
			localStorage: { ...localStorage },
		};
	});
	expect(vault.isExtractable).toEqual([false]);
	expect(vault.texts.join('')).not.toBe('');
	expect(JSON.stringify(vault)).not.toContain(email);
});
