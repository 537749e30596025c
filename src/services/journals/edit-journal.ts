import type { JournalData } from '@clasp/contract';
import { isEqual } from 'es-toolkit';

import type { LocalJournal } from '@/db/record-types';
import { storeRecords } from '@/db/store-records';

import { commitEdit, type Context, timestamp } from '../account/context';
import { requireLock } from '../locks/journal-lock';
import { revise } from '../records/revise';

/** A live journal with these changes. It stays as it is if they change nothing. */
export function editJournal(
	context: Context,
	journal: LocalJournal,
	changes: Partial<JournalData>,
): LocalJournal {
	const data = { ...journal.data, ...changes };
	if (journal.deletedAt === null && isEqual(data, journal.data)) return journal;
	return revise(journal, {
		changeId: context.ports.random.uuid(),
		data: { ...data, updatedAt: timestamp(context) },
		deletedAt: null,
	});
}

/** Rejects with `JournalLockedError` if the journal is locked. */
export function commitJournalEdit(
	context: Context,
	journalId: string,
	changes: Partial<JournalData>,
): Promise<void> {
	return commitEdit(context, async (queries) => {
		const lock = await requireLock(queries, journalId);
		context.gate.admit(lock);
		await storeRecords(queries, [editJournal(context, lock.journal, changes)]);
	});
}
