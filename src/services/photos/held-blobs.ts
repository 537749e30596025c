import { eq, type SQL, sql } from 'drizzle-orm';

import type { BlobName } from '@/db/named-blobs';
import { blobs } from '@/db/schema';
import { isAmong } from '@/db/statements';
import type { Bytes } from '@/ports/cryptography';

import type { Context } from '../account/context';

export type HeldBlob = typeof blobs.$inferSelect;

/** Some record on this device shows the blob's photo, by this blob or by another form of it. */
export const IS_SHOWN = sql`(
	exists (select 1 from blob_uses where blob_uses.key = blobs.key)
	or exists (select 1 from blob_uses where blob_uses.photo_id = blobs.photo_id))`;

export const IS_UNSENT = sql`${blobs.state} in ('pending', 'failed')`;

export function findHeld({ database }: Context, where: SQL | undefined): Promise<HeldBlob[]> {
	return database.read((queries) => queries.select().from(blobs).where(where));
}

export async function updateHeld(
	{ database }: Context,
	keys: readonly string[],
	changes: Partial<HeldBlob>,
): Promise<void> {
	if (keys.length === 0) return;
	await database.write((queries) =>
		queries.update(blobs).set(changes).where(isAmong(blobs.key, keys)),
	);
}

/** The file comes before its row and goes after it, so a row always stands for a whole file. */
export function holdBlob(
	context: Context,
	blob: BlobName & Pick<HeldBlob, 'state'>,
	bytes: Bytes,
): Promise<void> {
	const { database, files, ports } = context;
	return files.inTurn(async () => {
		if ((await findHeld(context, eq(blobs.key, blob.key))).length > 0) return;
		const row = { ...blob, bytes: bytes.length, usedAt: ports.clock.now() };
		try {
			await files.write(blob.key, bytes);
			await database.write((queries) => queries.insert(blobs).values(row));
		} catch (error) {
			await Promise.allSettled([files.remove(blob.key)]);
			throw error;
		}
	});
}

export async function dropBlobs(
	{ database, files }: Context,
	keys: readonly string[],
): Promise<void> {
	if (keys.length === 0) return;
	await files.inTurn(async () => {
		await database.write((queries) => queries.delete(blobs).where(isAmong(blobs.key, keys)));
		for (const key of keys) await files.remove(key);
	});
}

/** A blob whose file is lost or damaged is forgotten, so that it is fetched again. */
export async function readHeld(context: Context, { key }: HeldBlob): Promise<Bytes | null> {
	const bytes = await context.files.read(key);
	if (!bytes) await dropBlobs(context, [key]);
	return bytes;
}
