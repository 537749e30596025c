import { type Score, ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';
import { dictionary as english } from '@zxcvbn-ts/language-en';

/** Matching slows sharply with length, and it runs between key presses. */
const CHARACTERS_RATED = 48;

/** Guesses needed, as powers of ten. Stricter than the library's, since a stolen key is tried offline. */
const THRESHOLDS = { 1: 4, 2: 7, 3: 11, 4: 14 };

const estimator = new ZxcvbnFactory({
	dictionary: { ...dictionary, ...english },
	graphs: adjacencyGraphs,
	maxLength: CHARACTERS_RATED,
});

/** From 0 to 4. `known` is what a guesser would try first. The word lists are large: import it late. */
export function rateSecret(secret: string, known: readonly string[]): Score {
	const { guessesLog10 } = estimator.check(secret.normalize('NFKC'), ['clasp', ...known]);
	return ([4, 3, 2, 1] as const).find((score) => guessesLog10 >= THRESHOLDS[score]) ?? 0;
}
