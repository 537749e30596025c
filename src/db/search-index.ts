import { eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { range } from 'es-toolkit';

import type { Queries } from './database';
import { searchKeys, searchProgress, staleKeys } from './schema';
import { builtOnce, bulkInsert, placeholders } from './statements';

/** The index holds entries in order of their date's minute, and then of their last write. */
export interface IndexPlace {
	readonly minute: number;
	readonly sequence: number;
}

export const SEQUENCE_LIMIT = 2 ** 31;
const SEQUENCE_BITS = sql.raw('31');

/** A rowid needs all 64 bits, which a JavaScript number lacks, so only SQLite ever holds one. */
function rowidOf(place: Record<keyof IndexPlace, SQLWrapper | number>): SQL {
	return sql`((${place.minute} << ${SEQUENCE_BITS}) | ${place.sequence})`;
}

const selectProgress = builtOnce((queries) => queries.select().from(searchProgress).prepare());

const insertKeys = bulkInsert((queries, rows) => {
	const { sequence, minute, keys } = searchKeys;
	return queries
		.insert(searchKeys)
		.values(range(rows).map(() => placeholders({ sequence, minute, keys })));
});

export async function indexedUpTo(queries: Queries): Promise<number> {
	return (await selectProgress(queries).all())[0]?.sequence ?? 0;
}

/** Call `extendIndex` in the same transaction. */
export function storeKeys(
	queries: Queries,
	rows: readonly (typeof searchKeys.$inferInsert)[],
): Promise<void> {
	return insertKeys(queries, rows);
}

/** Takes in the stored keys of the records that follow `indexedUpTo`, as far as `upTo`. */
export async function extendIndex(queries: Queries, upTo: number): Promise<void> {
	const { sequence, keys } = searchKeys;
	// FTS5 starts a new segment whenever a rowid is lower than the last.
	await queries.run(sql`
		insert into search_index (rowid, keys) select ${rowidOf(searchKeys)}, ${keys} from ${searchKeys}
		where ${sequence} > ${await indexedUpTo(queries)} order by 1`);
	await queries
		.insert(searchProgress)
		.values({ id: 1, sequence: upTo })
		.onConflictDoUpdate({ target: searchProgress.id, set: { sequence: upTo } });
}

/** Erases the words of one entry that has been written since. False if there is none. */
export async function eraseStale(queries: Queries): Promise<boolean> {
	const [stale] = await queries
		.select()
		.from(searchKeys)
		.where(inArray(searchKeys.sequence, queries.select().from(staleKeys).limit(1)));
	if (!stale) return false;
	await queries.run(
		sql`insert into search_index (search_index, rowid, keys) values ('delete', ${rowidOf(stale)}, ${stale.keys})`,
	);
	await queries.delete(searchKeys).where(eq(searchKeys.sequence, stale.sequence));
	await queries.delete(staleKeys).where(eq(staleKeys.sequence, stale.sequence));
	return true;
}

/** Runs as a transaction of its own. The indexer then starts again from the first record. */
export function emptyIndex(queries: Queries): Promise<void> {
	return queries.transaction(async (transaction) => {
		await transaction.run(sql`insert into search_index (search_index) values ('delete-all')`);
		await transaction.delete(searchKeys);
		await transaction.delete(staleKeys);
		await transaction.delete(searchProgress);
	});
}

export interface Lookup {
	readonly match: string;
	readonly before: IndexPlace;
	readonly firstMinute: number;
	readonly limit: number;
}

/** Newest first. The id is null where the entry has been written since. */
export async function lookUp(
	queries: Queries,
	{ match, before, firstMinute, limit }: Lookup,
): Promise<(IndexPlace & { readonly id: string | null })[]> {
	const rows = await queries.values<[number, number, string | null]>(sql`
		select minute, sequence, id from (
			select rowid >> ${SEQUENCE_BITS} as minute, rowid & ((1 << ${SEQUENCE_BITS}) - 1) as sequence
			from search_index where search_index match ${match}
				and rowid < ${rowidOf(before)} and rowid >= ${rowidOf({ minute: firstMinute, sequence: 0 })}
			order by rowid desc limit ${limit}
		) left join records using (sequence) order by minute desc, sequence desc`);
	return rows.map(([minute, sequence, id]) => ({ minute, sequence, id }));
}
