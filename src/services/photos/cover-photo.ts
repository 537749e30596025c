import { type JournalData, type Photo, photoSchema } from '@clasp/contract';

import { mediaKeysOf } from '@/db/named-blobs';

import type { Context } from '../account/context';
import { commitJournalEdit } from '../journals/edit-journal';
import type { Gate } from '../locks/gate';
import type { JournalLock } from '../locks/journal-lock';
import { PADDING_BYTES } from './blob-seal';

/** The server reads a journal's record, and encryption may be on by the time that it is sent. */
function discreet(photo: Photo): Photo {
	const bytes = Math.ceil(photo.bytes / PADDING_BYTES) * PADDING_BYTES;
	return { ...photo, width: 1, height: 1, bytes };
}

export function coverFields(photo: Photo | null): Pick<JournalData, 'coverPhoto' | 'mediaKeys'> {
	return { coverPhoto: photo && discreet(photo), mediaKeys: mediaKeysOf(photo ? [photo] : []) };
}

export function shownCover(gate: Gate, lock: JournalLock): Photo | null {
	const { coverType, coverPhoto } = lock.journal.data;
	const isHidden = lock.protection.protection === 'encrypted' && !gate.passFor(lock);
	return coverType === 'photo' && !isHidden ? coverPhoto : null;
}

/** Takes a photo from `storePhoto`, or null to go back to the journal's preset cover. */
export async function setCoverPhoto(
	context: Context,
	journalId: string,
	photo: Photo | null,
): Promise<void> {
	const fields = coverFields(photoSchema.nullable().parse(photo));
	const coverType = photo ? 'photo' : 'preset';
	await commitJournalEdit(context, journalId, { ...fields, coverType });
}
