import { and, eq, isNotNull, ne, not, or } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import type { Queries } from '@/db/database';
import { outbox, records, unreadableRecords } from '@/db/schema';

import type { Context } from '../account/context';
import { type JournalLock, loadLocks } from '../locks/journal-lock';
import { currentKeyId } from '../photos/blob-keys';
import { type Unsent, unsentPhotos } from '../photos/upload-state';
import { isPushable, pushableKeys } from './pushable';

export interface SyncSummary {
	/** Changes that signing out would lose: `pending` and `conflicts` together. */
	readonly unsynced: number;
	readonly pending: number;
	readonly conflicts: number;
	/** Those of `pending` that the server refused when they were last sent. */
	readonly rejected: number;
	/** Those of `pending` that are photos still to be uploaded. */
	readonly photos: number;
	/** Those of `photos` that have used up their tries. */
	readonly failedPhotos: number;
	/** Records from the server that this version of the app can't read. */
	readonly unreadable: number;
	/** Locked journals with changes or conflicts that can go no further until they are unlocked. */
	readonly awaitingUnlock: readonly { readonly id: string; readonly title: string }[];
}

async function awaitingUnlock(
	{ gate }: Context,
	queries: Queries,
	locks: readonly JournalLock[],
	unsent: readonly Unsent[],
): Promise<SyncSummary['awaitingUnlock']> {
	const locked = locks.filter((lock) => !gate.passFor(lock));
	if (locked.length === 0) return [];
	const isStuck = or(ne(outbox.state, 'pending'), not(isPushable(pushableKeys(locks))));
	const stuck = await queries
		.selectDistinct({ journalId: records.journalId })
		.from(outbox)
		.crossJoin(records)
		.where(and(eq(records.id, outbox.id), isStuck));
	const hasStuckPhoto = (lock: JournalLock): boolean =>
		unsent.some(
			(blob) => blob.journalId === lock.journal.id && blob.keyId !== currentKeyId(lock),
		);
	return locked
		.filter(
			(lock) => hasStuckPhoto(lock) || stuck.some((row) => row.journalId === lock.journal.id),
		)
		.map(({ journal }) => ({ id: journal.id, title: journal.data.title }));
}

function countPhotos(unsent: readonly Unsent[]): number {
	return uniqBy(unsent, ({ photoId }) => photoId).length;
}

export function summarizeSync(context: Context): Promise<SyncSummary> {
	return context.database.read(async (queries) => {
		const isPending = eq(outbox.state, 'pending');
		const locks = await loadLocks(queries);
		const unsent = await unsentPhotos(queries, locks);
		const photos = countPhotos(unsent);
		const unsynced = photos + (await queries.$count(outbox));
		const conflicts = await queries.$count(outbox, eq(outbox.state, 'conflict'));
		return {
			unsynced,
			pending: unsynced - conflicts,
			conflicts,
			rejected: await queries.$count(outbox, and(isPending, isNotNull(outbox.rejection))),
			photos,
			failedPhotos: countPhotos(unsent.filter(({ state }) => state === 'failed')),
			unreadable: await queries.$count(unreadableRecords),
			awaitingUnlock: await awaitingUnlock(context, queries, locks, unsent),
		};
	});
}
