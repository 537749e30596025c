import { idSchema } from '@clasp/contract';

import type { Queries } from '@/db/database';
import { loadEntry, loadJournal } from '@/db/load-records';
import {
	type LocalEntry,
	type LocalJournal,
	shownData,
	type SyncState,
	syncStateOf,
} from '@/db/record-types';

import type { Context } from '../account/context';
import type { Unreadable } from '../encryption/entry-seal';
import { ClaspError, NotFoundError } from '../errors';
import type { Pass } from '../locks/gate';
import { readJournal } from '../locks/gated-reads';
import { unsentPhotoIds, withPhotos } from '../photos/upload-state';
import { type EntryFields, readFields } from './entry-fields';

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
	readonly pass: Pass;
	readonly journal: LocalJournal;
}

const WHY_UNREADABLE: Record<Unreadable, string> = {
	sealed: 'This entry is encrypted with another passphrase.',
	damaged: 'This entry is damaged and can’t be decrypted.',
};

export class UnreadableEntryError extends ClaspError {
	override readonly name = 'UnreadableEntryError';
	readonly reason: Unreadable;

	constructor(reason: Unreadable) {
		super(WHY_UNREADABLE[reason]);
		this.reason = reason;
	}
}

/** An address comes from a link. One journal's pass must not open another journal's entry. */
export async function loadEntryAt(
	queries: Queries,
	{ journalId, entryId }: EntryAddress,
): Promise<LocalEntry | undefined> {
	const entry = await loadEntry(queries, entryId);
	const home = (entry && shownData(entry))?.journalId ?? journalId;
	const isEntryId =
		entry !== undefined ||
		(idSchema.safeParse(entryId).success && !(await loadJournal(queries, entryId)));
	if (home !== journalId || !isEntryId) throw new NotFoundError('entry');
	return entry;
}

export function readEntry(context: Context, address: EntryAddress): Promise<EntrySnapshot> {
	return readJournal(context, address.journalId, async (queries, pass, { journal }) => {
		const entry = await loadEntryAt(queries, address);
		const fields = await readFields(address.entryId, entry?.data ?? null, pass.keys);
		if (typeof fields === 'string') throw new UnreadableEntryError(fields);
		let syncState = entry ? syncStateOf(entry) : null;
		if (syncState && fields?.photos.length)
			syncState = withPhotos(syncState, fields.photos, await unsentPhotoIds(queries));
		return { fields, syncState, pass, journal };
	});
}
