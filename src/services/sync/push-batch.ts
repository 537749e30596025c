import { LIMITS, type PushedRecord } from '@clasp/contract';
import { and, asc, eq, notInArray, sql } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { lastWrite } from '@/db/last-write';
import { loadRecordsById } from '@/db/load-records';
import { outbox, records, unreadableRecords } from '@/db/schema';
import { builtOnce, IDS, isAmong } from '@/db/statements';

import { loadLocks } from '../locks/journal-lock';
import { takeBytes } from '../take-bytes';
import { isPushable, pushableKeys } from './pushable';
import { toWire } from './wire';

/** Encoding and sending so much is one short task. The record that passes it still fits a push. */
const BATCH_BYTES = LIMITS.pageBytes / 8;
/** Nothing travels while the first batch is read. Of later ones, three are in memory at once. */
const BATCH_RECORDS = { first: 200, later: 750 };

export interface OutboxPlace {
	readonly stage: number;
	readonly position: number;
}

export const OUTBOX_START: OutboxPlace = { stage: 0, position: 0 };

export interface Batch {
	readonly records: PushedRecord[];
	readonly end: OutboxPlace;
	/** The newest write to any record when it was taken. */
	readonly sequence: number;
}

const selectPending = builtOnce((queries) => {
	const { id, stage, position } = outbox;

	return queries
		.select({
			id,
			stage,
			position,
			bytes: sql<number>`octet_length(${records.data})`,
		})
		.from(outbox)
		.innerJoin(records, eq(records.id, id))
		.where(
			and(
				eq(outbox.state, 'pending'),
				// It would only conflict with the server's copy, which can't be read.
				notInArray(
					id,
					queries.select({ id: unreadableRecords.id }).from(unreadableRecords),
				),
				isPushable(sql.placeholder('keys')),
				sql`(${stage}, ${position}) > (${sql.placeholder('stage')}, ${sql.placeholder('position')})`,
			),
		)
		.orderBy(asc(stage), asc(position))
		.limit(sql.placeholder('limit'))
		.prepare();
});
const markSent = builtOnce((queries) =>
	queries.update(outbox).set({ isSent: true }).where(isAmong(outbox.id, IDS)).prepare(),
);

/** The next pending records, marked as sent before they are, in case the reply never comes. */
export async function takeBatch(queries: Queries, after: OutboxPlace): Promise<Batch | null> {
	const keys = pushableKeys(await loadLocks(queries));
	const limit = after === OUTBOX_START ? BATCH_RECORDS.first : BATCH_RECORDS.later;
	const rows = takeBytes(
		await selectPending(queries).all({ ...after, keys, limit }),
		BATCH_BYTES,
	);
	const end = rows.at(-1);
	if (!end) return null;

	const ids = rows.map((row) => row.id);
	await markSent(queries).run({ ids });
	const found = await loadRecordsById(queries, ids);
	const taken = ids.flatMap((id) => found.get(id) ?? []).map(toWire);
	return { records: taken, end, sequence: await lastWrite(queries) };
}

/** False after any save, which may have changed one of its entries or turned encryption on. */
export async function isUpToDate(queries: Queries, batch: Batch): Promise<boolean> {
	return batch.sequence === (await lastWrite(queries));
}
