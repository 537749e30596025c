import {
	LIMITS,
	type Protection,
	protectionSchema,
	type PushedRecord,
	type RecordKind,
} from '@clasp/contract';
import { uniq } from 'es-toolkit';

import { DAY_MS } from '../../durations';

export const TOMBSTONE_MS = LIMITS.tombstoneDays * DAY_MS;

type Writer = readonly [sessionId: string, lastChangeId: string];

/** What deciding a push needs to know of a record, without its text. */
export interface RecordFacts {
	readonly id: string;
	readonly kind: RecordKind;
	readonly seq: number;
	readonly version: number;
	readonly changeIds: readonly string[];
	/** The last sessions that wrote it, newest first. */
	readonly writers: readonly Writer[];
	/** Set for live entries only. */
	readonly journalId: string | null;
	readonly keyId: string | null;
	/** A journal's, kept for its tombstone. */
	readonly protection: Protection | null;
	/** The blobs that it names, if any. */
	readonly mediaKeys?: readonly string[] | null;
	/** When its tombstone arrived, by the server's clock. */
	readonly buriedAt: Date | null;
}

export interface StoredFacts extends RecordFacts {
	readonly bytes: number;
}

export interface StoredRecord extends StoredFacts {
	/** The record exactly as it is pulled. JSON text holds NUL and lone surrogates as escapes. */
	readonly json: string;
}

export type RecordText = Pick<StoredRecord, 'json' | 'bytes'>;

export interface NextRecord {
	readonly facts: RecordFacts;
	/** What its JSON is to say. */
	readonly pulled: object;
}

export interface Stamp {
	readonly seq: number;
	readonly sessionId: string;
	readonly now: Date;
}

function nextHistory(
	{ changeId, replaces = [] }: PushedRecord,
	stored: RecordFacts | undefined,
	sessionId: string,
): Pick<RecordFacts, 'changeIds' | 'writers'> & { olderChangeIds?: string[] } {
	const changeIds = uniq([changeId, ...replaces, ...(stored?.changeIds ?? [])]).slice(
		0,
		LIMITS.changeIds,
	);
	const others = (stored?.writers ?? [])
		.filter(([session]) => session !== sessionId)
		.slice(0, LIMITS.changeIds);
	const older = others.map(([, change]) => change).filter((id) => !changeIds.includes(id));
	return {
		changeIds,
		writers: [[sessionId, changeId], ...others],
		olderChangeIds: older.length > 0 ? uniq(older) : undefined,
	};
}

/** What the server holds once it has accepted `pushed` over `stored`. */
export function nextRecord(
	pushed: PushedRecord,
	stored: RecordFacts | undefined,
	{ seq, sessionId, now }: Stamp,
): NextRecord {
	const { kind, id, deletedAt, data } = pushed;
	const version = Math.max(pushed.version, (stored?.version ?? 0) + 1);
	const { changeIds, olderChangeIds, writers } = nextHistory(pushed, stored, sessionId);
	const protection =
		kind === 'journal' && data ? protectionSchema.parse(data) : (stored?.protection ?? null);
	return {
		facts: {
			id,
			kind,
			seq,
			version,
			changeIds,
			writers,
			journalId: kind === 'entry' && data ? data.journalId : null,
			keyId: data?.keyId ?? null,
			protection,
			mediaKeys: data?.mediaKeys.length ? data.mediaKeys : undefined,
			buriedAt: data ? null : now,
		},
		pulled: {
			kind,
			id,
			version,
			changeIds,
			olderChangeIds,
			deletedAt,
			data: data ?? protection,
		},
	};
}

export function textOf({ pulled }: NextRecord): RecordText {
	const json = JSON.stringify(pulled);
	return { json, bytes: Buffer.byteLength(json) };
}
