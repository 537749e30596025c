import type { Photo } from '@clasp/contract';
import { hex } from '@scure/base';
import { uniqBy } from 'es-toolkit';

import type { BlobName, PhotoSize } from '@/db/named-blobs';
import { UNSEALED } from '@/db/schema';

import type { JournalLock } from '../locks/journal-lock';

// A blob's key follows from its photo, its size and the key that seals it. So two devices that convert
// a photo make one blob, and a copy of an entry from before a conversion still leads to the photo.

const MASKS: Record<PhotoSize, string> = {
	full: '00000000-0000-4000-8000-000000000001',
	thumbnail: '00000000-0000-4000-8000-000000000002',
};
const NO_KEY = '00000000-0000-4000-8000-000000000000';

function blobKey(photoId: string, size: PhotoSize, keyId: string): string {
	const mixed = [photoId, MASKS[size], keyId === UNSEALED ? NO_KEY : keyId]
		.map((id) => hex.decode(id.replaceAll('-', '')))
		.reduce((one, other) => one.map((byte, index) => byte ^ (other[index] ?? 0)));
	return hex.encode(mixed).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function blobUnder(keyId: string, { journalId, photoId, size }: BlobName): BlobName {
	return { journalId, photoId, size, keyId, key: blobKey(photoId, size, keyId) };
}

/** An unsealed blob known only by its key. Were it a thumbnail, its other forms would be the same. */
export function plainBlobAt(journalId: string, key: string): BlobName {
	return {
		key,
		journalId,
		photoId: blobKey(key, 'full', UNSEALED),
		size: 'full',
		keyId: UNSEALED,
	};
}

export function photoUnder(
	keyId: string,
	photo: Pick<Photo, 'id' | 'width' | 'height' | 'bytes'>,
): Photo {
	return {
		...photo,
		keyId: keyId === UNSEALED ? null : keyId,
		remoteKey: blobKey(photo.id, 'full', keyId),
		thumbnailKey: blobKey(photo.id, 'thumbnail', keyId),
	};
}

/** What a journal's blobs should be under. */
export function currentKeyId({ protection }: JournalLock): string {
	return protection.keyId ?? UNSEALED;
}

/** Every blob that can hold the same picture, the likeliest first. */
export function formsOf(lock: JournalLock, blob: BlobName): BlobName[] {
	const retired = lock.protection.retiredKeys.map(({ keyId }) => keyId);
	const others = [currentKeyId(lock), UNSEALED, ...retired].map((keyId) =>
		blobUnder(keyId, blob),
	);
	return uniqBy([blob, ...others], ({ key }) => key);
}

export function keysOf(list: readonly { readonly key: string }[]): string[] {
	return list.map(({ key }) => key);
}
