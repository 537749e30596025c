import { and, eq, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import type { BlobName } from '@/db/named-blobs';
import { blobs, blobUses } from '@/db/schema';
import { isAmong } from '@/db/statements';

import type { Context } from '../account/context';
import { hasCurrentKey, type JournalLock } from '../locks/journal-lock';
import { blobUnder, currentKeyId, formsOf, keysOf } from './blob-keys';
import { canOpen, openBlob, sealBlob } from './blob-seal';
import { dropBlobs, findHeld, type HeldBlob, holdBlob, readHeld, updateHeld } from './held-blobs';
import { isStale } from './stale';

function successorOf(lock: JournalLock, blob: BlobName): BlobName {
	return blobUnder(currentKeyId(lock), blob);
}

/** Splits stale blobs into those that this device also holds under the current key, and the rest. */
async function byReplacement(
	context: Context,
	lock: JournalLock,
	stale: readonly HeldBlob[],
): Promise<[replaced: HeldBlob[], unreplaced: HeldBlob[]]> {
	if (stale.length === 0) return [[], []];
	const isCurrent = and(
		eq(blobs.journalId, lock.journal.id),
		eq(blobs.keyId, currentKeyId(lock)),
	);
	const current = new Set(keysOf(await findHeld(context, isCurrent)));
	return partition(stale, (blob) => current.has(successorOf(lock, blob).key));
}

/** Copies each file of a journal to its current key, for as long as it is unlocked. It works offline. */
export async function convertFiles(context: Context, lock: JournalLock): Promise<void> {
	const stale = await findHeld(context, isStale(blobs, [lock]));
	const [, unreplaced] = await byReplacement(context, lock, stale);
	for (const blob of unreplaced) {
		const keys = context.gate.passFor(lock)?.keys;
		if (!keys || !hasCurrentKey(lock, keys)) return;
		const bytes = canOpen(blob, keys) && (await readHeld(context, blob));
		const jpeg = bytes && (await openBlob(blob, bytes, keys));
		if (!jpeg) continue;
		const next = successorOf(lock, blob);
		const state = wasUploaded(blob) ? 'doubted' : 'pending';
		await holdBlob(context, { ...next, state }, await sealBlob(next, jpeg, keys));
	}
}

function wasUploaded({ state }: HeldBlob): boolean {
	return state === 'uploaded' || state === 'doubted';
}

async function drop(context: Context, list: readonly HeldBlob[]): Promise<void> {
	await dropBlobs(context, keysOf(list));
	if (list.length > 0) context.changes.emit('sync');
}

/** Of the stale files that no record names, drops those that have been copied, and gives the rest. */
export async function dropReplacedFiles(context: Context, lock: JournalLock): Promise<HeldBlob[]> {
	const isUnnamed = sql`not exists (select 1 from blob_uses where blob_uses.key = blobs.key)`;
	const stale = await findHeld(context, and(isStale(blobs, [lock]), isUnnamed));
	const [replaced, unreplaced] = await byReplacement(context, lock, stale);
	await drop(context, replaced);
	return unreplaced;
}

/**
 * Drops every stale file that no record names, with no need of a key, unless it may be the last copy
 * of a photo that is still wanted. That one waits for the journal to be unlocked.
 */
export async function dropStaleFiles(context: Context, lock: JournalLock): Promise<void> {
	const stale = await dropReplacedFiles(context, lock);
	if (stale.length === 0) return;
	const missing = new Set(
		await context.api.media.missing(stale.map((blob) => successorOf(lock, blob).key)),
	);
	const allForms = keysOf(stale.flatMap((blob) => formsOf(lock, blob)));
	const uses = await context.database.read((queries) =>
		queries.select({ key: blobUses.key }).from(blobUses).where(isAmong(blobUses.key, allForms)),
	);
	const named = new Set(keysOf(uses));
	const isNamed = (blob: HeldBlob): boolean =>
		formsOf(lock, blob).some(({ key }) => named.has(key));
	const [lastCopies, spare] = partition(
		stale,
		(blob) =>
			missing.has(successorOf(lock, blob).key) &&
			(blob.state !== 'uploaded' || isNamed(blob)),
	);
	await updateHeld(context, keysOf(lastCopies.filter(wasUploaded).filter(isNamed)), {
		state: 'pending',
	});
	await drop(context, spare);
}
