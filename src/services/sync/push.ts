import type { PushReply } from '@clasp/contract';
import { count, eq } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import { outbox } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import type { Context } from '../account/context';
import type { OnProgress } from '../progress';
import { readCursor } from './cursor';
import { OUTBOX_START, type ReadAhead, readAhead, takeBatch } from './push-batch';
import { commitPushReply } from './push-reply';

const countPending = builtOnce((queries) =>
	queries.select({ total: count() }).from(outbox).where(eq(outbox.state, 'pending')).prepare(),
);

/** Any refusal but a malformed record means that the server has changes which we haven't pulled. */
function showsUnseenChanges({ conflicts, rejected }: PushReply): boolean {
	return conflicts.length > 0 || rejected.some(({ code }) => code !== 'invalid_record');
}

/** Offers each pending record once. Resolves to whether the server turned out to have moved on. */
export async function pushAll(context: Context, onProgress: OnProgress): Promise<boolean> {
	const { database, api } = context;
	const [pending] = await database.read((queries) => countPending(queries).all());
	const total = pending?.total ?? 0;
	let place = OUTBOX_START;
	let ahead: ReadAhead | undefined;
	let done = 0;
	let hasServerMovedOn = false;
	while (done < total) {
		const { cursor } = await database.read(readCursor);
		// Nothing waits between taking and sending, or encryption could be turned on in between.
		const batch = await database.write((queries) => takeBatch(queries, place, ahead));
		if (!batch) break;
		if (batch.records.length < total) onProgress({ done, total });
		const request = api.sync.push({ since: cursor ?? undefined, records: batch.records });
		// If it fails during the read, the await below says so.
		request.catch(noop);
		place = batch.end;
		done += batch.records.length;
		if (done < total) ahead = await readAhead(database, place);
		const reply = await request;
		await commitPushReply(context, batch.records, reply);
		hasServerMovedOn ||= showsUnseenChanges(reply);
	}
	return hasServerMovedOn;
}
