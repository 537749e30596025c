import type { IndexPlace } from '@/db/search-index';

/** Where an entry stands among the results. */
export interface Place extends IndexPlace {
	readonly id: string;
}

export const MINUTE_MS = 60_000;

export function minuteOf(time: number): number {
	return Math.floor(time / MINUTE_MS);
}

export function newestFirst(one: Place, other: Place): number {
	return (
		other.minute - one.minute ||
		other.sequence - one.sequence ||
		Number(other.id > one.id) - Number(other.id < one.id)
	);
}

export function isAfter(after: Place | null, place: Place): boolean {
	return !after || newestFirst(after, place) < 0;
}

/** Those that come after a place, in order. */
export function placedAfter<Item extends Place>(
	after: Place | null,
	items: readonly Item[],
): Item[] {
	return items.filter((item) => isAfter(after, item)).sort(newestFirst);
}
