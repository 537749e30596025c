import { LIMITS } from '@clasp/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { and, asc, eq, isNotNull, isNull, lte, not, type SQL, sql, sum } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { blobs, UNKNOWN_KEY } from '@/db/schema';

import type { Context } from '../account/context';
import { takeBytes } from '../take-bytes';
import { keysOf } from './blob-keys';
import { dropBlobs, findHeld, IS_SHOWN } from './held-blobs';

export const CACHE_BYTES = 512 * 1024 * 1024;

/** Starts the names of the files that aren't blobs yet: see `photo-intake/incoming-photos.ts`. */
export const PARKED_PREFIX = 'parked';

/** The server keeps a blob only while its own copy of some record names it. */
const IS_NAMED_BY_UNSYNCED = sql`exists (
	select 1 from blob_uses join outbox on outbox.id = record_id where blob_uses.key = blobs.key)`;

/** A sealed entry that hasn't been opened here may show the photo by another of its blobs. */
const MAY_BE_SHOWN = sql`exists (
	select 1 from blob_uses
	where blob_uses.journal_id = blobs.journal_id and blob_uses.key_id = ${UNKNOWN_KEY})`;

export async function heldBytes({ database }: Context, where?: SQL): Promise<number> {
	const [row] = await database.read((queries) =>
		queries
			.select({ total: sum(blobs.bytes) })
			.from(blobs)
			.where(where),
	);
	return Number(row?.total ?? 0);
}

/** Drops what can be fetched again, until the rest fits: full photos first, the longest unseen first. */
export async function trimCache(context: Context, limit = CACHE_BYTES): Promise<void> {
	const isUploaded = eq(blobs.state, 'uploaded');
	const excess = (await heldBytes(context, isUploaded)) - limit;
	if (excess <= 0) return;
	const spare = await context.database.read((queries) =>
		queries
			.select()
			.from(blobs)
			.where(and(isUploaded, not(IS_NAMED_BY_UNSYNCED)))
			.orderBy(asc(blobs.size), asc(blobs.usedAt)),
	);
	await dropBlobs(context, keysOf(takeBytes(spare, excess)));
}

/** Undo, an open editor or another device's edit can bring a photo back, so it is given time. */
async function dropUnshown(context: Context): Promise<void> {
	const now = context.ports.clock.now();
	await context.database.write(async (queries) => {
		await queries
			.update(blobs)
			.set({ unshownSince: null })
			.where(and(isNotNull(blobs.unshownSince), IS_SHOWN));
		await queries
			.update(blobs)
			.set({ unshownSince: now })
			.where(and(isNull(blobs.unshownSince), not(IS_SHOWN)));
	});
	const isOld = lte(blobs.unshownSince, now - LIMITS.unnamedBlobDays * millisecondsInDay);
	await dropBlobs(context, keysOf(await findHeld(context, and(isOld, not(MAY_BE_SHOWN)))));
}

/** At launch, clears away files that a crash left without a row, and photos that nothing shows. */
export async function sweepFiles(context: Context): Promise<void> {
	const { database, files } = context;
	const kept = await files.inTurn(async () => {
		const rows = await database.read((queries) =>
			queries.select({ key: blobs.key }).from(blobs),
		);
		for (const name of difference(await files.list(), keysOf(rows)))
			if (!name.startsWith(PARKED_PREFIX)) await files.remove(name);
		return rows.length;
	});
	if (kept > 0) await dropUnshown(context);
}
