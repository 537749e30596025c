import type { PushReply } from '@clasp/contract';
import { count, eq } from 'drizzle-orm';
import { asyncNoop, noop, once } from 'es-toolkit';

import { outbox } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import type { Context } from '../account/context';
import { rescueDeletedPhotos } from '../photos/rescue-photos';
import type { OnProgress } from '../progress';
import { readCursor } from './cursor';
import { type Batch, isUpToDate, OUTBOX_START, type OutboxPlace, takeBatch } from './push-batch';
import { commitPushReply } from './push-reply';

const countPending = builtOnce((queries) =>
	queries.select({ total: count() }).from(outbox).where(eq(outbox.state, 'pending')).prepare(),
);

/** Any refusal but a malformed record means that the server has changes which we haven't pulled. */
function showsUnseenChanges({ conflicts, rejected }: PushReply): boolean {
	return conflicts.length > 0 || rejected.some(({ code }) => code !== 'invalid_record');
}

/** The first batch of a push, and how many records are pending in all. */
export interface Opening {
	readonly batch: Batch;
	readonly total: number;
}

/** Null if there is nothing to push. */
export async function openPush({ database }: Context): Promise<Opening | null> {
	const [pending] = await database.read((queries) => countPending(queries).all());
	if (!pending?.total) return null;
	const batch = await database.write((queries) => takeBatch(queries, OUTBOX_START));
	return batch && { batch, total: pending.total };
}

/**
 * Offers each pending record once. Resolves to whether the server turned out to have moved on.
 * While one batch travels, the reply to the last is stored and the next is taken.
 */
export async function pushAll(
	context: Context,
	early: Opening | null,
	onProgress: OnProgress,
): Promise<boolean> {
	const { database, api } = context;
	// Nothing may wait between this check and sending, or encryption could be turned on in between.
	const canSend = (batch: Batch): Promise<boolean> =>
		database.read((queries) => isUpToDate(queries, batch));

	await rescueDeletedPhotos(context);
	let since = (await database.read(readCursor)).cursor ?? undefined;
	const opening = early && (await canSend(early.batch)) ? early : await openPush(context);
	if (!opening) return false;
	const { total } = opening;
	let done = 0;
	const take = async (after: OutboxPlace): Promise<Batch | null> =>
		done < total ? database.write((queries) => takeBatch(queries, after)) : null;

	let storeLastReply = asyncNoop;
	let hasServerMovedOn = false;
	for (let batch: Batch | null = opening.batch; batch;) {
		const { records, end }: Batch = batch;
		if (records.length < total) onProgress({ done, total });
		const request = api.sync.push({ since, records });
		// If it fails meanwhile, the await below says so.
		request.catch(noop);
		done += records.length;
		await storeLastReply();
		const next = await take(end);
		const reply = await request;
		since = reply.cursor;
		storeLastReply = once(() => commitPushReply(context, records, reply));
		hasServerMovedOn ||= showsUnseenChanges(reply);
		const canGoOn = next && !showsUnseenChanges(reply) && (await canSend(next));
		batch = canGoOn ? next : await storeLastReply().then(() => next && take(end));
	}
	return hasServerMovedOn;
}
