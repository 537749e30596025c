import { sql } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { emptyIndex } from '@/db/search-index';

import type { Context } from '../account/context';
import { countByKey, countUnsynced } from '../journals/entry-counts';
import { type JournalLock, loadLocks, writeGuard } from '../locks/journal-lock';

async function hasJustFinished(queries: Queries, lock: JournalLock): Promise<boolean> {
	const { journal, guard, protection, isDisputed } = lock;
	if (protection.keyId === null || isDisputed || journal.unsynced) return false;
	const isDue = guard.isScrubDue || guard.hasUnsyncedPhotoKeys;
	if (guard.sealedKeyId === protection.keyId && !isDue) return false;
	const counts = await countByKey(queries, journal.id);
	return (
		counts.every((row) => row.keyId === protection.keyId) &&
		(await countUnsynced(queries, journal.id)) === 0
	);
}

/** Deleted rows leave words in the search index, the file and its log, even with secure deletion on. */
async function scrub(queries: Queries): Promise<void> {
	await emptyIndex(queries);
	await queries.run(sql`VACUUM`);
	await queries.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}

/**
 * After a sync, finds the journals that are now sealed throughout, here and on the server, and clears
 * what their plaintext left behind. It needs no key.
 */
export async function completeConversions({ database, changes }: Context): Promise<void> {
	// VACUUM can't run in a transaction. If this is cut short, the next sync does it again.
	const finished = await database.read(async (queries) => {
		const locks: JournalLock[] = [];
		for (const lock of await loadLocks(queries))
			if (await hasJustFinished(queries, lock)) locks.push(lock);
		if (locks.some((lock) => lock.guard.isScrubDue)) await scrub(queries);
		for (const { journal, protection } of locks) {
			await writeGuard(queries, journal.id, {
				sealedKeyId: protection.keyId,
				isScrubDue: false,
				hasUnsyncedPhotoKeys: false,
			});
		}
		return locks;
	});
	if (finished.length > 0) changes.emit('sync');
}
