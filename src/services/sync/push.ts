import type { PushReply } from '@clasp/contract';
import { count, eq } from 'drizzle-orm';
import { asyncNoop, noop, once } from 'es-toolkit';

import { outbox } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import type { Context } from '../account/context';
import { createRescue, type Rescue } from '../photos/rescue-photos';
import type { OnProgress } from '../progress';
import { readCursor } from './cursor';
import { type Batch, isUpToDate, OUTBOX_START, takeBatch } from './push-batch';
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

/** The batch after `last`, or the first. A photo that was deleted up to now is rescued before that. */
async function takeNext(context: Context, rescue?: Rescue, last?: Batch): Promise<Batch | null> {
	const taken = await context.database.write(async (queries) => {
		const isUnchanged = last && (await isUpToDate(queries, last));
		if (!isUnchanged && (await rescue?.isDue(queries))) return 'rescue first';
		return takeBatch(queries, last?.end ?? OUTBOX_START);
	});
	if (taken !== 'rescue first') return taken;
	await rescue?.run();
	return takeNext(context, rescue, last);
}

/** Null if there is nothing to push. */
export async function openPush(context: Context, rescue?: Rescue): Promise<Opening | null> {
	const [pending] = await context.database.read((queries) => countPending(queries).all());
	if (!pending?.total) return null;
	const batch = await takeNext(context, rescue);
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

	const rescue = createRescue(context);
	// The early batch was taken unchecked. Every other is checked as it is taken.
	if (early) await rescue.run();
	let since = (await database.read(readCursor)).cursor ?? undefined;
	const opening = early && (await canSend(early.batch)) ? early : await openPush(context, rescue);
	if (!opening) return false;
	const { total } = opening;
	let done = 0;
	const take = async (last: Batch): Promise<Batch | null> =>
		done < total ? takeNext(context, rescue, last) : null;

	let storeLastReply = asyncNoop;
	let hasServerMovedOn = false;
	for (let batch: Batch | null = opening.batch; batch;) {
		const sent: Batch = batch;
		const { records } = sent;
		if (records.length < total) onProgress({ done, total });
		const request = api.sync.push({ since, records });
		// If it fails meanwhile, the await below says so.
		request.catch(noop);
		done += records.length;
		await storeLastReply();
		const next = await take(sent);
		const reply = await request;
		since = reply.cursor;
		storeLastReply = once(() => commitPushReply(context, records, reply));
		hasServerMovedOn ||= showsUnseenChanges(reply);
		const canGoOn = next && !showsUnseenChanges(reply) && (await canSend(next));
		batch = canGoOn ? next : await storeLastReply().then(() => next && take(sent));
	}
	return hasServerMovedOn;
}
