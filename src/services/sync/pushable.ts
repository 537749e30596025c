import { type Placeholder, type SQL, sql } from 'drizzle-orm';

import { records, UNSEALED } from '@/db/schema';
import { isAmong } from '@/db/statements';

import type { JournalLock } from '../locks/journal-lock';

/** An entry leaves the device only under its journal's key, and not while that key is in dispute. */
export function pushableKeys(locks: readonly JournalLock[]): string[] {
	return locks
		.filter((lock) => !lock.isDisputed)
		.map(({ journal, protection }) => journal.id + (protection.keyId ?? UNSEALED));
}

export function isPushable(keys: readonly string[] | Placeholder): SQL {
	return sql`(${records.journalId} is null or ${isAmong(sql`${records.journalId} || ${records.keyId}`, keys)})`;
}
