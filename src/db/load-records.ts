import { eq, type SQL, sql } from 'drizzle-orm';

import type { Queries } from './database';
import type { AnyRecord, LocalEntry, LocalJournal } from './record-types';
import { outbox, records } from './schema';

export interface Selection {
	readonly where: SQL | undefined;
	readonly orderBy?: readonly SQL[];
	readonly limit?: number;
}

/** A literal, because SQLite won't use a partial index for a bound parameter. */
export const IS_JOURNAL = sql`${records.kind} = 'journal'`;

const NO_LIMIT = -1;

export async function loadRecords(
	queries: Queries,
	{ where, orderBy = [], limit = NO_LIMIT }: Selection,
): Promise<AnyRecord[]> {
	const { id, kind, version, changeId, history, deletedAt, data } = records;
	const { copies, isSent, rejection } = outbox;
	const rows = await queries
		.select({
			id,
			kind,
			version,
			changeId,
			history,
			deletedAt,
			data,
			copies,
			isSent,
			rejection,
		})
		.from(records)
		.leftJoin(outbox, eq(outbox.id, records.id))
		.where(where)
		.orderBy(...orderBy)
		.limit(limit);
	// The columns' types can't say that `data` and `copies` follow `kind`; `storeRecords` sees to it.
	return rows.map(({ copies, isSent, rejection, ...record }) => ({
		...record,
		unsynced: copies && { ...copies, isSent, rejection },
	})) as AnyRecord[];
}

export async function loadEntries(queries: Queries, selection: Selection): Promise<LocalEntry[]> {
	return (await loadRecords(queries, selection)).filter((record) => record.kind === 'entry');
}

export async function loadEntry(queries: Queries, id: string): Promise<LocalEntry | undefined> {
	return (await loadEntries(queries, { where: eq(records.id, id) }))[0];
}

/** Deleted ones included. */
export async function loadJournals(queries: Queries, where = IS_JOURNAL): Promise<LocalJournal[]> {
	return (await loadRecords(queries, { where })).filter((record) => record.kind === 'journal');
}

export async function loadJournal(queries: Queries, id: string): Promise<LocalJournal | undefined> {
	return (await loadJournals(queries, eq(records.id, id)))[0];
}
