import { LIMITS, type PushedRecord } from '@clasp/contract';
import { and, asc, eq, sql } from 'drizzle-orm';
import { takeWhile } from 'es-toolkit';

import type { Queries } from '@/db/database';
import { loadRecords } from '@/db/load-records';
import { outbox, records } from '@/db/schema';
import { isAmong } from '@/db/statements';

import { loadLocks } from '../locks/journal-lock';
import { isPushable } from './pushable';
import { toWire } from './wire';

/** With the one record that passes it, this still stays under the server's limit for a push. */
const BATCH_BYTES = LIMITS.pageBytes / 4;
const IN_ORDER = [asc(outbox.stage), asc(outbox.position)];

export interface OutboxPlace {
	readonly stage: number;
	readonly position: number;
}

export const OUTBOX_START: OutboxPlace = { stage: 0, position: 0 };

export interface Batch {
	readonly records: PushedRecord[];
	readonly end: OutboxPlace;
}

/** The next pending records, marked as sent before they are, in case the reply never comes. */
export async function takeBatch(queries: Queries, after: OutboxPlace): Promise<Batch | null> {
	const { id, stage, position } = outbox;
	const candidates = await queries
		.select({ id, stage, position, bytes: sql<number>`octet_length(${records.data})` })
		.from(outbox)
		.innerJoin(records, eq(records.id, id))
		.where(
			and(
				eq(outbox.state, 'pending'),
				isPushable(await loadLocks(queries)),
				sql`(${stage}, ${position}) > (${after.stage}, ${after.position})`,
			),
		)
		.orderBy(...IN_ORDER)
		.limit(LIMITS.pageRecords);

	let room = BATCH_BYTES;
	const taken = takeWhile(candidates, ({ bytes }) => {
		const hasRoom = room > 0;
		room -= bytes;
		return hasRoom;
	});
	const end = taken.at(-1);
	if (!end) return null;

	const ids = taken.map((row) => row.id);
	await queries.update(outbox).set({ isSent: true }).where(isAmong(id, ids));
	const batch = await loadRecords(queries, {
		where: isAmong(records.id, ids),
		orderBy: IN_ORDER,
	});
	return { records: batch.map(toWire), end };
}
