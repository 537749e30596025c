import { asc, gt, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { records, UNSEALED } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import { findNewest, type Listed } from './find-newest';
import { type Found, type Hunt, matchesAmong, SCANNED_AT_ONCE, step } from './hunt';
import { minuteOf, type Place, placedAfter } from './place';

const LISTED_AT_ONCE = 1000;

const selectLater = builtOnce((queries) => {
	const { id, sequence, journalId, keyId, entryTime } = records;
	return queries
		.select({ id, sequence, journalId, keyId, entryTime })
		.from(records)
		.where(gt(sequence, sql.placeholder('after')))
		.orderBy(asc(sequence))
		.limit(sql.placeholder('limit'))
		.prepare();
});

function placeOf({ id, sequence, keyId, entryTime }: Listed): Place[] {
	return keyId === UNSEALED ? [{ id, sequence, minute: minuteOf(entryTime ?? 0) }] : [];
}

/** `next` is the sequence to go on after, unless these are the last. */
async function listAfter(
	hunt: Hunt,
	after: number,
	limit: number,
): Promise<{ places: Place[]; next: number | undefined }> {
	const journalIds = new Set<string | null>(hunt.passes.map((pass) => pass.journalId));
	const rows = await step(hunt, (queries) => selectLater(queries).all({ after, limit }));
	return {
		places: rows.filter((row) => journalIds.has(row.journalId)).flatMap(placeOf),
		next: rows[limit - 1]?.sequence,
	};
}

/** Null unless each journal's newest entries are enough. */
async function findNewestOfEach(hunt: Hunt): Promise<Found[] | null> {
	const found: Found[] = [];
	for (const { journalId } of hunt.passes) {
		const newest = await findNewest(hunt, journalId, placeOf);
		if (!newest) return null;
		found.push(...newest);
	}
	return found;
}

export async function findUnindexed(hunt: Hunt, indexedUpTo: number): Promise<Found[]> {
	let listed = await listAfter(hunt, indexedUpTo, SCANNED_AT_ONCE);
	const newest = listed.next !== undefined && (await findNewestOfEach(hunt));
	if (newest) return newest;

	const { places } = listed;
	while (listed.next !== undefined) {
		listed = await listAfter(hunt, listed.next, LISTED_AT_ONCE);
		places.push(...listed.places);
	}
	const found: Found[] = [];
	for (const some of chunk(placedAfter(hunt.after, places), SCANNED_AT_ONCE)) {
		found.push(...(await matchesAmong(hunt, some)));
		if (found.length >= hunt.wanted) break;
	}
	return found;
}
