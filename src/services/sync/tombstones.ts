import { LIMITS } from '@clasp/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { and, isNotNull, isNull, lte, notInArray } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { loadJournals } from '@/db/load-records';
import { outbox, records } from '@/db/schema';
import { storeRecords } from '@/db/store-records';

import type { Context } from '../account/context';
import { editJournal } from '../journals/edit-journal';
import { countEntries } from '../journals/entry-counts';
import { addNotice } from './notices';

/** Call only when a pull has caught up: until then, the entries' own tombstones may be on the way. */
export async function reviveJournalsInUse(context: Context, queries: Queries): Promise<void> {
	const deleted = (await loadJournals(queries)).filter(({ deletedAt }) => deletedAt !== null);
	if (deleted.length === 0) return;
	const counts = await countEntries(queries);
	for (const journal of deleted.filter(({ id }) => counts.has(id))) {
		await storeRecords(queries, [editJournal(context, journal, {})]);
		await addNotice(
			queries,
			`“${journal.data.title}” was deleted on one device while another wrote in it. It is back, with that writing.`,
		);
	}
}

/** Forgets tombstones 30 days after this device first found them synced. */
export async function purgeTombstones(queries: Queries, now: number): Promise<void> {
	const isTombstone = isNotNull(records.deletedAt);
	const isSynced = notInArray(records.id, queries.select({ id: outbox.id }).from(outbox));
	await queries.delete(records).where(and(isTombstone, lte(records.purgeAt, now)));
	await queries
		.update(records)
		.set({ purgeAt: now + LIMITS.tombstoneDays * millisecondsInDay })
		.where(and(isTombstone, isNull(records.purgeAt), isSynced));
}
