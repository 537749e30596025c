import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { addTags } from '@/services/tags/add-tags';
import { countTags } from '@/services/tags/suggest-tags';

import { duringNextPush, loseNextReply, recordCalls } from '../../support/faults';
import { onBothServers, syncInTurn } from '../../support/story';

onBothServers('one writer at a time', (begin) => {
	test('any text arrives as it was written', async () => {
		const { a, b, journalId } = await begin();
		const body = `NUL \0, half \uD83C, 海边 🌊, '); drop table records; -- <b>`;
		const entry = await a.write(journalId, body, { title: body, tags: ['a\0b', '\uDF0A'] });
		await syncInTurn(a, b);
		expect(await b.read(entry)).toEqual(await a.read(entry));
		expect(await b.read(entry)).toMatchObject({ body, title: body });
	});

	test('more long entries than one push holds all arrive', async () => {
		const { a, b, journalId } = await begin();
		const body = '海'.repeat(1_000_000);
		const entries = await Promise.all(range(7).map(() => a.write(journalId, body)));
		await syncInTurn(a, b);
		for (const entry of entries) expect((await b.read(entry)).body === body).toBe(true);
	});

	test('a reply is lost and the writer types on', async () => {
		const { a, b, journalId } = await begin();
		const entry = await a.write(journalId, 'one');
		loseNextReply(a);
		await a.sync();
		await a.edit(entry, 'one two');
		await a.relaunch();
		await syncInTurn(a, b);
		expect(await b.texts(journalId)).toEqual(['one two']);
		expect(await a.summary()).toMatchObject({ unsynced: 0 });
	});

	test('a reply is lost and the writer goes on elsewhere for forty syncs', async () => {
		const { a, b, journalId } = await begin();
		const entry = await a.write(journalId, 'begun on A');
		loseNextReply(a);
		await syncInTurn(a, b);
		for (const turn of range(40)) {
			await b.edit(entry, `turn ${turn}`);
			await b.sync();
		}
		await a.sync();
		expect(await a.entries(journalId)).toMatchObject([
			{ excerpt: 'turn 39', syncState: 'synced' },
		]);
	});

	test('typing during a push stays pending, and follows with no conflict', async () => {
		const { a, b, journalId } = await begin();
		const draft = await a.open(await a.write(journalId, 'one'));
		duringNextPush(a, () => {
			draft.edit({ body: 'one two' });
			return draft.flush();
		});
		await a.sync();
		expect(await a.entries(journalId)).toMatchObject([
			{ excerpt: 'one two', syncState: 'pending' },
		]);
		expect(draft.state.getState()).toMatchObject({ revision: 0, fields: { body: 'one two' } });
		await syncInTurn(a, b);
		expect(await b.texts(journalId)).toEqual(['one two']);
	});

	test('wrong clocks decide nothing', async () => {
		const { a, b, journalId } = await begin();
		a.hardware.clock.jump(365 * millisecondsInDay);
		b.hardware.clock.jump(-millisecondsInDay);
		const entry = await a.write(journalId, 'one');
		await syncInTurn(a, b);
		await b.edit(entry, 'two');
		await syncInTurn(b, a);
		expect(await a.entries(journalId)).toMatchObject([{ excerpt: 'two', syncState: 'synced' }]);
	});

	test('"Trip" on A and "trip" on B are one tag, which goes with its last entry', async () => {
		const { a, b, journalId } = await begin();
		const first = await a.write(journalId, 'a', { tags: addTags([], 'Trip').tags });
		const second = await b.write(journalId, 'b', { tags: addTags([], 'trip').tags });
		await syncInTurn(a, b, a);
		expect([...(await countTags(a.account))]).toEqual([['trip', 2]]);
		await a.remove(first);
		await a.edit(second, 'b', { tags: [] });
		await syncInTurn(a, b);
		expect([...(await countTags(b.account))]).toEqual([]);
	});

	test('a sync with nothing new is one request', async () => {
		const { a, journalId } = await begin();
		await a.write(journalId, 'one');
		await a.sync();
		const calls = recordCalls(a, 'sync.');
		await a.sync();
		expect(calls).toMatchObject([{ name: 'sync.pull' }]);
	});
});
