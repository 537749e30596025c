import { expect, test } from 'vitest';

import { ConflictChangedError, resolveConflict } from '@/services/conflicts/resolve-conflict';

import { duringNextPush } from '../../support/faults';
import { beginStory, onBothServers, syncInTurn } from '../../support/story';

const sides = (mine, other) => ({
	mine: { fields: mine && { body: mine } },
	other: { fields: other && { body: other } },
});

onBothServers('conflicts', (begin) => {
	async function editedOnBoth(fields = {}) {
		const story = await begin();
		const { a, b, journalId } = story;
		const entry = await a.write(journalId, 'first', fields);
		await syncInTurn(a, b);
		await a.edit(entry, 'from A');
		b.hardware.clock.jump(5000);
		await b.edit(entry, 'from B');
		return { ...story, entry };
	}

	test('the earlier edit syncs first: the other device holds both texts', async () => {
		const { a, b, entry } = await editedOnBoth();
		await syncInTurn(a, b, a);
		expect(await b.conflict(entry)).toMatchObject(sides('from B', 'from A'));
		expect(await a.conflict(entry)).toBeNull();
	});

	test('the later edit syncs first: the other device holds both texts', async () => {
		const { a, b, entry } = await editedOnBoth();
		await syncInTurn(b, a, b);
		expect(await a.conflict(entry)).toMatchObject(sides('from A', 'from B'));
		expect(await b.conflict(entry)).toBeNull();
	});

	test('an edit that lands between the pull and the push is not overwritten', async () => {
		const { a, b, entry } = await editedOnBoth();
		duringNextPush(b, () => a.sync());
		await b.sync();
		expect(await b.conflict(entry)).toMatchObject(sides('from B', 'from A'));
	});

	test.each([
		['mine', ['from B']],
		['other', ['from A']],
		['both', ['from A', 'from B']],
	])('keeping %s reaches both devices', async (resolution, texts) => {
		const { a, b, entry, journalId } = await editedOnBoth();
		await syncInTurn(a, b);
		await b.resolve(entry, resolution);
		await syncInTurn(b, a);
		expect(await a.texts(journalId)).toEqual(texts);
		expect(await b.texts(journalId)).toEqual(texts);
		expect(await b.summary()).toMatchObject({ unsynced: 0 });
	});

	test('keeping both after five syncs makes two entries, each with the tags', async () => {
		const { a, b, entry, journalId } = await editedOnBoth({ tags: ['sea', 'walk'] });
		await syncInTurn(a, b, b, b, b, b);
		await b.resolve(entry, 'both');
		expect(await b.entries(journalId)).toHaveLength(2);
		await b.remove(entry);
		await syncInTurn(b, a);
		expect(await a.entries(journalId)).toMatchObject([
			{ excerpt: 'from B', tags: ['sea', 'walk'] },
		]);
	});

	test('a choice made before a third edit arrived is refused', async () => {
		const { a, b, entry } = await editedOnBoth();
		await syncInTurn(a, b);
		const shown = await b.conflict(entry);
		await a.edit(entry, 'from A again');
		await syncInTurn(a, b);
		await expect(resolveConflict(b.account, shown, 'mine')).rejects.toThrow(
			ConflictChangedError,
		);
		expect(await b.conflict(entry)).toMatchObject(sides('from B', 'from A again'));
	});

	test('a conflict ends by itself when both sides come to say the same', async () => {
		const { a, b, entry } = await editedOnBoth();
		await syncInTurn(a, b);
		await a.edit(entry, 'from B');
		await syncInTurn(a, b);
		expect(await b.summary()).toMatchObject({ unsynced: 0 });
	});

	test('an edit meets a delete', async () => {
		const { a, b, entry, journalId } = await editedOnBoth();
		await a.remove(entry);
		await syncInTurn(a, b);
		expect(await b.conflict(entry)).toMatchObject(sides('from B', null));
		await b.resolve(entry, 'mine');
		await syncInTurn(b, a);
		expect(await a.texts(journalId)).toEqual(['from B']);
	});

	test('a delete meets an edit, and the entry comes back into the list to be decided', async () => {
		const { a, b, entry, journalId } = await editedOnBoth();
		await b.remove(entry);
		await syncInTurn(a, b);
		expect(await b.entries(journalId)).toMatchObject([
			{ excerpt: 'from A', syncState: 'conflict' },
		]);
		await b.resolve(entry, 'mine');
		await syncInTurn(b, a);
		expect(await a.texts(journalId)).toEqual([]);
	});
});

test('a conflict ends once every side of it is a deletion', async () => {
	const { a, b, journalId, addTab } = await beginStory();
	const entry = await a.write(journalId, 'first');
	await syncInTurn(a, b);
	const draft = await (await addTab(a)).open(entry);
	draft.edit({ body: 'from the tab' });
	await a.remove(entry);
	await draft.flush();
	await b.edit(entry, 'from B');
	await syncInTurn(b, a);
	await a.resolve(entry, 'both');
	await b.remove(entry);
	await syncInTurn(b, a);
	expect(await a.summary()).toMatchObject({ unsynced: 0 });
	expect(await a.texts(journalId)).toEqual(['from the tab']);
});
