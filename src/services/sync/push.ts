import type { PushReply } from '@clasp/contract';
import { eq } from 'drizzle-orm';

import { outbox } from '@/db/schema';

import type { Context } from '../account/context';
import type { OnProgress } from '../progress';
import { readCursor } from './cursor';
import { OUTBOX_START, takeBatch } from './push-batch';
import { commitPushReply } from './push-reply';

/** Any refusal but a malformed record means that the server has changes which we haven't pulled. */
function showsUnseenChanges({ conflicts, rejected }: PushReply): boolean {
	return conflicts.length > 0 || rejected.some(({ code }) => code !== 'invalid_record');
}

/** Offers each pending record once. Resolves to whether the server turned out to have moved on. */
export async function pushAll(context: Context, onProgress: OnProgress): Promise<boolean> {
	const { database, api } = context;
	const total = await database.read((queries) =>
		queries.$count(outbox, eq(outbox.state, 'pending')),
	);
	let place = OUTBOX_START;
	let done = 0;
	let hasServerMovedOn = false;
	while (done < total) {
		const { cursor } = await database.read(readCursor);
		// Nothing waits between taking and sending, or encryption could be turned on in between.
		const batch = await database.write((queries) => takeBatch(queries, place));
		if (!batch) break;
		if (batch.records.length < total) onProgress({ done, total });
		const reply = await api.sync.push({ since: cursor ?? undefined, records: batch.records });
		await commitPushReply(context, batch.records, reply);
		hasServerMovedOn ||= showsUnseenChanges(reply);
		place = batch.end;
		done += batch.records.length;
	}
	return hasServerMovedOn;
}
