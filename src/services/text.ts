/** One line as the writer meant it, however it was typed or pasted. */
export function tidyLine(typed: string): string {
	return typed
		.normalize('NFC')
		.replace(/[\s\u200B]+/g, ' ')
		.trim();
}
