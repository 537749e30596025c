import { eq, type SQL, sql } from 'drizzle-orm';

import type { Queries } from './database';
import type { AnyRecord, LocalEntry, LocalJournal } from './record-types';
import { outbox, records } from './schema';
import { builtOnce, IDS, isAmong } from './statements';

export interface Selection {
	readonly where: SQL | undefined;
	readonly orderBy?: readonly SQL[];
	readonly limit?: number;
}

/** A literal, because SQLite won't use a partial index for a bound parameter. */
const IS_JOURNAL = sql`${records.kind} = 'journal'`;

const NO_LIMIT = -1;

type Loader = (values?: Record<string, unknown>) => Promise<AnyRecord[]>;

function loaderFor(queries: Queries, { where, orderBy = [], limit = NO_LIMIT }: Selection): Loader {
	const { id, kind, version, changeId, history, deletedAt, data } = records;
	const { copies, isSent, rejection } = outbox;
	const statement = queries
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
		.limit(limit)
		.prepare();
	// The columns' types can't say that `data` and `copies` follow `kind`; `storeRecords` sees to it.
	return async (values) =>
		(await statement.all(values)).map((row) => ({
			id: row.id,
			kind: row.kind,
			version: row.version,
			changeId: row.changeId,
			history: row.history,
			deletedAt: row.deletedAt,
			data: row.data,
			unsynced: row.copies && {
				isSent: row.isSent,
				rejection: row.rejection,
				...row.copies,
				base: row.copies.base && { data: row.data, ...row.copies.base },
			},
		})) as AnyRecord[];
}

const byId = builtOnce((queries) =>
	loaderFor(queries, { where: eq(records.id, sql.placeholder('id')) }),
);
const byIds = builtOnce((queries) => loaderFor(queries, { where: isAmong(records.id, IDS) }));
const allJournals = builtOnce((queries) => loaderFor(queries, { where: IS_JOURNAL }));

export function loadRecords(queries: Queries, selection: Selection): Promise<AnyRecord[]> {
	return loaderFor(queries, selection)();
}

export async function loadRecordsById(
	queries: Queries,
	ids: readonly string[],
): Promise<ReadonlyMap<string, AnyRecord>> {
	return new Map((await byIds(queries)({ ids })).map((record) => [record.id, record]));
}

export async function loadEntries(queries: Queries, selection: Selection): Promise<LocalEntry[]> {
	return (await loadRecords(queries, selection)).filter((record) => record.kind === 'entry');
}

export async function loadEntry(queries: Queries, id: string): Promise<LocalEntry | undefined> {
	return (await byId(queries)({ id })).find((record) => record.kind === 'entry');
}

/** Deleted ones included. */
export async function loadJournals(queries: Queries, where?: SQL): Promise<LocalJournal[]> {
	const found = await (where ? loadRecords(queries, { where }) : allJournals(queries)());
	return found.filter((record) => record.kind === 'journal');
}

export async function loadJournal(queries: Queries, id: string): Promise<LocalJournal | undefined> {
	return (await byId(queries)({ id })).find((record) => record.kind === 'journal');
}
