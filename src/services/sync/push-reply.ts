import type { PulledRecord, PushedRecord, PushReply } from '@clasp/contract';
import { and, eq, sql } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { outbox, records } from '@/db/schema';
import { builtOnce, IDS, isAmong } from '@/db/statements';

import type { Context } from '../account/context';
import { doubtUploads } from '../photos/upload-state';
import { applyRecords } from './apply-records';
import { writeCursor } from './cursor';
import { screenRecords } from './screen-records';

const LAST_CHANGE = sql`(select ${records.changeId} from ${records} where ${records.id} = ${outbox.id})`;

const deleteSent = builtOnce((queries) =>
	queries
		.delete(outbox)
		.where(and(isAmong(outbox.id, IDS), isAmong(LAST_CHANGE, sql.placeholder('changeIds'))))
		.returning({ id: outbox.id })
		.prepare(),
);
const markRejected = builtOnce((queries) =>
	queries
		.update(outbox)
		.set({ rejection: sql`${sql.placeholder('message')}` })
		.where(and(eq(outbox.id, sql.placeholder('id')), eq(outbox.isSent, true))),
);

/**
 * Marks accepted records as synced, unless they were saved again meanwhile. For those it gives the
 * copy that the server now holds, to be settled like any other.
 */
async function acknowledge(
	queries: Queries,
	pushed: readonly PushedRecord[],
	accepted: PushReply['accepted'],
): Promise<PulledRecord[]> {
	const versions = new Map(accepted.map(({ id, version }) => [id, version]));
	const storedAsSent = pushed.filter(({ id, version }) => versions.get(id) === version);
	const synced = await deleteSent(queries).all({
		ids: storedAsSent.map(({ id }) => id),
		changeIds: storedAsSent.map(({ changeId }) => changeId),
	});
	for (const { id } of synced) versions.delete(id);

	return pushed.flatMap((record) => {
		const version = versions.get(record.id);
		if (version === undefined) return [];
		return { ...record, version, changeIds: [record.changeId, ...(record.replaces ?? [])] };
	});
}

export async function commitPushReply(
	context: Context,
	pushed: readonly PushedRecord[],
	reply: PushReply,
): Promise<void> {
	await context.database.write(async (queries) => {
		const overtaken = await acknowledge(queries, pushed, reply.accepted);
		const conflicts = await screenRecords(queries, reply.conflicts);
		const applying = { context, queries, isServerRestored: false };
		await applyRecords(applying, [...overtaken, ...conflicts.valid]);
		await queries.runEach(markRejected(queries), reply.rejected);
		await doubtUploads(queries, reply.missingMedia);
		if (reply.cursor !== undefined) await writeCursor(queries, { cursor: reply.cursor });
	});
	context.changes.emit('sync');
}
