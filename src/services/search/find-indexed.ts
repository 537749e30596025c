import { millisecondsInDay } from 'date-fns/constants';

import { type IndexPlace, lookUp, type Lookup } from '@/db/search-index';

import { type Found, glanceSize, type Hunt, matchesAmong, SCANNED_AT_ONCE, step } from './hunt';
import { indexQueryOf } from './index-keys';
import { minuteOf } from './place';

/** The longest prefix that `search_index` keeps an index for. */
const STREAMED_LETTERS = 3;

export async function findIndexed(hunt: Hunt): Promise<Found[]> {
	const { criteria, passes, after, wanted } = hunt;
	const journalIds = passes.map((pass) => pass.journalId);
	// FTS5 streams a short prefix, but gathers every entry for a long one. A common word would make
	// that slow, and it fills the page from the first glance.
	const glance = {
		match: indexQueryOf(criteria, journalIds, STREAMED_LETTERS),
		limit: glanceSize(hunt),
	};
	const thorough = { match: indexQueryOf(criteria, journalIds), limit: SCANNED_AT_ONCE };
	// The index goes by the instant, which is within a day of any wall clock.
	const firstMinute = minuteOf(criteria.start - millisecondsInDay);
	let before: IndexPlace | undefined = after ?? {
		minute: minuteOf(criteria.end + millisecondsInDay),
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
