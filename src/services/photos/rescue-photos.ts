import { sql } from 'drizzle-orm';
import { intersection } from 'es-toolkit';

import type { Queries } from '@/db/database';
import type { BlobName } from '@/db/named-blobs';
import { blobs } from '@/db/schema';
import { isAmong } from '@/db/statements';
import { UnreachableError } from '@/ports/server';

import type { Context } from '../account/context';
import { type JournalLock, loadLocks } from '../locks/journal-lock';
import { blobUnder, currentKeyId, keysOf, plainBlobAt } from './blob-keys';
import { download } from './find-picture';
import { findHeld, holdBlob } from './held-blobs';
import { isKeyShared } from './stale';
import { doubtUploads } from './upload-state';

// The server erases an encrypted journal's plaintext as soon as nothing names it. Undo or another
// device's edit can still bring a deleted photo back, so the device that sets this off keeps a copy.

/** The blobs that unsynced records have stopped naming, each with its journal. */
const RELEASED = sql`
	select ifnull(copies ->> '$.base.data.journalId', outbox.id), named.value
	from outbox, json_each(copies, '$.base.data.mediaKeys') as named
	where state = 'pending' and instr(copies, '"mediaKeys":["')
		and not exists (select 1 from blob_uses where blob_uses.key = named.value)`;

interface Erasure {
	readonly lock: JournalLock;
	readonly released: readonly string[];
	/** The server is about to learn that the journal is encrypted. */
	readonly isTurningOn: boolean;
}

async function findErasures(queries: Queries): Promise<Erasure[]> {
	const encrypted = (await loadLocks(queries)).filter(
		({ journal, protection, isDisputed }) =>
			protection.keyId !== null && !isDisputed && journal.deletedAt === null,
	);
	if (encrypted.length === 0) return [];
	const rows = await queries.values<[journalId: string, key: string]>(RELEASED);
	return encrypted
		.map((lock) => ({
			lock,
			released: rows.filter(([id]) => id === lock.journal.id).map(([, key]) => key),
			isTurningOn: lock.guard.sealedKeyId === null && !isKeyShared(lock),
		}))
		.filter(({ released, isTurningOn }) => isTurningOn || released.length > 0);
}

/** The plaintext that will be erased, and of which there is no sealed copy here or on the server. */
async function findLastCopies(
	context: Context,
	{ lock, released, isTurningOn }: Erasure,
): Promise<BlobName[]> {
	const { media } = context.api;
	const listed = await media.unsealed(lock.journal.id, released);
	// At any other time, a blob that wasn't asked about could only be one that the server made up.
	const plain = (isTurningOn ? listed : intersection(listed, released)).map((key) =>
		plainBlobAt(lock.journal.id, key),
	);
	if (plain.length === 0) return [];
	const sealedKey = (blob: BlobName): string => blobUnder(currentKeyId(lock), blob).key;
	const lacking = new Set(await media.missing(plain.map(sealedKey)));
	for (const { key } of await findHeld(context, isAmong(blobs.key, [...lacking])))
		lacking.delete(key);
	return plain.filter((blob) => lacking.has(sealedKey(blob)));
}

/** Resolves to whether anything had to be downloaded. */
async function rescue(context: Context, erasure: Erasure): Promise<boolean> {
	const last = await findLastCopies(context, erasure);
	if (last.length === 0) return false;
	await context.database.write((queries) => doubtUploads(queries, keysOf(last)));
	const held = new Set(keysOf(await findHeld(context, isAmong(blobs.key, keysOf(last)))));
	let hasDownloaded = false;
	for (const blob of last.filter(({ key }) => !held.has(key))) {
		const bytes = await download(context, blob);
		if (!bytes) continue;
		await holdBlob(context, { ...blob, state: 'doubted' }, bytes);
		hasDownloaded = true;
	}
	return hasDownloaded;
}

/** Call before a push. The photos' next round seals and uploads what this has kept. */
export async function rescueDeletedPhotos(context: Context): Promise<void> {
	for (const erasure of await context.database.read(findErasures)) {
		const hasDownloaded = await rescue(context, erasure).catch((error: unknown) => {
			if (error instanceof UnreachableError) throw error;
			// Writing isn't held up for good by a deleted photo that can't be fetched or stored.
			return false;
		});
		// More may have been deleted in the meantime.
		if (hasDownloaded) return rescueDeletedPhotos(context);
	}
}
