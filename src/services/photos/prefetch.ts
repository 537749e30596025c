import { and, desc, eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import type { BlobName } from '@/db/named-blobs';
import { blobs, blobUses, outbox, records } from '@/db/schema';
import { isAmong } from '@/db/statements';

import type { Context } from '../account/context';
import type { JournalLock } from '../locks/journal-lock';
import { currentKeyId } from './blob-keys';
import { CACHE_BYTES, heldBytes } from './cache';
import { download } from './find-picture';
import { holdBlob } from './held-blobs';

const MOST_IN_A_ROUND = 2000;
const IS_ELSEWHERE = sql`not exists (select 1 from blobs where blobs.key = blob_uses.key)`;

/**
 * What is worth having before it is asked for, newest first: thumbnails, while they fill less than half
 * of the cache, and the photos of a conflict, which the server may let go of before it is resolved.
 */
export async function blobsToPrefetch(
	context: Context,
	locks: readonly JournalLock[],
	afterSequence: number,
): Promise<BlobName[]> {
	const hasRoom = (await heldBytes(context, eq(blobs.size, 'thumbnail'))) < CACHE_BYTES / 2;
	const isWanted = or(
		ne(outbox.state, 'pending'),
		hasRoom ? eq(blobUses.size, 'thumbnail') : undefined,
	);
	const isCurrent = isAmong(
		sql`${blobUses.journalId} || ${blobUses.keyId}`,
		locks.map((lock) => lock.journal.id + currentKeyId(lock)),
	);
	const isNew = sql`${blobUses.recordId} in (select id from records where sequence > ${afterSequence})`;
	const wanted = await context.database.read((queries) =>
		queries
			.select(getTableColumns(blobUses))
			.from(blobUses)
			.leftJoin(outbox, eq(outbox.id, blobUses.recordId))
			.leftJoin(records, eq(records.id, blobUses.recordId))
			.where(and(isWanted, isCurrent, IS_ELSEWHERE, isNew.if(afterSequence > 0)))
			.orderBy(desc(records.entryTime))
			.limit(MOST_IN_A_ROUND),
	);
	return uniqBy(wanted, ({ key }) => key);
}

/** Keeps a blob as it comes, so it needs no key. */
export async function prefetch(context: Context, blob: BlobName): Promise<void> {
	const bytes = await download(context, blob);
	if (bytes) await holdBlob(context, { ...blob, state: 'uploaded' }, bytes);
}
