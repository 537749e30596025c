import type { EntryData } from '@clasp/contract';
import { hex } from '@scure/base';
import { compact, uniq } from 'es-toolkit';

import { type Criteria, foldedText } from './criteria';
import { SPACED, UNSPACED } from './fold';

/** Wherever a match can start: the next 16 letters, or two characters of an unspaced script. */
const KEYS = new RegExp(
	`(?=((?:${SPACED}\\.*){1,16}))${SPACED}+|(?=((?:${UNSPACED}\\.*){1,2}))${UNSPACED}`,
	'gu',
);

function keysIn(folded: string): string[] {
	return uniq(
		Array.from(folded.matchAll(KEYS), ([, word, pair]) =>
			(word ?? pair ?? '').replaceAll('.', ''),
		),
	);
}

const journalKey = (journalId: string): string => `@${journalId}`;
const tagKey = (tag: string): string => `#${hex.encode(new TextEncoder().encode(tag))}`;

export function indexKeysOf(entry: EntryData): string {
	return [
		journalKey(entry.journalId),
		...entry.tags.map(tagKey),
		...keysIn(foldedText(entry)),
	].join(' ');
}

const anyOf = (parts: readonly string[]): string => `(${parts.join(' OR ')})`;
const allOf = (parts: readonly string[]): string => `(${parts.join(' AND ')})`;

/** An FTS5 query that finds every entry that meets the criteria, and perhaps a few that don't. */
export function indexQueryOf(
	{ terms, tag }: Criteria,
	journalIds: readonly string[],
	letters = Infinity,
): string {
	const prefixOf = (key: string): string => `"${[...key].slice(0, letters).join('')}"*`;
	const words = terms.map(({ spellings }) =>
		anyOf(spellings.map((spelling) => allOf(keysIn(spelling).map(prefixOf)))),
	);
	const journals = anyOf(journalIds.map((id) => `"${journalKey(id)}"`));
	return allOf(compact([...words, tag !== undefined && `"${tagKey(tag)}"`, journals]));
}
