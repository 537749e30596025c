import type { EntryData, Photo } from '@clasp/contract';
import { isEqual } from 'es-toolkit';

import { mediaKeysOf } from '@/db/named-blobs';

import type { Keyring } from '../crypto/journal-key';
import { sealEntry, unsealEntry } from '../encryption/entry-seal';
import { type ReadFields, readFields } from '../entries/entry-fields';

interface EntryCopy {
	readonly id: string;
	readonly data: EntryData | null;
}

export type Replace = (photo: Photo) => Photo;

/** An entry's data with other blobs for its photos. It is the same object if nothing changes. */
export async function replacePhotos(
	{ id, data }: EntryCopy,
	keys: Keyring,
	replace: Replace,
): Promise<EntryData | null> {
	if (!data) return data;
	const unsealed = await unsealEntry(id, data, keys);
	if (typeof unsealed === 'string') return data;
	const photos = unsealed.photos.map(replace);
	if (isEqual(photos, unsealed.photos)) return data;
	const key = keys.get(data.keyId ?? '') ?? null;
	return sealEntry(id, { ...unsealed, photos, mediaKeys: mediaKeysOf(photos) }, key);
}

/** For a photo that `newer` shows too, takes its blobs: a conversion may have removed the others. */
export function asIn(newer: ReadFields): Replace {
	const photos = newer && typeof newer !== 'string' ? newer.photos : [];
	return (photo) => photos.find(({ id }) => id === photo.id) ?? photo;
}

export async function withBlobsOf(
	newer: EntryData | null,
	entry: EntryCopy,
	keys: Keyring,
): Promise<EntryData | null> {
	return replacePhotos(entry, keys, asIn(await readFields(entry.id, newer, keys)));
}
