import { and, count, eq, sql, sum } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { entryCounts, outbox, records } from '@/db/schema';
import { builtOnce } from '@/db/statements';

/** By journal id. A journal with no entries is left out. */
export async function countEntries(queries: Queries): Promise<ReadonlyMap<string, number>> {
	const rows = await queries
		.select({ journalId: entryCounts.journalId, total: sum(entryCounts.count).mapWith(Number) })
		.from(entryCounts)
		.groupBy(entryCounts.journalId);
	return new Map(rows.map((row) => [row.journalId, row.total]));
}

const selectCounts = builtOnce((queries) =>
	queries
		.select()
		.from(entryCounts)
		.where(eq(entryCounts.journalId, sql.placeholder('journalId')))
		.prepare(),
);

/** How many of a journal's entries each key seals. */
export function countByKey(
	queries: Queries,
	journalId: string,
): Promise<(typeof entryCounts.$inferSelect)[]> {
	return selectCounts(queries).all({ journalId });
}

export async function countUnsynced(
	queries: Queries,
	journalId: string,
	state?: 'conflict',
): Promise<number> {
	// A cross join makes SQLite start from the outbox, which is nearly always the smaller side.
	const [row] = await queries
		.select({ total: count() })
		.from(outbox)
		.crossJoin(records)
		.where(
			and(
				eq(records.id, outbox.id),
				eq(records.journalId, journalId),
				state && eq(outbox.state, state),
			),
		);
	return row?.total ?? 0;
}
