import { storeRecords } from '@/db/store-records';
import { newEntryId } from '@/services/entries/drafts';
import { blankFields, type EntryFields } from '@/services/entries/entry-fields';
import { copyOf, reviseEntry } from '@/services/entries/revise-entry';
import { requireLock } from '@/services/locks/journal-lock';

import type { Device } from './device';

/** Saves many new entries in one transaction, where a commit for each would take too long. */
export function fillJournal({ account }: Device, journalId: string, list: Partial<EntryFields>[]) {
	const blank = blankFields(account.ports.clock);
	return account.database.write(async (queries) => {
		const pass = account.gate.admit(await requireLock(queries, journalId));
		const entries = list.map(async (fields) => {
			const id = newEntryId(account);
			return reviseEntry(
				account,
				{ id },
				await copyOf(account, { id, pass, fields: { ...blank, ...fields } }),
			);
		});
		await storeRecords(queries, await Promise.all(entries));
	});
}
