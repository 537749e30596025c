import type { Work } from '@/db/database';
import { loadRecordsById } from '@/db/load-records';
import { shownData } from '@/db/record-types';

import type { Context } from '../account/context';
import { type EntryFields, readFields } from '../entries/entry-fields';
import type { Pass } from '../locks/gate';
import { type Criteria, satisfies } from './criteria';
import type { Place } from './place';

/** An entry is indexed, not yet indexed, or sealed. Each source gives its own newest matches. */
export interface Hunt {
	readonly context: Context;
	readonly passes: readonly Pass[];
	readonly criteria: Criteria;
	readonly after: Place | null;
	/** A source may stop once it has this many. */
	readonly wanted: number;
	readonly signal: AbortSignal | undefined;
}

export interface Found extends Place {
	readonly fields: EntryFields;
}

export const SCANNED_AT_ONCE = 200;

/** A common word fills a page from so many candidates. */
export function glanceSize({ wanted }: Hunt): number {
	return 3 * wanted;
}

/** One short turn at the database, so that a save never waits for a whole search. */
export function step<Result>({ context, signal }: Hunt, work: Work<Result>): Promise<Result> {
	if (signal?.aborted) throw new Error('The search was abandoned');
	return context.database.read(work);
}

export async function matchesAmong(hunt: Hunt, places: readonly Place[]): Promise<Found[]> {
	if (places.length === 0) return [];
	const ids = places.map(({ id }) => id);
	const stored = await step(hunt, (queries) => loadRecordsById(queries, ids));
	const found = places.map(async (place): Promise<Found[]> => {
		const record = stored.get(place.id);
		const data = record?.kind === 'entry' ? shownData(record) : null;
		const pass = hunt.passes.find(({ journalId }) => journalId === data?.journalId);
		const fields = pass && (await readFields(place.id, data, pass.keys));
		const isMatch = fields && typeof fields !== 'string' && satisfies(fields, hunt.criteria);
		return isMatch ? [{ ...place, fields }] : [];
	});
	return (await Promise.all(found)).flat();
}
