import { loadEntry } from '@/db/load-records';
import { type Copy, type LocalEntry, syncStateOf } from '@/db/record-types';
import { storeRecords } from '@/db/store-records';

import { commitEdit, type Context, timestamp } from '../account/context';
import { editJournal } from '../journals/edit-journal';
import { loadLock, lockOf, requireLock } from '../locks/journal-lock';
import { asIn } from '../photos/replace-photos';
import { revisionOf, unsyncedOf } from '../records/revise';
import { type EntryFields, entryFieldsSchema, readFields, sameFields } from './entry-fields';
import { type EntryAddress, type EntrySnapshot, loadEntryAt } from './read-entry';
import { copyOf, reviseEntry } from './revise-entry';

export interface EntrySave extends EntryAddress {
	/** What the writer started from. */
	readonly loaded: EntrySnapshot;
	/** Null deletes the entry. */
	readonly fields: EntryFields | null;
}

function keepingAsRival(entry: LocalEntry, unlessSameAs?: Copy<'entry'>): LocalEntry {
	const unsynced = unsyncedOf(entry);
	const displaced = unsynced.displaced.concat({ ...revisionOf<'entry'>(entry), unlessSameAs });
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
		// An editor can stay open for longer than its journal's tombstone is kept.
		const lock =
			(await loadLock(queries, journalId)) ??
			lockOf({ ...loaded.journal, deletedAt: timestamp(context) });
		const { journal } = lock;
		// If the journal has locked since, the typing is saved as the journal was when it was loaded.
		const pass = context.gate.passFor(lock) ?? loaded.pass;
		let stored = await loadEntry(queries, id);
		const current = await readFields(
			id,
			stored?.data ?? null,
			new Map([...loaded.pass.keys, ...pass.keys]),
		);
		if (sameFields(current, fields))
			return { fields, pass, journal, syncState: stored ? syncStateOf(stored) : null };

		if (stored && !sameFields(current, loaded.fields)) {
			const origin =
				current === 'sealed'
					? await copyOf(context, { id, pass, fields: loaded.fields })
					: undefined;
			stored = keepingAsRival(stored, origin);
		}
		const written = fields && { ...fields, photos: fields.photos.map(asIn(current)) };
		const entry = reviseEntry(
			context,
			{ id, stored },
			await copyOf(context, { id, pass, stored, fields: written }),
		);
		const isReviving = fields !== null && journal.deletedAt !== null;
		await storeRecords(
			queries,
			isReviving ? [entry, editJournal(context, journal, {})] : [entry],
		);
		return { fields, pass, journal, syncState: syncStateOf(entry) };
	});
}

/** For an entry that can't be opened, which therefore has no editor to delete it from. */
export async function deleteUnreadableEntry(
	context: Context,
	{ journalId, entryId: id }: EntryAddress,
): Promise<void> {
	await commitEdit(context, async (queries) => {
		const pass = context.gate.admit(await requireLock(queries, journalId));
		const stored = await loadEntryAt(queries, { journalId, entryId: id });
		if (typeof (await readFields(id, stored?.data ?? null, pass.keys)) !== 'string') return;
		const tombstone = await copyOf(context, { id, pass, fields: null });
		await storeRecords(queries, [reviseEntry(context, { id, stored }, tombstone)]);
	});
}
