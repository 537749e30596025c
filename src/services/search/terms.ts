import { compact, uniq } from 'es-toolkit';

import { ClaspError } from '../errors';
import { fold, SPACED } from './fold';

const QUERY_CHARACTERS = 200;
const APOSTROPHES = /['‘’ʼ´`]/g;
const STARTS_SPACED = new RegExp(`^${SPACED}`, 'u');
/** Folding parts が into か and a mark, but they are different letters. */
const NOT_VOICED = '(?![\\u3099\\u309A])';

/** One word of a query. */
export interface Term {
	/** Folded. "Well-known" has two: "wellknown" and "well known". */
	readonly spellings: readonly string[];
	/** Finds the term in folded text. This is the one definition of a match. */
	readonly pattern: RegExp;
}

/** Folding has left nothing in a word that a pattern would take for syntax. */
function wordPattern(word: string): string {
	const letters = [...word].join('\\.*');
	// Checking the word's start only once its letters are found is several times faster.
	return STARTS_SPACED.test(word) ? `${letters}(?<!${SPACED}${letters})` : letters;
}

function termOf(parts: readonly string[]): Term {
	const spellings = uniq([parts.join(''), parts.join(' ')]);
	const patterns = spellings.map((words) => words.split(' ').map(wordPattern).join('[.\\s]+'));
	return { spellings, pattern: new RegExp(`(?:${patterns.join('|')})${NOT_VOICED}`, 'gu') };
}

export function termsOf(query: string): Term[] {
	if ([...query].length > QUERY_CHARACTERS)
		throw new ClaspError(`A search can have up to ${QUERY_CHARACTERS} characters`);
	// An apostrophe never stands for a space, or "I'm" would find "I made".
	return uniq(fold(query.replace(APOSTROPHES, '')).split(/\s+/))
		.map((word) => compact(word.split('.')))
		.filter((parts) => parts.length > 0)
		.map(termOf);
}
