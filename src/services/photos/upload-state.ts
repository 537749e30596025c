import type { Photo } from '@clasp/contract';
import { and, eq, or, type SQL } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';

import type { Queries } from '@/db/database';
import type { SyncState } from '@/db/record-types';
import { blobs } from '@/db/schema';
import { isAmong } from '@/db/statements';

import type { Account } from '../account/account';
import type { JournalLock } from '../locks/journal-lock';
import { type HeldBlob, IS_SHOWN, IS_UNSENT } from './held-blobs';
import { isStale } from './stale';

export type UploadState = 'pending' | 'uploading' | 'uploaded' | 'failed';

export type Unsent = Pick<HeldBlob, 'photoId' | 'journalId' | 'keyId' | 'state'>;

function findUnsent(queries: Queries, where: SQL | undefined): Promise<Unsent[]> {
	const { photoId, journalId, keyId, state } = blobs;
	return queries
		.selectDistinct({ photoId, journalId, keyId, state })
		.from(blobs)
		.where(and(IS_UNSENT, where));
}

/** What signing out would lose. A locked journal can't tell which stale ones it shows, so all count. */
export function unsentPhotos(queries: Queries, locks: readonly JournalLock[]): Promise<Unsent[]> {
	const live = locks.filter(({ journal }) => journal.deletedAt === null);
	return findUnsent(queries, or(IS_SHOWN, isStale(blobs, live)));
}

export async function unsentPhotoIds(queries: Queries): Promise<ReadonlySet<string>> {
	return new Set((await findUnsent(queries, undefined)).map(({ photoId }) => photoId));
}

/** A record isn't synced until its photos are. */
export function withPhotos(
	state: SyncState,
	photos: readonly Photo[],
	unsentIds: ReadonlySet<string>,
): SyncState {
	return state === 'synced' && photos.some(({ id }) => unsentIds.has(id)) ? 'pending' : state;
}

/** The photos that are still to be sent from this device, by id. */
export async function listUploadStates({
	database,
	photos,
}: Account): Promise<Record<string, UploadState>> {
	const unsent = await database.read((queries) => findUnsent(queries, undefined));
	return mapValues(
		groupBy(unsent, ({ photoId }) => photoId),
		(own, photoId) => {
			if (photos.status.getState().uploadingId === photoId) return 'uploading';
			return own.some(({ state }) => state === 'failed') ? 'failed' : 'pending';
		},
	);
}

/** A reply's word may be older than an upload that crossed it, so the queue asks again first. */
export async function doubtUploads(
	queries: Queries,
	missing: readonly string[] = [],
): Promise<void> {
	if (missing.length === 0) return;
	await queries
		.update(blobs)
		.set({ state: 'doubted' })
		.where(and(isAmong(blobs.key, missing), eq(blobs.state, 'uploaded')));
}
