import type { Photo } from '@clasp/contract';

import { type AnyRecord, rivalsOf } from './record-types';
import { type blobUses, UNKNOWN_KEY, UNSEALED } from './schema';

export type BlobUse = typeof blobUses.$inferSelect;
export type PhotoSize = BlobUse['size'];

/** One size of one photo, under one key. */
export type BlobName = Pick<BlobUse, 'key' | 'journalId' | 'photoId' | 'size' | 'keyId'>;
export type NamedBlob = BlobName & Pick<BlobUse, 'bytes'>;

export function mediaKeysOf(photos: readonly Photo[]): string[] {
	return photos.flatMap((photo) => [photo.remoteKey, photo.thumbnailKey]);
}

export function blobOf(journalId: string, photo: Photo, size: PhotoSize): NamedBlob {
	const shared = { journalId, photoId: photo.id, keyId: photo.keyId ?? UNSEALED, size };
	return size === 'full'
		? { ...shared, key: photo.remoteKey, bytes: photo.bytes }
		: { ...shared, key: photo.thumbnailKey, bytes: 0 };
}

export function blobsOf(journalId: string, photos: readonly Photo[]): NamedBlob[] {
	return photos.flatMap((photo) => [
		blobOf(journalId, photo, 'thumbnail'),
		blobOf(journalId, photo, 'full'),
	]);
}

function unknownBlob(journalId: string, key: string): NamedBlob {
	return { key, journalId, photoId: '', size: 'full', keyId: UNKNOWN_KEY, bytes: 0 };
}

/** What a record and the copies in conflict with it need, as far as that shows without a key. */
export function blobsNamedBy(record: AnyRecord): NamedBlob[] {
	if (record.kind === 'journal') {
		const { coverPhoto } = record.data;
		return coverPhoto && record.deletedAt === null ? blobsOf(record.id, [coverPhoto]) : [];
	}
	return [record, ...rivalsOf(record)].flatMap(({ data }) => {
		if (!data) return [];
		if (data.keyId === null) return blobsOf(data.journalId, data.photos);
		return data.mediaKeys.map((key) => unknownBlob(data.journalId, key));
	});
}
