import { readSettings } from '@clasp/server/settings';
import { startServer } from '@clasp/server/start';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../support/postgres';
import { startRealServer, TEST_ENV } from '../support/real-server';
import { deleted, edited, entry, ids, withJournal } from './fixtures';

const real = await startRealServer();
afterAll(() => real.close());

test('a cursor never passes a record that commits later', async () => {
	const { push, pullAll, days, cursor } = await withJournal(real);
	const batches = range(40).map((index) => range(index % 4 ? 1 : 200).map(() => entry(days.id)));
	const queue = [...batches];
	let isWriting = true;
	const writers = Promise.all(
		range(4).map(async () => {
			for (let batch = queue.pop(); batch; batch = queue.pop()) await push(batch);
		}),
	).finally(() => (isWriting = false));

	const seen = [];
	for (let since = cursor, isLast = false; !isLast;) {
		isLast = !isWriting;
		const reply = await pullAll(since);
		seen.push(...ids(reply.records));
		since = reply.cursor;
	}
	await writers;
	expect(seen.sort()).toEqual(ids(batches.flat()).sort());
});

test('of many edits to one version, exactly one is accepted', async () => {
	const { push, days } = await withJournal(real);
	const replies = await Promise.all(range(20).map(() => push([edited(days)])));
	expect(replies.flatMap(({ accepted }) => accepted)).toHaveLength(1);
	expect(replies.flatMap(({ conflicts }) => conflicts)).toHaveLength(19);
});

test("an entry and its journal's tombstone never both get in", async () => {
	for (let round = 0; round < 5; round++) {
		const { push, days } = await withJournal(real);
		const replies = await Promise.all([push([entry(days.id)]), push([deleted(days)])]);
		expect(replies.flatMap(({ accepted }) => accepted)).toHaveLength(1);
	}
});

test('instances can start at once on an empty database', async () => {
	const database = await createTestDatabase();
	onTestFinished(database.drop);
	const settings = readSettings({ ...TEST_ENV, DATABASE_URL: database.url });
	for (const instance of await Promise.all(range(3).map(() => startServer(settings)))) {
		expect((await fetch(`${instance.url}/health`)).status).toBe(200);
		await instance.close();
	}
});
