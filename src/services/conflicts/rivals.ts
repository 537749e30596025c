import { type LocalEntry, rivalsOf, shownData } from '@/db/record-types';

import { rebase } from '../records/lineage';
import { unsyncedOf } from '../records/revise';

/** The entry once the writer has weighed its first rival. Their choice is saved on top of this. */
export function withoutFirstRival(entry: LocalEntry): LocalEntry {
	const unsynced = unsyncedOf(entry);
	if (unsynced.theirs) return rebase(entry, unsynced.theirs);
	return { ...entry, unsynced: { ...unsynced, displaced: unsynced.displaced.slice(1) } };
}

export function withoutRivals(entry: LocalEntry): LocalEntry {
	return rivalsOf(entry).reduce(withoutFirstRival, entry);
}

/** Deletions on every side leave nothing to choose between. */
export function withoutEmptyConflict(entry: LocalEntry): LocalEntry {
	return shownData(entry) ? entry : withoutRivals(entry);
}
