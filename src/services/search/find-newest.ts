import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, sql } from 'drizzle-orm';

import { records } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import { type Found, glanceSize, type Hunt, matchesAmong, step } from './hunt';
import { MINUTE_MS, minuteOf, newestFirst, type Place, placedAfter } from './place';

const GLANCES = 4;

export type Listed = Pick<typeof records.$inferSelect, 'id' | 'sequence' | 'keyId' | 'entryTime'>;

const selectOlder = builtOnce((queries) => {
	const { id, sequence, keyId, entryTime, journalId } = records;
	const isOlder = sql`(${entryTime}, ${id}) < (${sql.placeholder('entryTime')}, ${sql.placeholder('id')})`;
	return queries
		.select({ id, sequence, keyId, entryTime })
		.from(records)
		.where(and(eq(journalId, sql.placeholder('journalId')), isOlder))
		.orderBy(desc(entryTime), desc(id))
		.limit(sql.placeholder('limit'))
		.prepare();
});

/**
 * Tries to fill the page from a journal's newest entries, which spares a common word a read of them
 * all. Null if they don't. `placeOf` gives nothing for an entry that another source answers for.
 */
export async function findNewest(
	hunt: Hunt,
	journalId: string,
	placeOf: (row: Listed) => Place[],
): Promise<Found[] | null> {
	const { after, criteria, wanted } = hunt;
	const limit = glanceSize(hunt);
	const found: Found[] = [];
	const end = after ? (after.minute + 1) * MINUTE_MS : criteria.end + millisecondsInDay;
	let before: Pick<Listed, 'id' | 'entryTime'> = { id: '', entryTime: end };
	for (let glance = 0; glance < GLANCES; glance += 1) {
		const values = { ...before, journalId, limit };
		const rows: Listed[] = await step(hunt, (queries) => selectOlder(queries).all(values));
		found.push(...(await matchesAmong(hunt, placedAfter(after, rows.flatMap(placeOf)))));
		const last = rows[limit - 1];
		if (!last) return found;
		// Within a minute the order isn't by time, so that minute must have been read to its end.
		const lastWanted = found.sort(newestFirst)[wanted - 1];
		if (lastWanted && lastWanted.minute > minuteOf(last.entryTime ?? 0)) return found;
		before = last;
	}
	return null;
}
