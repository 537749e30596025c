import { deburr } from 'es-toolkit';

/** Thai, Lao, Myanmar, Khmer, kana, Han and emoji. With no spaces, any character may start a word. */
export const UNSPACED =
	'[\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005-\\u3007\\u3040-\\u30FF\\u3400-\\u9FFF' +
	'\\u{20000}-\\u{3FFFF}\\u{1F1E6}-\\u{1F1FF}\\p{Extended_Pictographic}]';

/** In folded text, a letter or digit of any other script. */
export const SPACED = `(?:(?!${UNSPACED})[^.\\s])`;

/** Marks that are letters in their own right, such as Indic vowels, aren't among these. */
const ACCENTS = /[\u0300-\u036F\u0591-\u05BD\u05BF-\u05C7\u064B-\u065F\u0670\u20E3\uFE00-\uFE0F]/g;
/** Invisible characters, skin tones, and the stroke that stretches Arabic words. */
const ORNAMENTS = /[\p{Cf}\p{Emoji_Modifier}\u0640]/gu;
/** Latin letters that don't decompose, such as ø, ł and ß. */
const FUSED_LETTERS = /[\u00DF-\u017F]/g;
/** Ruling out the commonest characters first makes it several times faster. */
const PUNCTUATION = /(?![a-z .])[^\p{L}\p{N}\p{M}\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\s]/gu;

/**
 * Text with no case or accents, and with a full stop for each punctuation mark. A character folds
 * to the same length wherever it stands, so a match can be traced back to what was written.
 */
export function fold(text: string): string {
	return text
		.replaceAll('´', "'")
		.replaceAll('ʼ', "'")
		.normalize('NFKD')
		.toLowerCase()
		.replace(ACCENTS, '')
		.replace(ORNAMENTS, '')
		.replace(FUSED_LETTERS, (letter) => deburr(letter))
		.replaceAll('ς', 'σ')
		.replace(PUNCTUATION, '.');
}
