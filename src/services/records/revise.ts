import { type EntryData, LIMITS, type RecordKind } from '@clasp/contract';
import { isEqual, pick } from 'es-toolkit';

import type { LocalEntry, LocalRecord, Revision, Unsynced, Versioned } from '@/db/record-types';

export type UnsyncedRecord<Kind extends RecordKind> = LocalRecord<Kind> & {
	readonly unsynced: Unsynced<Kind>;
};

/** Room for all that a server lists, `olderChangeIds` included. */
const HISTORY_LENGTH = 2 * LIMITS.changeIds;

const NEVER_SYNCED = {
	baseVersion: 0,
	base: null,
	isSent: false,
	sent: [],
	theirs: null,
	displaced: [],
	rejection: null,
} as const;

export function revisionOf<Kind extends RecordKind>(record: Revision<Kind>): Revision<Kind> {
	return pick(record, ['changeId', 'data', 'deletedAt']);
}

/** A record's bookkeeping. A synced record is its own base, and has of course been sent. */
export function unsyncedOf<Kind extends RecordKind>(record: LocalRecord<Kind>): Unsynced<Kind> {
	return (
		record.unsynced ?? {
			...NEVER_SYNCED,
			baseVersion: record.version,
			base: revisionOf(record),
			isSent: true,
		}
	);
}

export function newRecord<Kind extends RecordKind>(
	first: Omit<Versioned<Kind>, 'version' | 'history'>,
): UnsyncedRecord<Kind> {
	return { ...first, version: 1, history: [], unsynced: NEVER_SYNCED };
}

/** A record after a local save. The revision before is remembered only if others may have it. */
export function revise<Kind extends RecordKind>(
	record: LocalRecord<Kind>,
	next: Revision<Kind>,
): UnsyncedRecord<Kind> {
	const unsynced = unsyncedOf(record);
	const history = record.unsynced ? record.history : record.history.slice(0, HISTORY_LENGTH);
	return {
		...record,
		...next,
		version: record.version + 1,
		history: unsynced.isSent ? [record.changeId, ...history] : history,
		unsynced: {
			...unsynced,
			isSent: false,
			sent: record.unsynced?.isSent ? [revisionOf(record), ...unsynced.sent] : unsynced.sent,
			rejection: null,
		},
	};
}

/**
 * An entry with the same writing under another key, or with other blobs. Copies that matched it go
 * along, so that it takes no key to see that nothing has been written since them.
 */
export function recast(entry: LocalEntry, data: EntryData | null, changeId: string): LocalEntry {
	const { unsynced, ...revised } = revise(entry, { changeId, data, deletedAt: null });
	const along = (copy: Revision<'entry'>): Revision<'entry'> =>
		isEqual(copy.data, entry.data) ? { ...copy, data } : copy;
	const base = unsynced.base && along(unsynced.base);
	return { ...revised, unsynced: { ...unsynced, base, sent: unsynced.sent.map(along) } };
}
