import { delay, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { NotFoundError } from '@/services/errors';

import { fillDisk, recordCalls } from '../support/faults';
import { beginStory, syncInTurn } from '../support/story';

test('an untouched new entry leaves nothing behind, nor does one that is emptied again', async () => {
	const { a, journalId, backend, email } = await beginStory();
	await (await a.openNew(journalId)).close();
	await a.sync();
	expect(backend.records(email)).toMatchObject([{ kind: 'journal' }]);

	const draft = await a.openNew(journalId);
	draft.edit({ body: 'x' });
	await draft.flush();
	draft.edit({ body: ' \n' });
	await draft.close();
	expect(await a.entries(journalId)).toEqual([]);
});

test('typing without a pause is saved within two seconds', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.openNew(journalId);
	for (const count of range(1, 21)) {
		draft.edit({ body: 'x'.repeat(count) });
		a.hardware.clock.advance(100);
	}
	await delay(0);
	await a.relaunch();
	expect(await a.texts(journalId)).toEqual(['x'.repeat(20)]);
});

test('a save that changes nothing writes nothing', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.open(await a.write(journalId, 'one'));
	await a.sync();
	draft.edit({ body: 'one!' });
	draft.edit({ body: 'one' });
	await draft.flush();
	expect(await a.summary()).toMatchObject({ unsynced: 0 });
});

test('on a full disk the text stays, even after leaving, and is saved once there is room', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.openNew(journalId);
	const freeDisk = fillDisk(a);
	draft.edit({ body: 'precious' });
	await draft.close();
	expect((await a.open(draft)).state.getState()).toMatchObject({
		fields: { body: 'precious' },
		saveError: expect.stringMatching(/storage may be full/),
	});
	freeDisk();
	a.hardware.clock.advance(2000);
	await delay(0);
	expect(await a.texts(journalId)).toEqual(['precious']);
	expect(draft.state.getState().saveError).toBeNull();
});

test('a body past the limit is refused by name, and kept', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.openNew(journalId);
	draft.edit({ body: 'x'.repeat(1_000_001) });
	expect(await draft.flush()).toBe(false);
	expect(draft.state.getState().saveError).toMatch(/1,000,000 characters/);
	expect(draft.state.getState().fields.body).toHaveLength(1_000_001);
});

test('Undo brings back a deleted entry with its last typing, even after a sync', async () => {
	const { a, b, journalId } = await beginStory();
	const draft = await a.open(await a.write(journalId, 'one', { tags: ['sea'] }));
	draft.edit({ body: 'one two' });
	const undo = await draft.remove();
	await draft.close();
	await syncInTurn(a, b);
	expect(await b.entries(journalId)).toEqual([]);
	await undo();
	await syncInTurn(a, b);
	expect(await b.entries(journalId)).toMatchObject([{ excerpt: 'one two', tags: ['sea'] }]);
});

test('an editor with no typing follows the other device, and pushes nothing', async () => {
	const { a, b, journalId } = await beginStory();
	const entry = await a.write(journalId, 'one');
	await syncInTurn(a, b);
	const draft = await b.open(entry);
	const pushes = recordCalls(b, 'sync.push');
	await a.edit(entry, 'two');
	await syncInTurn(a, b);
	await draft.close();
	await b.sync();
	expect(draft.state.getState()).toMatchObject({ revision: 1, fields: { body: 'two' } });
	expect(pushes).toEqual([]);
});

test('a pull under unsaved typing keeps both texts', async () => {
	const { a, b, journalId } = await beginStory();
	const entry = await a.write(journalId, 'one');
	await syncInTurn(a, b);
	const draft = await b.open(entry);
	draft.edit({ body: 'typed on B' });
	await a.edit(entry, 'saved on A');
	await syncInTurn(a, b);
	await draft.close();
	await b.resolve(entry, 'both');
	await syncInTurn(b, a);
	expect(await a.texts(journalId)).toEqual(['saved on A', 'typed on B']);
});

test('two tabs that type in one entry keep both texts', async () => {
	const { a, journalId, addTab } = await beginStory();
	const entry = await a.write(journalId, 'one');
	const tab = await addTab(a);
	const drafts = [await a.open(entry), await tab.open(entry)];
	drafts.forEach((draft, index) => draft.edit({ body: `tab ${index}` }));
	await Promise.all(drafts.map((draft) => draft.close()));
	await a.resolve(entry, 'both');
	expect(await tab.texts(journalId)).toEqual(['tab 0', 'tab 1']);
});

test('a link with a garbled id, or to an entry of another journal, opens no editor', async () => {
	const { a, journalId } = await beginStory();
	const { entryId } = await a.write(await a.startJournal('Other'), 'one');
	await expect(a.open({ journalId, entryId })).rejects.toThrow(NotFoundError);
	await expect(a.open({ journalId, entryId: 'new' })).rejects.toThrow(NotFoundError);
});
