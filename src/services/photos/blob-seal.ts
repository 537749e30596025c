import type { BlobName } from '@/db/named-blobs';
import { UNSEALED } from '@/db/schema';
import type { Bytes } from '@/ports/cryptography';

import type { Keyring } from '../crypto/journal-key';
import { type Label, padded } from '../crypto/sealed';
import { JournalLockedError } from '../locks/gate';

export const PADDING_BYTES = 4096;

function labelOf({ journalId, key }: BlobName): Label {
	return { purpose: 'media', journalId, itemId: key };
}

export function canOpen({ keyId }: BlobName, keys: Keyring): boolean {
	return keyId === UNSEALED || keys.has(keyId);
}

export async function sealBlob(blob: BlobName, jpeg: Bytes, keys: Keyring): Promise<Bytes> {
	if (blob.keyId === UNSEALED) return jpeg;
	const key = keys.get(blob.keyId);
	if (!key) throw new JournalLockedError();
	return key.seal(labelOf(blob), padded(jpeg, PADDING_BYTES, 0));
}

/** Null if it is damaged, or its key isn't open. */
export async function openBlob(blob: BlobName, bytes: Bytes, keys: Keyring): Promise<Bytes | null> {
	if (blob.keyId === UNSEALED) return bytes;
	const opened = await keys.get(blob.keyId)?.open(labelOf(blob), bytes);
	if (!opened) return null;
	// A JPEG ends in FF D9, so the zeros after that are all padding.
	let end = opened.length;
	while (opened[end - 1] === 0) end -= 1;
	return opened.slice(0, end);
}
