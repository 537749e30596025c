import { and, eq, inArray, lte, or, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { blobs, heads } from '../db/schema';
import { ago } from '../durations';
import { commitNothing } from '../sync/heads';
import { takeBlobTurn } from './blob-turn';
import { UNNAMED_BLOB_MS } from './rules';

type MediaContext = Pick<Context, 'db' | 'media' | 'now'>;

const IS_LEFTOVER_PLAINTEXT = sql`(not blobs.is_sealed and exists (
	select from records
	where records.user_id = blobs.user_id and records.id = blobs.journal_id and key_id is not null))`;

function isDue(now: Date): SQL | undefined {
	return and(
		sql`uses = 0`,
		or(lte(blobs.touchedAt, ago(UNNAMED_BLOB_MS, now)), IS_LEFTOVER_PLAINTEXT),
	);
}

/** Removes blobs that nothing names: after 30 days, or at once if plaintext in an encrypted journal. */
export function collectBlobsOf({ db, media, now }: MediaContext, userId: string): Promise<void> {
	return takeBlobTurn(db, userId, async (tx) => {
		const due = await tx
			.delete(blobs)
			.where(and(eq(blobs.userId, userId), isDue(now())))
			.returning({ key: blobs.key });
		await Promise.all(due.map(({ key }) => media.remove(userId, key)));
	});
}

/** What `collectBlobsOf` will take from a journal once it is encrypted and nothing names `keys`. */
export async function findUnsealed(
	{ db }: MediaContext,
	userId: string,
	{ journalId, keys }: { journalId: string; keys: string[] },
): Promise<string[]> {
	const found = await db
		.select({ key: blobs.key })
		.from(blobs)
		.where(
			and(
				eq(blobs.userId, userId),
				eq(blobs.journalId, journalId),
				sql`is_stored and not is_sealed`,
				or(sql`uses = 0`, inArray(blobs.key, keys)),
			),
		);
	return found.map(({ key }) => key);
}

export async function collectBlobs(context: MediaContext): Promise<void> {
	const { db, media, now } = context;
	const owners = await db
		.selectDistinct({ userId: blobs.userId })
		.from(blobs)
		.where(isDue(now()));
	for (const { userId } of owners) await collectBlobsOf(context, userId);
	await media.clearStaged();
}

/**
 * Makes the database agree with the store, which a restore may have taken back to another moment. Lost
 * blobs are then asked for, and unknown ones have 30 days in which to be named.
 */
export async function takeStock(
	{ db, media, now }: MediaContext,
	signal?: AbortSignal,
): Promise<void> {
	for (const { userId } of await db.select({ userId: heads.userId }).from(heads)) {
		if (signal?.aborted) return;
		await takeBlobTurn(db, userId, async (tx) => {
			const keys = JSON.stringify(await media.list(userId));
			const found = sql`with found as (select value::uuid as key from json_array_elements_text(${keys}))`;
			const lost = await tx.execute(sql`${found}
				update blobs set is_stored = false
				where user_id = ${userId} and is_stored
					and not exists (select from found where found.key = blobs.key)`);
			if (lost.rowCount) await commitNothing(tx, userId);
			await tx.execute(sql`${found}
				insert into blobs (user_id, key, is_stored, touched_at)
				select user_id, key, true, ${now()} from found, heads where user_id = ${userId}
				on conflict (user_id, key) do update set is_stored = true where not blobs.is_stored`);
		});
	}
}
