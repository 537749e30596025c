import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
	deleted,
	describeBothServers,
	edited,
	encryption,
	entry,
	ids,
	journal,
	withJournal,
} from './fixtures';

describeBothServers('entries and their journal', (target) => {
	test('journals apply before entries', async () => {
		const { push, days } = await withJournal(target);
		const key = encryption();
		const plain = entry(days.id);
		const sealed = entry(days.id, { keyId: key.keyId });
		const reply = await push([plain, sealed, edited(days, key)]);
		expect(ids(reply.accepted)).toEqual([days.id, sealed.id]);
		expect(reply.rejected).toMatchObject([{ id: plain.id, code: 'key_mismatch' }]);
	});

	test('an entry needs a live journal', async () => {
		const { push, days } = await withJournal(target);
		const note = entry(days.id);
		const gone = deleted(journal());
		await push([note, gone]);
		const reply = await push([entry(randomUUID()), entry(note.id), entry(gone.id)]);
		expect(reply.rejected.map(({ code }) => code)).toEqual(Array(3).fill('journal_missing'));
	});

	test('a conflict is reported before a wrong key or a missing journal', async () => {
		const { push, days } = await withJournal(target);
		const note = entry(days.id);
		await push([edited(note)]);
		for (const data of [{ keyId: randomUUID() }, { journalId: randomUUID() }]) {
			expect(await push([edited(note, data)])).toMatchObject({
				conflicts: [{ id: note.id }],
				rejected: [],
			});
		}
	});

	test('a journal goes only after its last entry', async () => {
		const { push, days } = await withJournal(target);
		const other = journal();
		const [known, unseen, late] = [entry(days.id), entry(days.id), entry(days.id)];
		const notEmpty = [{ id: days.id, code: 'journal_not_empty' }];
		await push([other, known, unseen]);

		expect((await push([deleted(days), deleted(known)])).rejected).toMatchObject(notEmpty);
		expect((await push([deleted(days), deleted(unseen), late])).rejected).toMatchObject(
			notEmpty,
		);
		const reply = await push([deleted(days), edited(late, { journalId: other.id })]);
		expect(ids(reply.accepted)).toEqual([late.id, days.id]);
	});

	test("a journal's tombstone keeps its protection and nothing else", async () => {
		const key = encryption();
		const { push, pull, days } = await withJournal(target, key);
		for (const tombstone of [deleted(days), deleted(deleted(days))]) {
			expect((await push([tombstone])).accepted).toHaveLength(1);
			expect((await pull()).records[0]?.data).toEqual({
				...key,
				passwordVerifier: null,
				retiredKeys: [],
			});
		}
	});
});
