/** A stretch of text that is all highlighted, or not at all. */
export interface Run {
	readonly text: string;
	readonly isMarked: boolean;
}

/** One line as the writer meant it, however it was typed or pasted. */
export function tidyLine(typed: string): string {
	return typed
		.normalize('NFC')
		.replace(/[\s\u200B]+/g, ' ')
		.trim();
}

/** The first digits in typed or pasted text, full-width ones included. */
export function digitsIn(typed: string, most: number): string {
	return typed.normalize('NFKC').replace(/\D/g, '').slice(0, most);
}
