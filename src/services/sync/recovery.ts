import { ApiError, type PulledRecord, type RecordKind } from '@clasp/contract';
import { and, asc, gt, notInArray, sql } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { loadRecords } from '@/db/load-records';
import { type AnyRecord, type LocalRecord, rivalsOf } from '@/db/record-types';
import { records, seenInRecovery, unreadableRecords } from '@/db/schema';
import { storeRecords } from '@/db/store-records';

import { type Context, timestamp } from '../account/context';
import { revisionOf, unsyncedOf } from '../records/revise';
import { type Applying, applyRecords } from './apply-records';
import { readCursor, type Recovery, writeCursor } from './cursor';

const RECORDS_AT_ONCE = 500;

/** Throws any error that isn't a 410 for the cursor. */
export function recoveryCalledFor(error: unknown): Recovery {
	const code = error instanceof ApiError ? error.code : null;
	if (code === 'cursor_expired' || code === 'cursor_unknown') return code;
	throw error;
}

/** Starts the pull over. Once a restore is suspected, that holds until a recovery ends. */
export async function beginRecovery(queries: Queries, calledFor: Recovery): Promise<void> {
	const { recovery } = await readCursor(queries);
	await queries.delete(seenInRecovery);
	await queries.delete(unreadableRecords);
	await writeCursor(queries, {
		cursor: null,
		recovery: recovery === 'cursor_unknown' ? recovery : calledFor,
	});
}

export function markSeen(queries: Queries, ids: readonly string[]): Promise<void> {
	return queries.runEach(
		queries
			.insert(seenInRecovery)
			.values({ id: sql.placeholder('id') })
			.onConflictDoNothing(),
		ids.map((id) => ({ id })),
	);
}

/** A restored server lost the record: it goes up again as it is, under its own change id. */
function toUploadAgain<Record extends LocalRecord<RecordKind>>(record: Record): Record {
	const displaced = rivalsOf(record).map(revisionOf);
	const unsynced = { ...unsyncedOf(record), baseVersion: 0, base: null, theirs: null, displaced };
	return { ...record, version: Math.max(record.version, 1), unsynced };
}

/** If the server once had the record, it was deleted, and its tombstone has been purged since. */
function purgedTombstones(context: Context, record: AnyRecord): PulledRecord[] {
	const { baseVersion, theirs } = unsyncedOf<RecordKind>(record);
	if ((theirs?.version ?? baseVersion) === 0) return [];
	const { kind, id } = record;
	const changeIds = [context.ports.random.uuid()];
	return [{ kind, id, version: 0, changeIds, deletedAt: timestamp(context), data: null }];
}

function settleAbsent(applying: Applying, absent: readonly AnyRecord[]): Promise<void> {
	if (applying.isServerRestored) return storeRecords(applying.queries, absent.map(toUploadAgain));
	return applyRecords(
		applying,
		absent.flatMap((record) => purgedTombstones(applying.context, record)),
	);
}

/** Deals with every record that the full pull didn't bring. */
export async function finishRecovery(applying: Applying): Promise<void> {
	const { queries } = applying;
	const isAbsent = notInArray(records.id, queries.select().from(seenInRecovery));
	let lastId: string | undefined = '';
	while (lastId !== undefined) {
		const absent = await loadRecords(queries, {
			where: and(gt(records.id, lastId), isAbsent),
			orderBy: [asc(records.id)],
			limit: RECORDS_AT_ONCE,
		});
		await settleAbsent(applying, absent);
		lastId = absent.at(-1)?.id;
	}
	await queries.delete(seenInRecovery);
	await writeCursor(queries, { recovery: null });
}
