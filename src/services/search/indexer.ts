import { asc, gt, sql } from 'drizzle-orm';
import { noop, takeWhile } from 'es-toolkit';

import type { Queries } from '@/db/database';
import { loadEntries } from '@/db/load-records';
import { shownData } from '@/db/record-types';
import { records, UNSEALED } from '@/db/schema';
import { eraseStale, extendIndex, indexedUpTo } from '@/db/search-index';
import { isAmong } from '@/db/statements';
import type { Cancel } from '@/ports/cancel';

import type { Context } from '../account/context';
import { indexKeysOf } from './index-keys';
import { minuteOf } from './place';

/** Longer than the gap between autosaves, so that nothing is indexed while the writer types. */
const IDLE_MS = 3000;
const AFTER_INPUT_MS = 1000;
const PAUSE_MS = 20;
const SLICE = { records: 100, bytes: 64 * 1024 };

async function addNext(queries: Queries): Promise<boolean> {
	const { id, keyId, sequence, data } = records;
	const next = await queries
		.select({ id, keyId, sequence, bytes: sql<number>`ifnull(octet_length(${data}), 0)` })
		.from(records)
		.where(gt(sequence, await indexedUpTo(queries)))
		.orderBy(asc(sequence))
		.limit(SLICE.records);
	let bytes = 0;
	const slice = takeWhile(next, (row) => {
		const hasRoom = bytes < SLICE.bytes;
		if (row.keyId === UNSEALED) bytes += row.bytes;
		return hasRoom;
	});
	const last = slice.at(-1);
	if (!last) return false;

	const ids = slice.filter((row) => row.keyId === UNSEALED).map((row) => row.id);
	const entries = await loadEntries(queries, { where: isAmong(id, ids) });
	const shown = new Map(entries.map((entry) => [entry.id, shownData(entry)]));
	const rows = slice.flatMap((row) => {
		const entry = shown.get(row.id);
		if (!entry) return [];
		const minute = minuteOf(Date.parse(entry.entryDate));
		return { sequence: row.sequence, minute, keys: indexKeysOf(entry) };
	});
	await extendIndex(queries, rows, last.sequence);
	return true;
}

/** Does a little of what the index is behind by, old words first. False if there was nothing. */
export function indexSlice({ database }: Context): Promise<boolean> {
	return database.write(async (queries) => (await eraseStale(queries)) || addNext(queries));
}

/** Brings the search index up to date whenever writing and syncing have paused. */
export function startIndexer(context: Context): Cancel {
	let cancelTimer: Cancel = noop;

	function workAfter(milliseconds: number): void {
		cancelTimer();
		const own = context.ports.clock.after(milliseconds, () => {
			// Search is complete without the index, so after a failure it can wait for the next change.
			indexSlice(context).then((hasWorked) => {
				if (hasWorked && cancelTimer === own) workAfter(PAUSE_MS);
			}, noop);
		});
		cancelTimer = own;
	}

	workAfter(IDLE_MS);
	const stopWatching = context.changes.subscribe(() => workAfter(IDLE_MS));
	// A slice takes long enough to be felt in a tap or a scroll.
	const stopListening = context.ports.lifecycle.onInput?.(() => workAfter(AFTER_INPUT_MS));
	return () => {
		stopWatching();
		stopListening?.();
		cancelTimer();
		cancelTimer = noop;
	};
}
