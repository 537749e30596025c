import { takeWhile } from 'es-toolkit';

/** The first items, up to and including the one that brings their bytes to `target`. */
export function takeBytes<Item extends { readonly bytes: number }>(
	items: readonly Item[],
	target: number,
): Item[] {
	let left = target;
	return takeWhile(items, ({ bytes }) => {
		const isShort = left > 0;
		left -= bytes;
		return isShort;
	});
}
