import { storeRecords } from '@/db/store-records';
import { newEntryId } from '@/services/entries/drafts';
import { blankFields, type EntryFields } from '@/services/entries/entry-fields';
import { reviseEntry } from '@/services/entries/save-entry';

import type { Device } from './device';

/** Saves many new entries in one transaction, where a commit for each would take too long. */
export function fillJournal({ account }: Device, journalId: string, list: Partial<EntryFields>[]) {
	const blank = blankFields(account.ports.clock);
	const entries = list.map((fields) =>
		reviseEntry(account, {
			id: newEntryId(account),
			journalId,
			stored: undefined,
			fields: { ...blank, ...fields },
		}),
	);
	return account.database.write((queries) => storeRecords(queries, entries));
}
