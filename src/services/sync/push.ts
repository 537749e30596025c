import type { PushReply } from '@clasp/contract';
import { count, eq } from 'drizzle-orm';
import { asyncNoop, noop, once } from 'es-toolkit';

import { outbox } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import type { Context } from '../account/context';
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

/**
 * Offers each pending record once. Resolves to whether the server turned out to have moved on.
 * While one batch travels, the reply to the last is stored and the next is taken.
 */
export async function pushAll(context: Context, onProgress: OnProgress): Promise<boolean> {
	const { database, api } = context;
	const [pending] = await database.read((queries) => countPending(queries).all());
	const total = pending?.total ?? 0;
	if (total === 0) return false;
	let done = 0;
	const take = async (after: OutboxPlace): Promise<Batch | null> =>
		done < total ? database.write((queries) => takeBatch(queries, after)) : null;

	let since = (await database.read(readCursor)).cursor ?? undefined;
	let storeLastReply = asyncNoop;
	let hasServerMovedOn = false;
	for (let batch = await take(OUTBOX_START); batch;) {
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
		// Nothing waits between this and sending, or encryption could be turned on in between.
		const canGoOn =
			next &&
			!showsUnseenChanges(reply) &&
			(await database.read((queries) => isUpToDate(queries, next)));
		batch = canGoOn ? next : await storeLastReply().then(() => next && take(end));
	}
	return hasServerMovedOn;
}
