import { desc, eq } from 'drizzle-orm';

import { loadEntries, loadEntry } from '@/db/load-records';
import { type LocalEntry, type Revision, rivalsOf, shownData } from '@/db/record-types';
import { outbox, records } from '@/db/schema';

import type { Context } from '../account/context';
import { type EntryFields, fieldsOf } from '../entries/entry-fields';
import { type EntrySummary, summarize } from '../entries/entry-summary';

export interface ConflictSide {
	readonly changeId: string;
	/** Null if this side deleted the entry. */
	readonly fields: EntryFields | null;
	/** When it was saved or deleted, by the clock of the device that did it. */
	readonly changedAt: string;
}

export interface Conflict {
	readonly entryId: string;
	readonly journalId: string;
	readonly mine: ConflictSide;
	readonly other: ConflictSide;
}

function sideOf({ changeId, data, deletedAt }: Revision<'entry'>): ConflictSide {
	return {
		changeId,
		fields: data && fieldsOf(data),
		changedAt: data?.updatedAt ?? deletedAt ?? '',
	};
}

export function conflictOf(entry: LocalEntry): Conflict | null {
	const [rival] = rivalsOf(entry);
	const shown = shownData(entry);
	if (!rival || !shown) return null;
	return {
		entryId: entry.id,
		journalId: shown.journalId,
		mine: sideOf(entry),
		other: sideOf(rival),
	};
}

/** Null if the entry has no conflict. With several rivals, resolving one brings up the next. */
export async function getConflict(context: Context, entryId: string): Promise<Conflict | null> {
	const entry = await context.database.read((queries) => loadEntry(queries, entryId));
	return entry ? conflictOf(entry) : null;
}

export async function listConflicts({ database }: Context): Promise<EntrySummary[]> {
	const entries = await database.read((queries) =>
		loadEntries(queries, {
			where: eq(outbox.state, 'conflict'),
			orderBy: [desc(records.entryTime)],
		}),
	);
	return entries.flatMap(summarize);
}
