import { LIMITS, type Photo } from '@clasp/contract';

import type { Undo } from '../entries/draft';
import type { Drafts, OpenDraft } from '../entries/drafts';
import type { EntryAddress } from '../entries/read-entry';
import { ClaspError } from '../errors';

export class EntryFullError extends ClaspError {
	override readonly name = 'EntryFullError';

	constructor(leftOut = 0) {
		const limit = `Maximum ${LIMITS.photosPerEntry} photos per entry`;
		const rest = leftOut === 1 ? '1 photo wasn’t' : `${leftOut} photos weren’t`;
		super(leftOut === 0 ? limit : `${limit}. ${rest} added.`);
	}
}

function photosOf(draft: OpenDraft): readonly Photo[] {
	return draft.state.getState().fields.photos;
}

function othersIn(draft: OpenDraft, photo: Photo): Photo[] {
	return photosOf(draft).filter(({ id }) => id !== photo.id);
}

export function roomIn(draft: OpenDraft): number {
	return LIMITS.photosPerEntry - photosOf(draft).length;
}

/** Adds a photo, at the end unless told where, or moves one that the entry already has. */
export function placePhoto(draft: OpenDraft, photo: Photo, index = Infinity): void {
	const photos = othersIn(draft, photo);
	if (photos.length >= LIMITS.photosPerEntry) throw new EntryFullError();
	photos.splice(Math.max(0, index), 0, photo);
	draft.edit({ photos });
}

/** Shares the editor's draft if it is open, and works just as well once it has been left. */
export async function withDraft(
	drafts: Drafts,
	{ journalId, entryId }: EntryAddress,
	work: (draft: OpenDraft) => void | Promise<void>,
): Promise<void> {
	const draft = await drafts.open({ journalId, entryId });
	try {
		await work(draft);
	} finally {
		await draft.close();
	}
}

export function removePhoto(drafts: Drafts, draft: OpenDraft, photo: Photo): Undo {
	const index = photosOf(draft).findIndex(({ id }) => id === photo.id);
	const address = { journalId: draft.journalId, entryId: draft.entryId };
	draft.edit({ photos: othersIn(draft, photo) });
	return () => withDraft(drafts, address, (reopened) => placePhoto(reopened, photo, index));
}
