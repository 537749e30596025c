import type { IndexPlace } from '@/db/search-index';

/** Where an entry stands among the results. */
export type Place = IndexPlace;

export interface Placed extends Place {
	readonly id: string;
}

/** Where an entry stands in its journal's list. */
export interface Dated {
	readonly entryTime: number;
	readonly id: string;
}

export const MINUTE_MS = 60_000;

export function minuteOf(time: number): number {
	return Math.floor(time / MINUTE_MS);
}

export function newestFirst(one: Place, other: Place): number {
	return other.minute - one.minute || other.sequence - one.sequence;
}

export function isAfter(after: Place | null, place: Place): boolean {
	return !after || newestFirst(after, place) < 0;
}

export function latestFirst(one: Dated, other: Dated): number {
	return other.entryTime - one.entryTime || Number(other.id > one.id) - Number(other.id < one.id);
}
