import { LIMITS } from '@clasp/contract';
import { range, sum } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { unreadableRecords } from '@/db/schema';
import { getJournal } from '@/services/journals/journals';

import { onNext } from '../../support/faults';
import { fillJournal } from '../../support/fill-journal';
import { beginStory, syncInTurn } from '../../support/story';

test('one malformed record among 100 is reported, until a good copy comes', async () => {
	const { a, b, journalId } = await beginStory();
	await fillJournal(
		a,
		journalId,
		range(100).map(() => ({ body: 'fine' })),
	);
	await a.sync();
	let entryId;
	onNext(b, 'sync.pull', async (_call, proceed) => {
		const page = await proceed();
		page.records[40].data.tags = 'not a list';
		entryId = page.records[40].id;
		return page;
	});
	await b.sync();
	expect(await b.entries(journalId)).toHaveLength(99);
	expect(await b.summary()).toMatchObject({ unreadable: 1 });

	await b.edit({ journalId, entryId }, 'again');
	await b.sync();
	expect(b.status.phase).toBe('idle');
	expect(await b.summary()).toMatchObject({ pending: 1 });

	await a.edit({ journalId, entryId }, 'again');
	await syncInTurn(a, b);
	expect(await b.entries(journalId)).toHaveLength(100);
	expect(await b.summary()).toMatchObject({ unreadable: 0, unsynced: 0 });
});

test('a record that an older release set aside is read at the next launch', async () => {
	const { a, b, journalId } = await beginStory();
	await a.write(journalId, 'from a newer release');
	await a.sync();
	let record;
	onNext(b, 'sync.pull', async (_call, proceed) => {
		const page = await proceed();
		[record] = page.records;
		return { ...page, records: [{ ...record, kind: 'unknown' }] };
	});
	await b.sync();
	await b.account.database.write((queries) => queries.update(unreadableRecords).set({ record }));
	await b.relaunch();
	await b.sync();
	expect(await b.texts(journalId)).toEqual(['from a newer release']);
	expect(await b.summary()).toMatchObject({ unreadable: 0 });
});

test('a first sync of 10,000 entries shows progress, allows writing, and resumes after a kill', async () => {
	const { a, journalId, addDevice } = await beginStory();
	await fillJournal(
		a,
		journalId,
		range(10_000).map((index) => ({ body: `entry ${index}` })),
	);
	await a.sync();

	const pageSizes = [];
	let release;
	const c = await addDevice(async (call, proceed) => {
		if (call.name !== 'sync.pull') return proceed();
		if (sum(pageSizes) > 4000 && !release) await new Promise((resolve) => (release = resolve));
		const page = await proceed();
		pageSizes.push(page.records.length);
		return page;
	});
	await vi.waitFor(() => expect(c.status.progress?.done).toBeGreaterThan(4000), 30_000);
	expect(c.status.progress).toMatchObject({ direction: 'download', total: 10_001 });
	await c.write(journalId, 'written meanwhile');

	await c.kill();
	release();
	await c.launch();
	await c.sync();
	expect(await c.journals()).toMatchObject([{ entryCount: 10_001 }]);
	expect(sum(pageSizes)).toBeLessThanOrEqual(10_001 + LIMITS.pageRecords);
});

test('a long pull stops within a page for what a screen awaits, and skips nothing if killed there', async () => {
	const { a, b, journalId } = await beginStory();
	const total = LIMITS.pageRecords + 600;
	await fillJournal(
		a,
		journalId,
		range(total).map(() => ({ body: 'fine' })),
	);
	await a.sync();
	const count = async () => (await getJournal(b.account, journalId)).entryCount;
	const { database, precedence } = b.account;
	const { write } = database;
	vi.spyOn(database, 'write').mockImplementation((work) => {
		if (b.account.sync.status.getState().progress) precedence.claim(Promise.resolve());
		return write(work);
	});
	const syncing = b.account.sync.now();
	await vi.waitFor(async () => expect(await count()).toBeGreaterThan(LIMITS.pageRecords), 10_000);
	expect(await count()).toBeLessThan(total);

	database.write.mockRejectedValueOnce(new Error('Killed'));
	b.hardware.clock.advance(100);
	await syncing;
	expect(await count()).toBeLessThan(total);
	await b.relaunch();
	await b.sync();
	expect(await count()).toBe(total);
});
