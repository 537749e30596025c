import { millisecondsInDay } from 'date-fns/constants';

import { wallClockOf } from '../entries/entry-date';
import type { EntryFields } from '../entries/entry-fields';
import { tidyLine } from '../text';
import { fold } from './fold';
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

/** Decrypted entries stay in memory while they are unlocked, so each of them is folded once. */
const foldedTexts = new WeakMap<object, string>();

export function foldedText(entry: Pick<EntryFields, 'title' | 'body'>): string {
	const text = foldedTexts.get(entry) ?? fold(`${entry.title}\n${entry.body}`);
	foldedTexts.set(entry, text);
	return text;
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

export function satisfies(fields: EntryFields, { terms, tag, start, end }: Criteria): boolean {
	if (tag !== undefined && !fields.tags.includes(tag)) return false;
	if (!terms.every(({ pattern }) => foldedText(fields).search(pattern) >= 0)) return false;
	const written = wallClockOf(fields).getTime();
	return written >= start && written < end;
}
