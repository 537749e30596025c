import { ApiError } from '@clasp/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, or } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import type { BlobName } from '@/db/named-blobs';
import { blobs, UNSEALED } from '@/db/schema';
import type { Bytes } from '@/ports/cryptography';

import type { Context } from '../account/context';
import type { Keyring } from '../crypto/journal-key';
import type { JournalLock } from '../locks/journal-lock';
import { blobUnder, currentKeyId, formsOf, keysOf } from './blob-keys';
import { canOpen, openBlob } from './blob-seal';
import { dropBlobs, findHeld, holdBlob, readHeld, updateHeld } from './held-blobs';

export interface OpenJournal {
	readonly lock: JournalLock;
	readonly keys: Keyring;
}

export type Finding =
	| { readonly is: 'found'; readonly jpeg: Bytes }
	| { readonly is: 'not-uploaded' | 'damaged' }
	| { readonly is: 'earlier-passphrase'; readonly keyId: string };

export function download({ api }: Context, { key }: BlobName): Promise<Bytes | null> {
	return api.media.download(key).catch((error: unknown) => {
		if (error instanceof ApiError && error.code === 'not_found') return null;
		throw error;
	});
}

async function findHere(
	context: Context,
	{ lock, keys }: OpenJournal,
	blob: BlobName,
): Promise<Bytes | null> {
	const { key, keyId } = blobUnder(currentKeyId(lock), blob);
	const isSamePicture = or(
		and(eq(blobs.photoId, blob.photoId), eq(blobs.size, blob.size)),
		// A rescued blob is known only by its key.
		and(eq(blobs.key, key), eq(blobs.keyId, keyId)),
	);
	for (const held of await findHeld(context, isSamePicture)) {
		if (held.journalId !== blob.journalId || !canOpen(held, keys)) continue;
		const bytes = await readHeld(context, held);
		const jpeg = bytes && (await openBlob(held, bytes, keys));
		if (!jpeg) {
			if (held.state === 'uploaded') await dropBlobs(context, [held.key]);
			continue;
		}
		const usedAt = context.ports.clock.now();
		// Thumbnails go last from the cache anyway, and scrolling shouldn't cost a write a row.
		if (held.size === 'full' && Math.abs(usedAt - held.usedAt) > millisecondsInHour)
			await updateHeld(context, [held.key], { usedAt }).catch(noop);
		return jpeg;
	}
	return null;
}

async function fetchForm(
	context: Context,
	{ lock, keys }: OpenJournal,
	blob: BlobName,
): Promise<Finding> {
	const bytes = await download(context, blob);
	if (!bytes) return { is: 'not-uploaded' };
	const jpeg = await openBlob(blob, bytes, keys);
	if (!jpeg) return { is: 'damaged' };
	// A full disk doesn't keep a photo from being seen.
	if (blob.keyId === currentKeyId(lock))
		await holdBlob(context, { ...blob, state: 'uploaded' }, bytes).catch(noop);
	return { is: 'found', jpeg };
}

/** Looks on this device, then on the server, for a blob or any other form of the same picture. */
export async function findPicture(
	context: Context,
	journal: OpenJournal,
	blob: BlobName,
): Promise<Finding> {
	const { lock, keys } = journal;
	const jpeg = await findHere(context, journal, blob);
	if (jpeg) return { is: 'found', jpeg };

	// The server could make up an unsealed form, so none stands in for a photo that should be sealed.
	const mustBeSealed = blob.keyId !== UNSEALED && currentKeyId(lock) !== UNSEALED;
	const forms = formsOf(lock, blob).filter(({ keyId }) => !mustBeSealed || keyId !== UNSEALED);
	if (canOpen(blob, keys)) {
		const finding = await fetchForm(context, journal, blob);
		if (finding.is !== 'not-uploaded' || forms.length === 1) return finding;
	}
	const missing = await context.api.media.missing(keysOf(forms));
	const stored = forms.filter(({ key }) => !missing.includes(key));
	const readable = stored.find((form) => canOpen(form, keys));
	if (readable) return fetchForm(context, journal, readable);
	return stored[0]
		? { is: 'earlier-passphrase', keyId: stored[0].keyId }
		: { is: 'not-uploaded' };
}
