import { delay, noop } from 'es-toolkit';

import type { Context } from '../account/context';
import type { Criteria } from './criteria';
import { isAfter, newestFirst, type Place, type Placed } from './place';

export interface Hunt {
	readonly context: Context;
	readonly criteria: Criteria;
	readonly after: Place | null;
	readonly limit: number;
	/** After so many milliseconds, a page with any match at all will do. */
	readonly patience?: number;
	readonly signal?: AbortSignal;
}

interface Step {
	readonly found: readonly Placed[];
	/** Every match as far as this place has now been given. Null once all have. */
	readonly reached: Place | null;
}

/** Works from the newest entry back in short steps, so that a save never waits for a whole search. */
export type Source = () => Promise<Step>;

export interface Matches {
	readonly places: readonly Placed[];
	readonly next: Place | null;
}

export const SCANNED_AT_ONCE = 200;
/** After this long a search lets the screen draw the next letter. */
const SLICE_MS = 25;

/** A common word fills a page from so many candidates. */
export function glanceSize({ limit }: Hunt): number {
	return 3 * limit;
}

/** One page of the sources' matches. Only the source that is furthest behind takes a step. */
export async function gather(hunt: Hunt, sources: readonly Source[]): Promise<Matches> {
	const { context, after, limit, patience, signal } = hunt;
	const matches = new Map<string, Placed>();
	const fronts = new Map<Source, Place>();

	async function advance(source: Source): Promise<void> {
		if (signal?.aborted) throw new Error('The search was abandoned');
		const { found, reached } = await source();
		for (const { id, minute, sequence } of found.filter((place) => isAfter(after, place)))
			matches.set(id, { id, minute, sequence });
		if (reached) fronts.set(source, reached);
		else fronts.delete(source);
	}

	let isLate = false;
	const stopWaiting =
		patience === undefined ? noop : context.ports.clock.after(patience, () => (isLate = true));
	try {
		await Promise.all(sources.map(advance));
		for (let sliceStart = performance.now(); ;) {
			const [behind] = [...fronts].sort(([, one], [, other]) => newestFirst(one, other));
			const next = behind?.[1] ?? null;
			const places = [...matches.values()]
				.filter((place) => !next || !isAfter(next, place))
				.sort(newestFirst);
			if (places.length > limit)
				return { places: places.slice(0, limit), next: places[limit - 1] ?? null };
			if (!behind || (isLate && places.length > 0)) return { places, next };

			await advance(behind[0]);
			if (performance.now() - sliceStart < SLICE_MS) continue;
			await delay(0);
			sliceStart = performance.now();
		}
	} finally {
		stopWaiting();
	}
}
