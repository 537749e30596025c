import type { PushedRecord, PushReply, RejectionCode } from '@clasp/contract';

import type { Batch, Rejection } from './batch';
import { checkCursor, type Commit, cursorAfterPush, encodeCursor, type Head } from './cursor';
import { REPLY_RECORD_BYTES } from './replies';
import { nextRecord, type NextRecord, type RecordFacts, type StoredFacts } from './stored-record';

/** The account as it stands while this push has its turn. */
export interface PushState {
	readonly head: Head;
	/** The history's token at the commit that the batch's cursor names. */
	readonly knownToken: string | null;
	/** Those of `idsInvolved` that the server holds. */
	readonly stored: readonly StoredFacts[];
	/** For each of `journalsDeleted`. */
	readonly liveEntries: ReadonlyMap<string, number>;
}

export interface PushOrigin {
	readonly sessionId: string;
	readonly now: Date;
	/** Random. It names the commit, if anything is written. */
	readonly token: string;
}

export interface PushDecision {
	readonly writes: readonly NextRecord[];
	/** Whether no write replaces a stored record. */
	readonly isAllNew: boolean;
	/** The newest commit once the writes are stored. */
	readonly commit: Commit;
	readonly conflictIds: readonly string[];
	readonly reply: Omit<PushReply, 'conflicts'>;
}

interface Ledger {
	readonly records: Map<string, RecordFacts & Partial<StoredFacts>>;
	readonly liveEntries: Map<string, number>;
}

const REASONS: Record<RejectionCode, string> = {
	invalid_record: 'This id belongs to another kind of record',
	key_mismatch: 'The entry isn’t under its journal’s current key',
	journal_missing: 'The entry’s journal is unknown or deleted',
	journal_not_empty: 'The journal still has entries',
	conflict_omitted: 'The server has another version, which didn’t fit this reply; pull to get it',
};

function reject(id: string, code: RejectionCode): Rejection {
	return { id, code, message: REASONS[code] };
}

function isBasedOn({ baseVersion, baseChangeId }: PushedRecord, stored: RecordFacts): boolean {
	if (baseChangeId !== undefined && baseChangeId !== stored.changeIds[0]) return false;
	return baseVersion === stored.version;
}

function judge(pushed: PushedRecord, ledger: Ledger): 'accept' | 'conflict' | RejectionCode {
	const stored = ledger.records.get(pushed.id);
	if (stored) {
		if (stored.kind !== pushed.kind) return 'invalid_record';
		const isRepeat =
			stored.version === pushed.version && stored.changeIds[0] === pushed.changeId;
		if (isRepeat || !isBasedOn(pushed, stored)) return 'conflict';
	}
	if (!pushed.data) return ledger.liveEntries.get(pushed.id) ? 'journal_not_empty' : 'accept';
	if (pushed.kind === 'journal') return 'accept';

	const journal = ledger.records.get(pushed.data.journalId);
	if (journal?.kind !== 'journal' || journal.buriedAt) return 'journal_missing';
	return journal.keyId === pushed.data.keyId ? 'accept' : 'key_mismatch';
}

function enter({ records, liveEntries }: Ledger, record: RecordFacts): void {
	const from = records.get(record.id)?.journalId;
	const to = record.journalId;
	if (from) liveEntries.set(from, (liveEntries.get(from) ?? 0) - 1);
	if (to) liveEntries.set(to, (liveEntries.get(to) ?? 0) + 1);
	records.set(record.id, record);
}

/** Decides a whole push and changes nothing. Throws the 410 that its cursor is due. */
export function decidePush(batch: Batch, state: PushState, origin: PushOrigin): PushDecision {
	const { head } = state;
	const { sessionId, now, token } = origin;
	if (batch.cursor) checkCursor(batch.cursor, head, state.knownToken);

	const ledger: Ledger = {
		records: new Map(state.stored.map((record) => [record.id, record])),
		liveEntries: new Map(state.liveEntries),
	};
	const writes: NextRecord[] = [];
	const conflictIds: string[] = [];
	const rejected = [...batch.invalid];
	let conflictBytes = 0;

	for (const pushed of batch.records) {
		const stored = ledger.records.get(pushed.id);
		const verdict = judge(pushed, ledger);
		if (verdict === 'accept') {
			const seq = head.seq + writes.length + 1;
			const record = nextRecord(pushed, stored, { seq, sessionId, now });
			enter(ledger, record.facts);
			writes.push(record);
		} else if (verdict === 'conflict') {
			// A small push can conflict with gigabytes of stored text.
			conflictBytes += stored?.bytes ?? 0;
			const hasRoom = conflictIds.length === 0 || conflictBytes <= REPLY_RECORD_BYTES;
			if (hasRoom) conflictIds.push(pushed.id);
			else rejected.push(reject(pushed.id, 'conflict_omitted'));
		} else {
			rejected.push(reject(pushed.id, verdict));
		}
	}

	const commit = writes.length > 0 ? { seq: head.seq + writes.length, token } : head;
	const accepted = writes.map(({ facts: { id, version } }) => ({ id, version }));
	const cursor = batch.cursor
		? encodeCursor(cursorAfterPush(batch.cursor, head, commit))
		: undefined;
	const isAllNew = ledger.records.size === state.stored.length + writes.length;
	return { writes, isAllNew, commit, conflictIds, reply: { accepted, rejected, cursor } };
}
