import { memoize, sortBy } from 'es-toolkit';

import type { Run } from '../text';
import { fold, SPACED } from './fold';
import type { Term } from './terms';

type Span = readonly [start: number, end: number];

/** Near enough to what a reader sees as one character. Hermes has no `Intl.Segmenter`. */
const CHARACTERS = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\p{Emoji_Modifier}]|\u200D.)*/gu;
const REST_OF_WORD = new RegExp(`${SPACED}*`, 'uy');
const SHOWN_CHARACTERS = 120;
const LEAD_CHARACTERS = 40;
const LONGEST_WORD = 20;

/** The first matches in folded text, each carried on to the end of its word. */
function spansIn(folded: string, { pattern }: Term): Span[] {
	const spans: Span[] = [];
	for (const { index, 0: matched } of folded.matchAll(pattern)) {
		REST_OF_WORD.lastIndex = index + matched.length;
		REST_OF_WORD.test(folded);
		if (spans.push([index, REST_OF_WORD.lastIndex]) === SHOWN_CHARACTERS) break;
	}
	return spans;
}

/** A run for each character, as far as can be shown after the first match. */
function markCharacters(line: string, terms: readonly Term[]): Run[] {
	const folded = fold(line);
	const spans = sortBy(
		terms.flatMap((term) => spansIn(folded, term)),
		[([start]) => start],
	);
	const foldedLength = memoize((character: string) => fold(character).length);
	const runs: Run[] = [];
	let offset = 0;
	let shown = 0;
	for (const [text] of line.matchAll(CHARACTERS)) {
		const from = offset;
		offset += text.length === 1 && text < '\x80' ? 1 : foldedLength(text);
		const hasBegun = offset > (spans[0]?.[0] ?? -1);
		runs.push({
			text,
			isMarked: hasBegun && spans.some(([start, end]) => start < offset && from < end),
		});
		if (hasBegun && ++shown > SHOWN_CHARACTERS) break;
	}
	return runs;
}

/** A little before the first match, at the start of a word if there is one. */
function startOfExcerpt(characters: readonly Run[]): number {
	const match = characters.findIndex((run) => run.isMarked);
	const start = Math.min(match - LEAD_CHARACTERS, characters.length - SHOWN_CHARACTERS);
	if (start <= 0) return 0;
	return start + characters.slice(start, match).findIndex(({ text }) => text === ' ') + 1;
}

/** At the end of a word, if one is near. */
function endOfExcerpt(characters: readonly Run[], start: number): number {
	const end = start + SHOWN_CHARACTERS;
	if (end >= characters.length) return end;
	const backwards = characters.slice(end - LONGEST_WORD, end + 1).reverse();
	const toSpace = backwards.findIndex(({ text }) => text === ' ');
	if (toSpace < 0) return end;
	// The ellipsis takes the place of a stop or a comma.
	return end - toSpace - Number(/[.,;:]/.test(backwards[toSpace + 1]?.text ?? ''));
}

function joined(characters: readonly Run[]): Run[] {
	const runs: { text: string; isMarked: boolean }[] = [];
	for (const character of characters) {
		const last = runs.at(-1);
		if (last?.isMarked === character.isMarked) last.text += character.text;
		else runs.push({ ...character });
	}
	return runs;
}

/** Up to 120 characters on one line, around the first match, with the matching words marked. */
export function highlight(text: string, terms: readonly Term[]): Run[] {
	const characters = markCharacters(text.replace(/\s+/g, ' ').trim(), terms);
	const start = startOfExcerpt(characters);
	const end = endOfExcerpt(characters, start);
	const ellipsisIf = (isCut: boolean): Run[] => (isCut ? [{ text: '…', isMarked: false }] : []);
	return joined([
		...ellipsisIf(start > 0),
		...characters.slice(start, end),
		...ellipsisIf(end < characters.length),
	]);
}
