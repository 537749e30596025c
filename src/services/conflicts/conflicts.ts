import { desc, eq } from 'drizzle-orm';

import { loadEntries } from '@/db/load-records';
import { type Revision, rivalsOf, syncStateOf } from '@/db/record-types';
import { outbox, records } from '@/db/schema';

import type { Context } from '../account/context';
import type { Unreadable } from '../encryption/entry-seal';
import { type EntryFields, readFields } from '../entries/entry-fields';
import { type EntryOverview, summarize } from '../entries/entry-overview';
import { type EntryAddress, loadEntryAt } from '../entries/read-entry';
import type { Pass } from '../locks/gate';
import { readJournal, readOpenJournals } from '../locks/gated-reads';

export interface ConflictSide {
	readonly changeId: string;
	/** Null if this side deleted the entry, or is unreadable. */
	readonly fields: EntryFields | null;
	readonly unreadable: Unreadable | null;
	/** When it was saved or deleted, by the clock of the device that did it. */
	readonly changedAt: string;
}

export interface Conflict extends EntryAddress {
	readonly mine: ConflictSide;
	readonly other: ConflictSide;
}

export function isDeletion({ fields, unreadable }: ConflictSide): boolean {
	return fields === null && unreadable === null;
}

async function sideOf(
	id: string,
	{ changeId, data, deletedAt }: Revision<'entry'>,
	{ keys }: Pass,
): Promise<ConflictSide> {
	const read = await readFields(id, data, keys);
	const content =
		typeof read === 'string'
			? { fields: null, unreadable: read }
			: { fields: read, unreadable: null };
	return { changeId, ...content, changedAt: data?.updatedAt ?? deletedAt ?? '' };
}

/** Null if the entry has no conflict. With several rivals, resolving one brings up the next. */
export function getConflict(
	context: Context,
	{ journalId, entryId }: EntryAddress,
): Promise<Conflict | null> {
	return readJournal(context, journalId, async (queries, pass) => {
		const entry = await loadEntryAt(queries, { journalId, entryId });
		const rival = entry && syncStateOf(entry) === 'conflict' && rivalsOf(entry)[0];
		if (!entry || !rival) return null;
		return {
			journalId,
			entryId,
			mine: await sideOf(entryId, entry, pass),
			other: await sideOf(entryId, rival, pass),
		};
	});
}

/** Those of locked journals are left out. */
export function listConflicts(context: Context): Promise<EntryOverview[]> {
	return readOpenJournals(context, (passes) =>
		context.database.read(async (queries) => {
			const where = eq(outbox.state, 'conflict');
			return summarize(
				queries,
				await loadEntries(queries, { where, orderBy: [desc(records.entryTime)] }),
				passes,
			);
		}),
	);
}
