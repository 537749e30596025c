import { LIMITS } from '@clasp/contract';

import { type Commit, type Cursor, decodeCursor, encodeCursor, type Pass } from './cursor';
import type { StoredRecord } from './stored-record';

/** Small, so that a new device has entries to show at once. */
const FIRST_PAGE_RECORDS = 200;

export interface PagePlan {
	readonly cursor: Cursor;
	readonly pass: Pass;
	/** The page comes from the records above this `seq`, up to the pass's mark for their kind. */
	readonly after: number;
	readonly limit: number;
}

export interface Page {
	readonly records: readonly Pick<StoredRecord, 'kind' | 'seq' | 'json' | 'bytes'>[];
	/** Whether the pass has records beyond these. */
	readonly hasMore: boolean;
	/** The plan's `pass.left`, or a count of the pass where that is null. */
	readonly left: number;
}

export interface Progress {
	readonly cursor: string;
	readonly remaining: number;
}

export function planPage(since: string | null | undefined, head: Commit): PagePlan {
	const cursor: Cursor = since ? decodeCursor(since) : { commit: head, seen: null };
	return {
		cursor,
		pass: cursor.pass ?? { top: head.seq, journal: head.seq, entry: head.seq, left: null },
		after: cursor.seen ?? 0,
		limit: since ? LIMITS.pageRecords : FIRST_PAGE_RECORDS,
	};
}

/**
 * `head` must be no older than the page. A record that changes during a pass moves above its top,
 * so it is counted as remaining and comes with the next pass.
 */
export function progressAfter({ cursor, pass }: PagePlan, page: Page, head: Commit): Progress {
	const changesSince = Math.max(0, head.seq - pass.top);
	if (!page.hasMore) {
		return { cursor: encodeCursor({ commit: head, seen: pass.top }), remaining: changesSince };
	}

	const rest = { ...pass, left: Math.max(1, page.left - page.records.length) };
	for (const { kind, seq } of page.records) rest[kind] = seq - 1;
	return {
		cursor: encodeCursor({ commit: head, seen: cursor.seen, pass: rest }),
		remaining: rest.left + changesSince,
	};
}
