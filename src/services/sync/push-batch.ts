import { LIMITS, type PushedRecord } from '@clasp/contract';
import { and, asc, eq, notInArray, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Database, Queries } from '@/db/database';
import { loadRecordsById } from '@/db/load-records';
import { outbox, records, unreadableRecords } from '@/db/schema';
import { builtOnce, IDS, isAmong } from '@/db/statements';

import { loadLocks } from '../locks/journal-lock';
import { takeBytes } from '../take-bytes';
import { isPushable, pushableKeys } from './pushable';
import { toWire } from './wire';

/** With the one record that passes it, this still stays under the server's limit for a push. */
const BATCH_BYTES = LIMITS.pageBytes / 4;
/** Small, so that a save never waits long for its turn. */
const READ_AHEAD_AT_ONCE = 100;

export interface OutboxPlace {
	readonly stage: number;
	readonly position: number;
}

export const OUTBOX_START: OutboxPlace = { stage: 0, position: 0 };

export interface Batch {
	readonly records: PushedRecord[];
	readonly end: OutboxPlace;
}

interface Pending extends OutboxPlace {
	readonly id: string;
	readonly sequence: number;
}

/** By `sequence`, so that a record which has been written since is never taken from here. */
export type ReadAhead = ReadonlyMap<number, PushedRecord>;

const selectPending = builtOnce((queries) => {
	const { id, stage, position } = outbox;
	const { sequence } = records;
	return queries
		.select({
			id,
			stage,
			position,
			sequence,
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
		.limit(LIMITS.pageRecords)
		.prepare();
});
const markSent = builtOnce((queries) =>
	queries.update(outbox).set({ isSent: true }).where(isAmong(outbox.id, IDS)).prepare(),
);

async function nextPending(queries: Queries, after: OutboxPlace): Promise<Pending[]> {
	const keys = pushableKeys(await loadLocks(queries));
	return takeBytes(await selectPending(queries).all({ keys, ...after }), BATCH_BYTES);
}

async function load(queries: Queries, rows: readonly Pending[]): Promise<[number, PushedRecord][]> {
	const ids = rows.map((row) => row.id);
	const found = await loadRecordsById(queries, ids);
	return rows.flatMap(({ id, sequence }) => {
		const record = found.get(id);
		return record ? [[sequence, toWire(record)]] : [];
	});
}

/** Loads what the next batch is likely to hold, and changes nothing. */
export async function readAhead(database: Database, after: OutboxPlace): Promise<ReadAhead> {
	const rows = await database.read((queries) => nextPending(queries, after));
	const loaded = [];
	for (const some of chunk(rows, READ_AHEAD_AT_ONCE)) {
		loaded.push(...(await database.read((queries) => load(queries, some))));
	}
	return new Map(loaded);
}

/** The next pending records, marked as sent before they are, in case the reply never comes. */
export async function takeBatch(
	queries: Queries,
	after: OutboxPlace,
	ahead?: ReadAhead,
): Promise<Batch | null> {
	const rows = await nextPending(queries, after);
	const end = rows.at(-1);
	if (!end) return null;

	await markSent(queries).run({ ids: rows.map((row) => row.id) });
	const unread = rows.filter(({ sequence }) => !ahead?.has(sequence));
	const fresh = new Map(await load(queries, unread));
	return {
		records: rows.flatMap(({ sequence }) => fresh.get(sequence) ?? ahead?.get(sequence) ?? []),
		end,
	};
}
