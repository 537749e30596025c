import type { Photo } from '@clasp/contract';
import { isEqual } from 'es-toolkit';

import { blobOf, type PhotoSize } from '@/db/named-blobs';
import type { Bytes } from '@/ports/cryptography';
import { UnreachableError } from '@/ports/server';

import type { Context } from '../account/context';
import { ClaspError } from '../errors';
import { NO_KEYS } from '../locks/gate';
import { requireLock } from '../locks/journal-lock';
import { shownCover } from './cover-photo';
import { findPicture, type OpenJournal } from './find-picture';

const WHY_UNAVAILABLE = {
	'not-uploaded': 'This photo hasn’t been uploaded yet from the device that added it.',
	offline: 'This photo isn’t on this device. It will load when you’re online.',
	damaged: 'This photo is damaged and can’t be decrypted.',
	'earlier-passphrase': 'This photo is encrypted with another passphrase.',
} as const;

export type PhotoProblem = keyof typeof WHY_UNAVAILABLE;

export class PhotoUnavailableError extends ClaspError {
	override readonly name = 'PhotoUnavailableError';
	readonly reason: PhotoProblem;

	constructor(reason: PhotoProblem) {
		super(WHY_UNAVAILABLE[reason]);
		this.reason = reason;
	}
}

/**
 * A photo's JPEG, in memory only. Rejects with `PhotoUnavailableError`, or with `JournalLockedError`
 * if the journal is locked, or locks meanwhile.
 */
export async function readPhoto(
	context: Context,
	journalId: string,
	photo: Photo,
	size: PhotoSize,
): Promise<Bytes> {
	const { gate } = context;
	const { lockings } = gate.locked.getState();
	const admit = (): Promise<OpenJournal> =>
		context.database.read(async (queries) => {
			const lock = await requireLock(queries, journalId);
			// A password hides what is in a journal, and not the cover on its card.
			const isOnShelf = !gate.passFor(lock) && isEqual(shownCover(gate, lock), photo);
			return { lock, keys: isOnShelf ? NO_KEYS : gate.admit(lock).keys };
		});
	const finding = await findPicture(context, await admit(), blobOf(journalId, photo, size)).catch(
		(error: unknown) => {
			throw error instanceof UnreachableError ? new PhotoUnavailableError('offline') : error;
		},
	);
	if (gate.locked.getState().lockings !== lockings) await admit();
	if (finding.is !== 'found') throw new PhotoUnavailableError(finding.is);
	return finding.jpeg;
}
