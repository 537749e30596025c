import type { EntryData, JournalData, RecordKind } from '@clasp/contract';

/** A deleted entry has no data. A deleted journal keeps its own, since entries can bring it back. */
export interface DataOf {
	readonly entry: EntryData | null;
	readonly journal: JournalData;
}

export interface Copy<Kind extends RecordKind> {
	readonly data: DataOf[Kind];
	readonly deletedAt: string | null;
}

/** A record as one save left it. */
export interface Revision<Kind extends RecordKind> extends Copy<Kind> {
	readonly changeId: string;
}

/** A revision with its place in the record's past. */
export interface Versioned<Kind extends RecordKind> extends Revision<Kind> {
	readonly kind: Kind;
	readonly id: string;
	readonly version: number;
	/** Earlier changes that this one includes and that other devices may know, newest first. */
	readonly history: readonly string[];
}

export interface Displaced<Kind extends RecordKind> extends Revision<Kind> {
	/** What the editor had loaded, if no key was open to compare it with this revision. */
	readonly unlessSameAs?: Copy<Kind>;
}

/** What a device keeps about a record until the server has taken it. */
export interface Unsynced<Kind extends RecordKind> {
	readonly baseVersion: number;
	/** The server's copy that this one started from. */
	readonly base: Revision<Kind> | null;
	/** Whether the current revision may have reached the server. */
	readonly isSent: boolean;
	/** Earlier revisions that may have reached the server, newest first. */
	readonly sent: readonly Revision<Kind>[];
	/** The server's copy, while it conflicts with this one. */
	readonly theirs: Versioned<Kind> | null;
	/** No key was open to tell whether `theirs` really conflicts. */
	readonly isUndecided?: boolean;
	/** Conflicting revisions that the server may not hold, such as another tab's. */
	readonly displaced: readonly Displaced<Kind>[];
	/** Why the server last refused the current revision. */
	readonly rejection: string | null;
}

/** The copies as they are stored. A base that has its record's data, as after encrypting, leaves it out. */
export interface StoredCopies extends Omit<Unsynced<RecordKind>, 'base' | 'isSent' | 'rejection'> {
	readonly base: Partial<Revision<RecordKind>> | null;
}

export interface LocalRecord<Kind extends RecordKind> extends Versioned<Kind> {
	readonly unsynced: Unsynced<Kind> | null;
}

export type LocalEntry = LocalRecord<'entry'>;
export type LocalJournal = LocalRecord<'journal'>;
export type AnyRecord = LocalEntry | LocalJournal;

export type SyncState = 'pending' | 'synced' | 'conflict';

/** The revisions that the writer must weigh against this device's, in the order they are shown. */
export function rivalsOf<Kind extends RecordKind>({
	unsynced,
}: LocalRecord<Kind>): readonly Revision<Kind>[] {
	if (!unsynced) return [];
	return unsynced.theirs ? [unsynced.theirs, ...unsynced.displaced] : unsynced.displaced;
}

export function isWaiting({ unsynced }: LocalRecord<RecordKind>): boolean {
	if (unsynced?.theirs && unsynced.isUndecided) return true;
	return unsynced?.displaced.some((copy) => copy.unlessSameAs) ?? false;
}

export function syncStateOf(record: LocalRecord<RecordKind>): SyncState {
	if (!record.unsynced) return 'synced';
	return rivalsOf(record).length > 0 && !isWaiting(record) ? 'conflict' : 'pending';
}

/** What a list shows for an entry. One deleted here but edited elsewhere stays in sight. */
export function shownData(entry: LocalEntry): EntryData | null {
	return entry.data ?? rivalsOf(entry).find((rival) => rival.data)?.data ?? null;
}
