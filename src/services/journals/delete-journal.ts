import { eq } from 'drizzle-orm';

import { loadEntries } from '@/db/load-records';
import type { LocalEntry } from '@/db/record-types';
import { records } from '@/db/schema';
import { storeRecords } from '@/db/store-records';

import { commitEdit, type Context, timestamp } from '../account/context';
import { withoutRivals } from '../conflicts/rivals';
import type { OnProgress } from '../progress';
import { revise } from '../records/revise';
import { countEntries, requireJournal } from './journals';

const ENTRIES_AT_ONCE = 500;

/**
 * Deletes the journal and each entry that this device knows, conflicting copies included, all or
 * nothing. An entry that it hasn't seen survives, and brings the journal back.
 */
export function deleteJournal(
	context: Context,
	id: string,
	onProgress?: OnProgress,
): Promise<void> {
	const { random } = context.ports;
	const deletedAt = timestamp(context);
	const tombstone = (entry: LocalEntry): LocalEntry =>
		revise(withoutRivals(entry), { changeId: random.uuid(), data: null, deletedAt });

	return commitEdit(context, async (queries) => {
		const journal = await requireJournal(queries, id);
		const total = (await countEntries(queries)).get(id) ?? 0;
		for (let done = 0; done < total; done += ENTRIES_AT_ONCE) {
			onProgress?.({ done, total });
			const where = eq(records.journalId, id);
			const entries = await loadEntries(queries, { where, limit: ENTRIES_AT_ONCE });
			await storeRecords(queries, entries.map(tombstone));
		}
		await storeRecords(queries, [
			revise(journal, { changeId: random.uuid(), data: journal.data, deletedAt }),
		]);
	});
}
