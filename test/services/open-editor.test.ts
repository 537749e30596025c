import { millisecondsInDay } from 'date-fns/constants';
import { delay } from 'es-toolkit';
import { expect, test } from 'vitest';

import { loadEntry, loadJournal } from '@/db/load-records';
import { discardJournal } from '@/services/journals/discard-journal';
import { lockJournal } from '@/services/locks/relock';

import { fillDisk } from '../support/faults';
import { encrypted, NONE } from '../support/protection';
import { beginStory, syncInTurn } from '../support/story';

const WORDS = 'first words';

test('an entry with unsaved typing is never shown as synced', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.open(await a.write(journalId, 'one'));
	draft.edit({ body: 'one two' });
	await a.sync();
	expect(draft.state.getState().syncState).toBe('pending');

	draft.edit({ body: 'one' });
	await draft.flush();
	await expect.poll(() => draft.state.getState().syncState).toBe('synced');
	draft.edit({ body: 'one three' });
	expect(draft.state.getState().syncState).toBe('pending');
});

test.each([
	{ choice: NONE, serverDays: 0 },
	{ choice: NONE, serverDays: 31 },
	{ choice: encrypted(WORDS), serverDays: 31 },
])(
	'typing brings back a journal that the device has forgotten ($choice.kind, $serverDays days on)',
	async ({ choice, serverDays }) => {
		const { a, b, backend, journalId } = await beginStory();
		await b.protect(journalId, choice);
		const draft = await b.open(await b.write(journalId, 'one'));
		await syncInTurn(b, a);
		await discardJournal(a.account, journalId, choice);
		await syncInTurn(a, b);
		for (const days of [1, 31]) {
			b.hardware.clock.jump(days * millisecondsInDay);
			await b.sync();
		}
		await backend.advanceDays(serverDays);
		const { database } = b.account;
		expect(await database.read((queries) => loadJournal(queries, journalId))).toBeUndefined();

		draft.edit({ body: 'one two' });
		expect(await draft.flush()).toBe(true);
		await syncInTurn(b, a);
		expect(await a.journals()).toMatchObject([{ title: 'Daily', protection: choice.kind }]);
		await a.unlock(journalId, WORDS);
		expect(await a.texts(journalId)).toEqual(['one two']);
	},
);

test('typing is sealed at locking, although the editor was opened before encryption', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.open(await a.write(journalId, 'one'));
	await a.protect(journalId, encrypted(WORDS));
	await a.sync();
	draft.edit({ body: 'secret' });
	lockJournal(a.account);
	await draft.close();
	const stored = await a.account.database.read((queries) => loadEntry(queries, draft.entryId));
	expect(JSON.stringify(stored)).not.toContain('secret');
	await a.sync();
	expect(await a.summary()).toMatchObject({ unsynced: 0 });
});

test('Undo brings back the saved text when the last typing was past the limit', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.open(await a.write(journalId, 'one'));
	draft.edit({ body: 'x'.repeat(1_000_001) });
	const undo = await draft.remove();
	await draft.close();
	await undo();
	expect(await a.texts(journalId)).toEqual(['one']);
});

test('a draft that was left on a full disk is let go of once it is saved', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.openNew(journalId);
	const freeDisk = fillDisk(a);
	draft.edit({ body: 'precious' });
	await draft.close();
	freeDisk();
	a.hardware.clock.advance(2000);
	await delay(0);
	expect(await a.texts(journalId)).toEqual(['precious']);
	expect((await a.open(draft)).state).not.toBe(draft.state);
});
