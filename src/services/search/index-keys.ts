import type { EntryData } from '@clasp/contract';
import { hex } from '@scure/base';
import { compact, uniq } from 'es-toolkit';

import type { Criteria } from './criteria';
import { SPACED, UNSPACED } from './fold';
import { foldedText } from './searchable';

/** Wherever a match can start: the next 16 letters, or two characters of an unspaced script. */
const KEYS = new RegExp(
	`(?:(?=((?:${SPACED}\\.*){1,16}))${SPACED}+|(?=((?:${UNSPACED}\\.*){1,2}))${UNSPACED})[.\\s]*`,
	'gu',
);

/** With a space between them. FTS5 passes over a repeated key for less than it costs to look for one. */
function keysIn(folded: string): string {
	return folded.replace(KEYS, '$1$2 ').replaceAll('.', '').trim();
}

const journalKey = (journalId: string): string => `@${journalId}`;
const tagKey = (tag: string): string => `#${hex.encode(new TextEncoder().encode(tag))}`;

export function indexKeysOf(entry: EntryData): string {
	return [journalKey(entry.journalId), ...entry.tags.map(tagKey), keysIn(foldedText(entry))].join(
		' ',
	);
}

const anyOf = (parts: readonly string[]): string => `(${parts.join(' OR ')})`;
const allOf = (parts: readonly string[]): string => `(${parts.join(' AND ')})`;

/** An FTS5 query that finds every entry that meets the criteria, and perhaps a few that don't. */
export function indexQueryOf(
	{ terms, tag }: Criteria,
	journalIds: readonly string[],
	fewestLetters = 0,
): string {
	const prefixesOf = (spelling: string): string[] =>
		uniq(keysIn(spelling).split(' '))
			.filter((key) => key.length >= fewestLetters)
			.map((key) => `"${key}"*`);
	const words = terms
		.map(({ spellings }) => spellings.map(prefixesOf))
		.filter((ways) => ways.every((prefixes) => prefixes.length > 0))
		.map((ways) => anyOf(ways.map(allOf)));
	const journals = anyOf(journalIds.map((id) => `"${journalKey(id)}"`));
	return allOf(compact([...words, tag !== undefined && `"${tagKey(tag)}"`, journals]));
}
