import { loadEntry } from '@/db/load-records';
import { rivalsOf } from '@/db/record-types';
import { storeRecords } from '@/db/store-records';

import { commitEdit, type Context } from '../account/context';
import { reviseEntry } from '../entries/save-entry';
import { ClaspError } from '../errors';
import type { Conflict } from './conflicts';
import { withoutFirstRival } from './rivals';

export type Resolution = 'mine' | 'other' | 'both';

export class ConflictChangedError extends ClaspError {
	override readonly name = 'ConflictChangedError';

	constructor() {
		super('This entry has just changed again. Look it over before you choose.');
	}
}

/** Applies a choice only to the two sides that the writer was shown. */
export function resolveConflict(
	context: Context,
	{ entryId, journalId, mine, other }: Conflict,
	resolution: Resolution,
): Promise<void> {
	return commitEdit(context, async (queries) => {
		const entry = await loadEntry(queries, entryId);
		if (entry?.changeId !== mine.changeId || rivalsOf(entry)[0]?.changeId !== other.changeId) {
			throw new ConflictChangedError();
		}
		// The other side keeps the entry's id, so that a device still typing in it sees no conflict.
		const sides = { mine: [mine], other: [other], both: [other, mine] }[resolution];
		const [kept = null, duplicate] = sides.flatMap((side) => side.fields ?? []);
		const stored = withoutFirstRival(entry);
		const results = [reviseEntry(context, { id: entryId, journalId, stored, fields: kept })];
		if (duplicate) {
			const id = context.ports.random.uuid();
			results.push(
				reviseEntry(context, { id, journalId, stored: undefined, fields: duplicate }),
			);
		}
		await storeRecords(queries, results);
	});
}
