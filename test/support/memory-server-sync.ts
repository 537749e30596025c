import type { PushRequest } from '@clasp/contract';
import { namingsOf } from '@clasp/server/media/rules';
import { journalsDeleted, readBatch } from '@clasp/server/sync/rules/batch';
import { checkCursor, type Cursor, type Head } from '@clasp/server/sync/rules/cursor';
import { decidePush, type PushOrigin } from '@clasp/server/sync/rules/decide-push';
import { planPage, progressAfter } from '@clasp/server/sync/rules/paging';
import { REPLY_RECORD_BYTES, replyBody } from '@clasp/server/sync/rules/replies';
import { type StoredRecord, textOf } from '@clasp/server/sync/rules/stored-record';
import { orderBy } from 'es-toolkit';

import { type MemoryBlob, missingFrom, nameBlobs } from './memory-server-media';

/** One account's rows. The real server's rules make every decision about them. */
export interface History {
	head: Head;
	readonly tokens: Map<number, string>;
	readonly records: Map<string, StoredRecord>;
	readonly blobs: Map<string, MemoryBlob>;
}

export function emptyHistory(token: string): History {
	return {
		head: { seq: 0, token, purgedSeq: 0 },
		tokens: new Map([[0, token]]),
		records: new Map(),
		blobs: new Map(),
	};
}

function tokenAt(history: History, cursor: Cursor | null) {
	return (cursor && history.tokens.get(cursor.commit.seq)) ?? null;
}

export function pullFrom(history: History, since: string | null, pageRecords: number): string {
	const plan = planPage(since, history.head);
	checkCursor(plan.cursor, history.head, tokenAt(history, plan.cursor));

	const due = [...history.records.values()].filter(
		({ kind, seq }) => seq > plan.after && seq <= plan.pass[kind],
	);
	let bytes = 0;
	const records = orderBy(due, ['kind', 'seq'], ['desc', 'desc'])
		.slice(0, Math.min(plan.limit, pageRecords))
		.filter((record, index) => (bytes += record.bytes) <= REPLY_RECORD_BYTES || index === 0);
	const page = {
		records,
		hasMore: due.length > records.length,
		left: plan.pass.left ?? due.length,
	};
	return replyBody('records', records, {
		...progressAfter(plan, page, history.head),
		missingMedia: missingFrom(history),
	}).toString();
}

export function pushTo(history: History, request: PushRequest, origin: PushOrigin): string {
	const batch = readBatch(request);
	const stored = [...history.records.values()];
	const countLive = (id: string) => stored.filter(({ journalId }) => journalId === id).length;
	const state = {
		head: history.head,
		knownToken: tokenAt(history, batch.cursor),
		stored,
		liveEntries: new Map(journalsDeleted(batch).map((id) => [id, countLive(id)])),
	};
	const { writes, commit, conflictIds, reply } = decidePush(batch, state, origin);

	for (const record of writes)
		history.records.set(record.facts.id, { ...record.facts, ...textOf(record) });
	history.tokens.set(commit.seq, commit.token);
	history.head = { ...history.head, ...commit };
	const namings = namingsOf(
		stored,
		writes.map(({ facts }) => facts),
	);
	nameBlobs(history, namings, origin.now);
	const missingMedia = namings.length > 0 ? missingFrom(history) : undefined;
	const conflicts = conflictIds.flatMap((id) => history.records.get(id) ?? []);
	return replyBody('conflicts', conflicts, { ...reply, missingMedia }).toString();
}

export function purge(history: History, cutoff: Date) {
	for (const { id, seq, buriedAt } of history.records.values()) {
		if (!buriedAt || buriedAt > cutoff) continue;
		history.records.delete(id);
		history.head = { ...history.head, purgedSeq: Math.max(history.head.purgedSeq, seq) };
	}
}
