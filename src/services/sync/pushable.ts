import { type SQL, sql } from 'drizzle-orm';

import { records, UNSEALED } from '@/db/schema';
import { isAmong } from '@/db/statements';

import type { JournalLock } from '../locks/journal-lock';

/** An entry leaves the device only under its journal's key, and not while that key is in dispute. */
export function isPushable(locks: readonly JournalLock[]): SQL {
	const allowed = locks
		.filter((lock) => !lock.isDisputed)
		.map(({ journal, protection }) => journal.id + (protection.keyId ?? UNSEALED));
	return sql`(${records.journalId} is null or ${isAmong(sql`${records.journalId} || ${records.keyId}`, allowed)})`;
}
