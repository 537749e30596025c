import type { JournalData } from '@clasp/contract';
import { isEqual, sortBy } from 'es-toolkit';

import type { Queries } from '@/db/database';
import { loadJournal, loadJournals } from '@/db/load-records';
import { type LocalJournal, type SyncState, syncStateOf } from '@/db/record-types';
import { entryCounts } from '@/db/schema';
import { storeRecords } from '@/db/store-records';

import { commitEdit, type Context, timestamp } from '../account/context';
import { NotFoundError } from '../errors';
import { newRecord, revise } from '../records/revise';
import { type JournalForm, journalFormSchema, newJournalData } from './journal-form';
import type { ProtectionKind } from './protection';

export interface Journal {
	readonly id: string;
	readonly title: string;
	readonly coverPreset: number;
	readonly protection: ProtectionKind;
	readonly entryCount: number;
	readonly syncState: SyncState;
}

export async function countEntries(queries: Queries): Promise<ReadonlyMap<string, number>> {
	const rows = await queries.select().from(entryCounts);
	return new Map(rows.map((row) => [row.journalId, row.count]));
}

/** Oldest first, so that a journal keeps its place on the shelf. */
export function listJournals({ database }: Context): Promise<Journal[]> {
	return database.read(async (queries) => {
		const counts = await countEntries(queries);
		const live = (await loadJournals(queries)).filter((journal) => journal.deletedAt === null);
		return sortBy(live, [(journal) => journal.data.createdAt, 'id']).map((journal) => ({
			id: journal.id,
			title: journal.data.title,
			coverPreset: journal.data.coverPreset ?? 0,
			protection: journal.data.protection,
			entryCount: counts.get(journal.id) ?? 0,
			syncState: syncStateOf(journal),
		}));
	});
}

export async function getJournal(context: Context, id: string): Promise<Journal | null> {
	return (await listJournals(context)).find((journal) => journal.id === id) ?? null;
}

/** Finds a deleted journal too, because writing in one brings it back. */
export async function requireJournal(queries: Queries, id: string): Promise<LocalJournal> {
	const journal = await loadJournal(queries, id);
	if (!journal) throw new NotFoundError('journal');
	return journal;
}

/** Gives the new journal's id. */
export async function createJournal(context: Context, form: JournalForm): Promise<string> {
	const journal = newRecord({
		kind: 'journal',
		id: context.ports.random.uuid(),
		changeId: context.ports.random.uuid(),
		data: newJournalData(journalFormSchema.parse(form), timestamp(context)),
		deletedAt: null,
	});
	await commitEdit(context, (queries) => storeRecords(queries, [journal]));
	return journal.id;
}

/** Pass only what the writer changed, so that a form left open undoes nothing pulled meanwhile. */
export async function updateJournal(
	context: Context,
	id: string,
	changes: Partial<JournalForm>,
): Promise<void> {
	const fields = journalFormSchema.partial().parse(changes);
	await commitEdit(context, async (queries) => {
		await storeRecords(queries, [
			editJournal(context, await requireJournal(queries, id), fields),
		]);
	});
}

/** A live journal with these changes. It stays as it is if they change nothing. */
export function editJournal(
	context: Context,
	journal: LocalJournal,
	changes: Partial<JournalData>,
): LocalJournal {
	const data = { ...journal.data, ...changes };
	if (journal.deletedAt === null && isEqual(data, journal.data)) return journal;
	return revise(journal, {
		changeId: context.ports.random.uuid(),
		data: { ...data, updatedAt: timestamp(context) },
		deletedAt: null,
	});
}
