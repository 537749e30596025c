import { millisecondsInDay } from 'date-fns/constants';

import { tidyLine } from '../text';
import type { Searchable } from './searchable';
import { type Term, termsOf } from './terms';

export interface SearchRequest {
	readonly query: string;
	readonly tag?: string;
	readonly journalId?: string;
	/** The first and last day as `yyyy-MM-dd`, on the wall clock of whoever wrote the entry. */
	readonly from?: string;
	readonly to?: string;
}

/** What an entry must satisfy. */
export interface Criteria {
	readonly terms: readonly Term[];
	readonly tag: string | undefined;
	/** Wall-clock milliseconds. The end is not included. */
	readonly start: number;
	readonly end: number;
}

export function isEmptyRequest({ query, ...filters }: SearchRequest): boolean {
	return tidyLine(query) === '' && Object.values(filters).every((value) => value === undefined);
}

export function criteriaOf({ query, tag, from, to }: SearchRequest): Criteria {
	return {
		terms: termsOf(query),
		tag,
		start: Date.parse(from ?? '0000-01-01'),
		end: Date.parse(to ?? '9999-12-31') + millisecondsInDay,
	};
}

export function satisfies(entry: Searchable, { terms, tag, start, end }: Criteria): boolean {
	if (entry.wallTime < start || entry.wallTime >= end) return false;
	if (tag !== undefined && !entry.tags.includes(tag)) return false;
	return terms.every(({ pattern }) => entry.folded.search(pattern) >= 0);
}
