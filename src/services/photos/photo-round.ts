import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Context } from '../account/context';
import { JournalLockedError } from '../locks/gate';
import { type JournalLock, loadLocks } from '../locks/journal-lock';
import { trimCache } from './cache';
import { convertFiles, dropReplacedFiles, dropStaleFiles } from './convert-files';
import { convertPhotos, recordsToConvert } from './convert-photos';
import { identifyBlobs } from './identify-blobs';
import { blobsToPrefetch, prefetch } from './prefetch';
import { hasHadKey, isKeyShared } from './stale';
import type { UploadQueue } from './upload-queue';

const RECORDS_AT_ONCE = 10;
const DOWNLOADS_AT_ONCE = 4;

export interface Round {
	readonly context: Context;
	readonly queue: UploadQueue;
	/** The last sync reached the server, so the journals' keys are as fresh as they can be. */
	readonly isOnline: boolean;
	/** Another round is waiting, perhaps with more pressing work than fetching ahead. */
	isOvertaken(): boolean;
	onRecordsChanged(): void;
}

async function hasPhotos({ database }: Context): Promise<boolean> {
	const rows = await database.read((queries) =>
		queries.values(sql`select 1 from blobs union all select 1 from blob_uses limit 1`),
	);
	return rows.length > 0;
}

async function convertHere(context: Context, lock: JournalLock): Promise<void> {
	const pass = context.gate.passFor(lock);
	if (!pass) return;
	await identifyBlobs(context, pass);
	await convertFiles(context, lock);
	await dropReplacedFiles(context, lock);
}

async function convertOnServer(
	{ context, queue, onRecordsChanged }: Round,
	lock: JournalLock,
): Promise<void> {
	if (!isKeyShared(lock) || !context.gate.passFor(lock)) return;
	try {
		for (const ids of chunk(await recordsToConvert(context, lock), RECORDS_AT_ONCE)) {
			if (await convertPhotos(context, lock, ids, queue)) onRecordsChanged();
			await trimCache(context);
			// Going on would fill the device with copies that can't be sent.
			if (queue.isBackingOff()) return;
		}
	} catch (error) {
		// Locking only pauses it: the next unlock goes on from there.
		if (!(error instanceof JournalLockedError)) throw error;
	}
}

async function fetchAhead(
	{ context, isOvertaken }: Round,
	locks: readonly JournalLock[],
): Promise<void> {
	const wanted = await blobsToPrefetch(context, locks);
	for (const some of chunk(wanted, DOWNLOADS_AT_ONCE)) {
		await Promise.all(some.map((blob) => prefetch(context, blob)));
		if (isOvertaken()) break;
	}
	if (wanted.length > 0) context.changes.emit('sync');
}

/** All that photos need doing. Each step starts from what is stored, so any may be cut short. */
export async function runPhotoRound(round: Round): Promise<void> {
	const { context, queue, isOnline } = round;
	if (!(await hasPhotos(context))) return;
	const all = await context.database.read((queries) => loadLocks(queries));
	const locks = all.filter((lock) => !lock.isDisputed);
	const keyed = locks.filter(hasHadKey);
	for (const lock of keyed) await convertHere(context, lock);
	if (!isOnline) return;

	await queue.drain();
	for (const lock of keyed) {
		await convertOnServer(round, lock);
		await dropStaleFiles(context, lock);
	}
	await trimCache(context);
	await fetchAhead(round, locks);
}
