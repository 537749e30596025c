import { millisecondsInDay } from 'date-fns/constants';

import { type IndexPlace, lookUp } from '@/db/search-index';

import type { Pass } from '../locks/gate';
import { satisfies } from './criteria';
import { glanceSize, type Hunt, SCANNED_AT_ONCE, type Source } from './hunt';
import { indexQueryOf } from './index-keys';
import { minuteOf } from './place';
import { readSearchable } from './searchable';

/** Fewer letters than this may start a word in nearly every entry. */
const TELLING_LETTERS = 4;

export function indexedSource(hunt: Hunt, passes: readonly Pass[]): Source {
	const { context, criteria, after } = hunt;
	const journalIds = passes.map((pass) => pass.journalId);
	// FTS5 gathers every use of a prefix before it gives one. That is slow only for a common prefix,
	// which fills the page from a first glance that leaves it out.
	let round = {
		match: indexQueryOf(criteria, journalIds, TELLING_LETTERS),
		limit: glanceSize(hunt),
	};
	// The index goes by the instant, which is within a day of any wall clock.
	const firstMinute = minuteOf(criteria.start - millisecondsInDay);
	let before: IndexPlace = after ?? {
		minute: minuteOf(criteria.end + millisecondsInDay),
		sequence: 0,
	};

	return async () => {
		const lookup = { ...round, before, firstMinute };
		const rows = await context.database.read((queries) => lookUp(queries, lookup));
		const current = rows.flatMap(({ id, sequence }) => (id === null ? [] : { id, sequence }));
		const entries = await readSearchable(context, passes, current);
		const last = rows[lookup.limit - 1];
		before = last ?? before;
		round = { match: indexQueryOf(criteria, journalIds), limit: SCANNED_AT_ONCE };
		return {
			found: entries.filter((entry) => satisfies(entry, criteria)),
			reached: last ?? null,
		};
	};
}
