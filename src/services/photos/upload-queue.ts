import { ApiError } from '@clasp/contract';
import { and, eq, inArray, ne, or } from 'drizzle-orm';
import { orderBy, partition } from 'es-toolkit';

import { blobs, UNSEALED } from '@/db/schema';
import type { Cancel } from '@/ports/cancel';
import { UnreachableError } from '@/ports/server';

import type { Context } from '../account/context';
import { loadLocks } from '../locks/journal-lock';
import { currentKeyId, keysOf } from './blob-keys';
import { findHeld, type HeldBlob, IS_SHOWN, IS_UNSENT, readHeld, updateHeld } from './held-blobs';
import { isKeyShared } from './stale';

export const BACKOFF_MS = [5000, 30_000, 120_000, 600_000];

/** Refusals that the next sync or sign-in clears up, and that say nothing about the photo. */
const PASSING = ['key_mismatch', 'journal_missing', 'unauthorized'];

/** A deleted photo goes up again if it is sealed, so that any device can still bring it back. */
const IS_QUEUED = and(
	inArray(blobs.state, ['pending', 'doubted']),
	or(IS_SHOWN, and(eq(blobs.state, 'doubted'), ne(blobs.keyId, UNSEALED))),
);

export interface UploadQueue {
	/** Offers the server each blob that is due, once. Rejects if the server is out of reach. */
	drain(): Promise<void>;
	/** Makes one photo due again with all its tries, or every photo. */
	reset(photoId?: string): Promise<void>;
	isBackingOff(): boolean;
	stop(): void;
}

interface Listeners {
	onUploading(photoId: string | null): void;
	onDue(): void;
}

/** A blob leaves the device only under its journal's key. */
async function sendable({ database }: Context, list: readonly HeldBlob[]): Promise<HeldBlob[]> {
	if (list.length === 0) return [];
	const locks = (await database.read((queries) => loadLocks(queries))).filter(isKeyShared);
	const keyIds = new Map(locks.map((lock) => [lock.journal.id, currentKeyId(lock)]));
	return list.filter(({ journalId, keyId }) => keyIds.get(journalId) === keyId);
}

async function mark(
	context: Context,
	list: readonly HeldBlob[],
	changes: Partial<HeldBlob>,
): Promise<void> {
	await updateHeld(context, keysOf(list), changes);
	if (list.length > 0) context.changes.emit('sync');
}

async function send(context: Context, blob: HeldBlob): Promise<void> {
	const bytes = await readHeld(context, blob);
	// Encryption may have been turned on while the blobs before this one were on their way.
	if (!bytes || (await sendable(context, [blob])).length === 0) return;
	const { key: remoteKey, journalId, keyId } = blob;
	await context.api.media.upload(
		{ remoteKey, journalId, keyId: keyId === UNSEALED ? null : keyId },
		bytes,
	);
	await mark(context, [blob], { state: 'uploaded', tries: 0 });
}

export function createUploadQueue(
	context: Context,
	{ onUploading, onDue }: Listeners,
): UploadQueue {
	/** Tries are stored, but waits aren't: the wall clock can't be trusted to end one. */
	const waits = new Map<string, Cancel>();

	function endWait(key: string): void {
		waits.get(key)?.();
		waits.delete(key);
	}

	async function backOff(blob: HeldBlob): Promise<void> {
		const wait = BACKOFF_MS[blob.tries];
		await mark(context, [blob], { tries: blob.tries + 1, state: wait ? 'pending' : 'failed' });
		if (!wait) return;
		const cancel = context.ports.clock.after(wait, () => {
			endWait(blob.key);
			onDue();
		});
		waits.set(blob.key, cancel);
	}

	async function attempt(blob: HeldBlob): Promise<void> {
		onUploading(blob.photoId);
		try {
			await send(context, blob);
		} catch (error) {
			if (error instanceof UnreachableError) {
				// If the server answers this, the device is online and it was the upload that failed.
				await context.api.media.missing([blob.key]);
			}
			if (error instanceof ApiError && PASSING.includes(error.code)) throw error;
			await backOff(blob);
		} finally {
			onUploading(null);
		}
	}

	return {
		async drain() {
			const queued = await findHeld(context, IS_QUEUED);
			const due = await sendable(
				context,
				queued.filter(({ key }) => !waits.has(key)),
			);
			if (due.length === 0) return;
			const missing = new Set(await context.api.media.missing(keysOf(due)));
			const [needed, arrived] = partition(due, ({ key }) => missing.has(key));
			await mark(context, arrived, { state: 'uploaded', tries: 0 });
			await mark(
				context,
				needed.filter(({ state }) => state === 'doubted'),
				{ state: 'pending' },
			);
			// Thumbnails first, so that other devices soon have something to show for each photo.
			for (const blob of orderBy(needed, ['size', 'usedAt'], ['desc', 'asc']))
				await attempt(blob);
		},
		async reset(photoId) {
			const isChosen = photoId === undefined ? undefined : eq(blobs.photoId, photoId);
			const tried = (await findHeld(context, and(IS_UNSENT, isChosen))).filter(
				({ tries }) => tries > 0,
			);
			keysOf(tried).forEach(endWait);
			await mark(context, tried, { state: 'pending', tries: 0 });
		},
		isBackingOff: () => waits.size > 0,
		stop: () => [...waits.keys()].forEach(endWait),
	};
}
