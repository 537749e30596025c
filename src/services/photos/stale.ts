import { and, countDistinct, eq, gt, lt, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { type blobs, blobUses, UNKNOWN_KEY } from '@/db/schema';

import type { JournalLock } from '../locks/journal-lock';
import { currentKeyId } from './blob-keys';

export function hasHadKey({ protection }: JournalLock): boolean {
	return protection.keyId !== null || protection.retiredKeys.length > 0;
}

/** Known to be under another key than its journal's. Two ranges use the index, where `<>` wouldn't. */
export function isStale(
	table: typeof blobs | typeof blobUses,
	locks: readonly JournalLock[],
): SQL | undefined {
	const ranges = locks
		.filter(hasHadKey)
		.flatMap((lock) =>
			[lt, gt].map((compare) =>
				and(eq(table.journalId, lock.journal.id), compare(table.keyId, currentKeyId(lock))),
			),
		);
	return and(or(...ranges) ?? sql`false`, ne(table.keyId, UNKNOWN_KEY));
}

export async function countStalePhotos(queries: Queries, lock: JournalLock): Promise<number> {
	const [row] = await queries
		.select({ total: countDistinct(blobUses.photoId) })
		.from(blobUses)
		.where(isStale(blobUses, [lock]));
	return row?.total ?? 0;
}

/** Whether the server, as last heard, has this journal under the key that this device goes by. */
export function isKeyShared({ journal, isDisputed }: JournalLock): boolean {
	const theirs = journal.unsynced ? journal.unsynced.base : journal;
	return !isDisputed && theirs?.deletedAt === null && theirs.data.keyId === journal.data.keyId;
}
