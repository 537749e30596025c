import { asc, gt, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import type { Queries } from '@/db/database';
import { loadRecordsById } from '@/db/load-records';
import { shownData } from '@/db/record-types';
import { records, UNSEALED } from '@/db/schema';
import { eraseStale, extendIndex, indexedUpTo, storeKeys } from '@/db/search-index';
import { builtOnce } from '@/db/statements';
import type { Cancel } from '@/ports/cancel';

import type { Context } from '../account/context';
import { takeBytes } from '../take-bytes';
import { indexKeysOf } from './index-keys';
import { minuteOf } from './place';

/** Longer than the gap between autosaves, so that nothing is indexed while the writer types. */
const IDLE_MS = 3000;
const AFTER_INPUT_MS = 1000;
const PAUSE_MS = 10;
/** What the screen's thread works through without a break. */
const PIECE = { records: 100, bytes: 64 * 1024 };
/** Each commit waits for the disk, and leaves FTS5 one more segment to merge. */
const PIECES_A_SLICE = 4;

const selectNext = builtOnce((queries) => {
	const { id, keyId, sequence, data } = records;
	const bytes = sql<number>`(${keyId} = ${UNSEALED}) * ifnull(octet_length(${data}), 0)`;
	return queries
		.select({ id, keyId, sequence, bytes })
		.from(records)
		.where(gt(sequence, sql.placeholder('after')))
		.orderBy(asc(sequence))
		.limit(PIECE.records)
		.prepare();
});

/** Gives the last sequence that it covered. */
async function storePiece(queries: Queries, after: number): Promise<number> {
	const piece = takeBytes(await selectNext(queries).all({ after }), PIECE.bytes);
	const ids = piece.filter(({ keyId }) => keyId === UNSEALED).map(({ id }) => id);
	const stored = await loadRecordsById(queries, ids);
	const rows = piece.flatMap(({ id, sequence }) => {
		const record = stored.get(id);
		const entry = record?.kind === 'entry' && shownData(record);
		if (!entry) return [];
		return {
			sequence,
			minute: minuteOf(Date.parse(entry.entryDate)),
			keys: indexKeysOf(entry),
		};
	});
	await storeKeys(queries, rows);
	return piece.at(-1)?.sequence ?? after;
}

async function addNext({ precedence }: Context, queries: Queries): Promise<boolean> {
	const start = await indexedUpTo(queries);
	let upTo = await storePiece(queries, start);
	if (upTo === start) return false;
	for (let pieces = 1; pieces < PIECES_A_SLICE && !precedence.isClaimed(); pieces += 1)
		upTo = await storePiece(queries, upTo);
	await extendIndex(queries, upTo);
	return true;
}

/** Does a little of what the index is behind by, old words first. False if there was nothing. */
export function indexSlice(context: Context): Promise<boolean> {
	return context.database.write(
		async (queries) => (await eraseStale(queries)) || addNext(context, queries),
	);
}

/** Brings the search index up to date whenever writing and syncing have paused. */
export function startIndexer(context: Context): Cancel {
	let cancelTimer: Cancel = noop;

	function workAfter(milliseconds: number): void {
		cancelTimer();
		const own = context.ports.clock.after(milliseconds, () => {
			if (context.precedence.isClaimed()) return workAfter(AFTER_INPUT_MS);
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
