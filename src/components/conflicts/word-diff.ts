import { diffArrays } from 'diff';

import type { Run } from '@/services/text';

/** Each version, with the words that the other lacks marked. */
export interface Compared {
	readonly mine: readonly Run[];
	readonly other: readonly Run[];
}

/** A word with the space after it. In Chinese and Japanese, each character is one. */
const WORDS = /^\s+|(?:[\u3000-\u30FF\u3400-\u9FFF]|[^\s\u3000-\u30FF\u3400-\u9FFF]+)\s*/g;
const LINES = /[^\n]+\n*|\n+/g;
const PATIENCE_MS = 150;
const CONTEXT_WORDS = 16;

function compareBy(pieces: RegExp, mineText: string, otherText: string): Compared | undefined {
	const mine = mineText.match(pieces) ?? [];
	const other = otherText.match(pieces) ?? [];
	const trim = (piece: string): string => piece.trim();
	const changes = diffArrays(mine.map(trim), other.map(trim), { timeout: PATIENCE_MS });
	if (!changes) return undefined;

	const runsOf = (side: readonly string[], absent: 'added' | 'removed'): Run[] => {
		let end = 0;
		return changes
			.filter((change) => !change[absent])
			.map(({ count, added, removed }) => {
				end += count;
				return { text: side.slice(end - count, end).join(''), isMarked: added || removed };
			});
	};
	return { mine: runsOf(mine, 'added'), other: runsOf(other, 'removed') };
}

/** By word. Long texts with little in common would take minutes, and are marked more coarsely. */
export function compareTexts(mine: string, other: string): Compared {
	return (
		compareBy(WORDS, mine, other) ??
		compareBy(LINES, mine, other) ?? {
			mine: [{ text: mine, isMarked: true }],
			other: [{ text: other, isMarked: true }],
		}
	);
}

/** Cuts the middle out of a long shared passage. Any other run comes back as it is. */
export function shorten(run: Run): Run {
	const words = run.isMarked ? [] : (run.text.match(WORDS) ?? []);
	if (words.length < 5 * CONTEXT_WORDS) return run;
	const start = words.slice(0, CONTEXT_WORDS).join('').trimEnd();
	return { ...run, text: `${start}\n[…]\n${words.slice(-CONTEXT_WORDS).join('')}` };
}
