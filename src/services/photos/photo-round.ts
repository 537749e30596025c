import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { lastWrite } from '@/db/last-write';

import type { Context } from '../account/context';
import { JournalLockedError } from '../locks/gate';
import { hasCurrentKey, type JournalLock, loadLocks } from '../locks/journal-lock';
import { keysOf } from './blob-keys';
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
	/** The records up to this sequence number are known to need nothing fetched ahead. */
	readonly fetchedUpTo: number;
	/** Another round is waiting, perhaps with more pressing work than fetching ahead. */
	isOvertaken(): boolean;
	onRecordsChanged(): void;
	onFetchedUpTo(sequence: number): void;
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
	const pass = context.gate.passFor(lock);
	if (!isKeyShared(lock) || !pass || !hasCurrentKey(lock, pass.keys)) return;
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

/** Resolves to whether there was nothing to fetch, now or once it has been uploaded. */
async function fetchAhead(
	{ context, fetchedUpTo, isOvertaken }: Round,
	locks: readonly JournalLock[],
): Promise<boolean> {
	const wanted = await blobsToPrefetch(context, locks, fetchedUpTo);
	if (wanted.length === 0) return true;
	const missing = new Set(await context.api.media.missing(keysOf(wanted)));
	const uploaded = wanted.filter(({ key }) => !missing.has(key));
	for (const some of chunk(uploaded, DOWNLOADS_AT_ONCE)) {
		await context.precedence.giveWay();
		await Promise.all(some.map((blob) => prefetch(context, blob)));
		if (isOvertaken()) break;
	}
	if (uploaded.length > 0) context.changes.emit('sync');
	return false;
}

/** All that photos need doing. Each step starts from what is stored, so any may be cut short. */
export async function runPhotoRound(round: Round): Promise<void> {
	const { context, queue, isOnline } = round;
	if (!(await hasPhotos(context))) return;
	const last = await context.database.read(lastWrite);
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
	if (await fetchAhead(round, locks)) round.onFetchedUpTo(last);
}
