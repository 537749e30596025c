import { asc, gt } from 'drizzle-orm';
import { chunk, delay } from 'es-toolkit';

import type { Work } from '@/db/database';
import { loadEntries } from '@/db/load-records';
import { shownData } from '@/db/record-types';
import { records, UNSEALED } from '@/db/schema';
import { type IndexPlace, lookUp, type Lookup, SEQUENCE_LIMIT } from '@/db/search-index';
import { isAmong } from '@/db/statements';

import type { Context } from '../account/context';
import { decryptedEntries } from '../encryption/decrypted-entries';
import { type EntryFields, readFields } from '../entries/entry-fields';
import { NO_KEYS, type Pass } from '../locks/gate';
import { type Criteria, DAY_MS, satisfies } from './criteria';
import { indexQueryOf } from './index-keys';
import { MINUTE_MS, minuteOf, type Place, placedAfter } from './place';

// An entry is indexed, not yet indexed, or sealed. Each source gives its own newest matches.

export interface Hunt {
	readonly context: Context;
	readonly passes: readonly Pass[];
	readonly criteria: Criteria;
	readonly after: Place | null;
	/** A source may stop once it has this many. */
	readonly wanted: number;
	readonly signal: AbortSignal | undefined;
}

export interface Found extends Place {
	readonly fields: EntryFields;
}

/** The longest prefix that `search_index` keeps an index for. */
const STREAMED_LETTERS = 3;
const LISTED_AT_ONCE = 1000;
const SCANNED_AT_ONCE = 200;
const FOLDED_AT_ONCE = 2000;

/** One short turn at the database, so that a save never waits for a whole search. */
function step<Result>({ context, signal }: Hunt, work: Work<Result>): Promise<Result> {
	if (signal?.aborted) throw new Error('The search was abandoned');
	return context.database.read(work);
}

async function matchesAmong(hunt: Hunt, places: readonly Place[]): Promise<Found[]> {
	const where = isAmong(
		records.id,
		places.map(({ id }) => id),
	);
	const entries = await step(hunt, (queries) => loadEntries(queries, { where }));
	const shown = new Map(entries.map((entry) => [entry.id, shownData(entry)]));
	const found: Found[] = [];
	for (const place of places) {
		const fields = await readFields(place.id, shown.get(place.id) ?? null, NO_KEYS);
		if (fields && typeof fields !== 'string' && satisfies(fields, hunt.criteria))
			found.push({ ...place, fields });
	}
	return found;
}

export async function findIndexed(hunt: Hunt): Promise<Found[]> {
	const { criteria, passes, after, wanted } = hunt;
	const journalIds = passes.map((pass) => pass.journalId);
	// FTS5 streams a short prefix, but gathers every entry for a long one. A common word would make
	// that slow, and it fills the page from the first glance.
	const glance = {
		match: indexQueryOf(criteria, journalIds, STREAMED_LETTERS),
		limit: 3 * wanted,
	};
	const thorough = { match: indexQueryOf(criteria, journalIds), limit: SCANNED_AT_ONCE };
	// The index goes by the instant, which is within a day of any wall clock.
	const firstMinute = minuteOf(criteria.start - DAY_MS);
	let before: IndexPlace | undefined = after ?? {
		minute: minuteOf(criteria.end + DAY_MS),
		sequence: 0,
	};
	const found: Found[] = [];
	for (let round = glance; before && found.length < wanted; round = thorough) {
		const lookup: Lookup = { ...round, before, firstMinute };
		const rows = await step(hunt, (queries) => lookUp(queries, lookup));
		const places = rows.flatMap(({ id, ...place }) => (id === null ? [] : { ...place, id }));
		found.push(...(await matchesAmong(hunt, places)));
		before = rows[round.limit - 1];
	}
	return found;
}

async function listUnindexed(hunt: Hunt, indexedUpTo: number): Promise<Place[]> {
	const { id, sequence, journalId, keyId, entryTime } = records;
	const journalIds = new Set<string | null>(hunt.passes.map((pass) => pass.journalId));
	const rows = await step(hunt, (queries) =>
		queries
			.select({ id, sequence, journalId, keyId, entryTime })
			.from(records)
			.where(gt(sequence, indexedUpTo))
			.orderBy(asc(sequence))
			.limit(LISTED_AT_ONCE),
	);
	const places = rows
		.filter((row) => row.keyId === UNSEALED && journalIds.has(row.journalId))
		.map((row) => ({
			id: row.id,
			sequence: row.sequence,
			minute: minuteOf(row.entryTime ?? 0),
		}));
	const last = rows[LISTED_AT_ONCE - 1];
	const later = last ? await listUnindexed(hunt, last.sequence) : [];
	later.push(...places);
	return later;
}

export async function findUnindexed(hunt: Hunt, indexedUpTo: number): Promise<Found[]> {
	const places = placedAfter(hunt.after, await listUnindexed(hunt, indexedUpTo));
	const found: Found[] = [];
	for (const some of chunk(places, SCANNED_AT_ONCE)) {
		found.push(...(await matchesAmong(hunt, some)));
		if (found.length >= hunt.wanted) break;
	}
	return found;
}

function placeSealed([id, fields]: [string, EntryFields]): Found {
	const time = Date.parse(fields.entryDate);
	const minute = minuteOf(time);
	// Within a minute these come before every stored sequence, so no two sources share a place.
	return { id, fields, minute, sequence: SEQUENCE_LIMIT - ((minute + 1) * MINUTE_MS - time) };
}

export async function findSealed(hunt: Hunt, pass: Pass): Promise<Found[]> {
	const entries = Array.from(await decryptedEntries(hunt.context, pass), placeSealed);
	const found: Found[] = [];
	for (const some of chunk(placedAfter(hunt.after, entries), FOLDED_AT_ONCE)) {
		found.push(...some.filter(({ fields }) => satisfies(fields, hunt.criteria)));
		if (found.length >= hunt.wanted) break;
		// Lets the screen draw the next letter.
		await delay(0, { signal: hunt.signal });
	}
	return found;
}
