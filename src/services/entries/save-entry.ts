import { type EntryData, idSchema } from '@clasp/contract';

import { loadEntry } from '@/db/load-records';
import { type LocalEntry, shownData, type SyncState, syncStateOf } from '@/db/record-types';
import { storeRecords } from '@/db/store-records';

import { commitEdit, type Context, timestamp } from '../account/context';
import { withoutRivals } from '../conflicts/rivals';
import { NotFoundError } from '../errors';
import { editJournal, requireJournal } from '../journals/journals';
import { newRecord, revise, revisionOf, unsyncedOf } from '../records/revise';
import { type EntryFields, entryFieldsSchema, fieldsOf, sameFields } from './entry-fields';

export interface EntryAddress {
	readonly journalId: string;
	readonly entryId: string;
}

/** An entry as it stood when it was last read or saved. */
export interface EntrySnapshot {
	/** Null if it is deleted, or was never saved. */
	readonly fields: EntryFields | null;
	/** Null if it was never saved. */
	readonly syncState: SyncState | null;
}

export interface EntrySave extends EntryAddress {
	/** What the writer started from. */
	readonly loaded: EntryFields | null;
	/** Null deletes the entry. */
	readonly fields: EntryFields | null;
}

interface EntryChange {
	readonly id: string;
	readonly journalId: string;
	readonly stored: LocalEntry | undefined;
	readonly fields: EntryFields | null;
}

function snapshotOf(entry: LocalEntry | undefined): EntrySnapshot {
	if (!entry) return { fields: null, syncState: null };
	return { fields: entry.data && fieldsOf(entry.data), syncState: syncStateOf(entry) };
}

export function readEntry(context: Context, address: EntryAddress): Promise<EntrySnapshot> {
	return context.database.read(async (queries) => {
		// The id comes from a link, and the server would never take an entry saved under a bad one.
		if (!idSchema.safeParse(address.entryId).success) throw new NotFoundError('entry');
		await requireJournal(queries, address.journalId);
		const entry = await loadEntry(queries, address.entryId);
		const shown = entry && shownData(entry);
		if (shown && shown.journalId !== address.journalId) throw new NotFoundError('entry');
		return snapshotOf(entry);
	});
}

export function reviseEntry(context: Context, change: EntryChange): LocalEntry {
	const { id, journalId, stored, fields } = change;
	const now = timestamp(context);
	const data: EntryData | null = fields && {
		journalId,
		keyId: null,
		mediaKeys: fields.photos.flatMap((photo) => [photo.remoteKey, photo.thumbnailKey]),
		createdAt: stored?.data?.createdAt ?? now,
		updatedAt: now,
		...fields,
	};
	const revision = { changeId: context.ports.random.uuid(), data, deletedAt: data ? null : now };
	if (!stored) return newRecord({ kind: 'entry', id, ...revision });
	const entry = revise(stored, revision);
	// Deletions on every side leave nothing to choose between.
	return shownData(entry) ? entry : withoutRivals(entry);
}

function keepingAsRival(entry: LocalEntry): LocalEntry {
	const unsynced = unsyncedOf(entry);
	const displaced = unsynced.displaced.concat(revisionOf<'entry'>(entry));
	return { ...entry, unsynced: { ...unsynced, displaced } };
}

/**
 * Saves in one durable transaction. If a pull or another tab changed the entry since the writer
 * loaded it, both texts are kept, as a conflict.
 */
export async function saveEntry(context: Context, save: EntrySave): Promise<EntrySnapshot> {
	const { entryId: id, journalId, loaded } = save;
	const fields = save.fields && entryFieldsSchema.parse(save.fields);
	return commitEdit(context, async (queries) => {
		const journal = await requireJournal(queries, journalId);
		const found = await loadEntry(queries, id);
		const current = snapshotOf(found);
		if (sameFields(current.fields, fields)) return current;

		const stored = found && !sameFields(current.fields, loaded) ? keepingAsRival(found) : found;
		const entry = reviseEntry(context, { id, journalId, stored, fields });
		const revived =
			fields && journal.deletedAt !== null ? [editJournal(context, journal, {})] : [];
		await storeRecords(queries, [entry, ...revived]);
		return snapshotOf(entry);
	});
}
