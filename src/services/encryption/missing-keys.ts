import type { WrappedKey } from '@clasp/contract';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { blobs, blobUses, entryCounts, outbox } from '@/db/schema';

import type { Keyring } from '../crypto/journal-key';
import { currentKeyOf } from '../journals/protection';
import type { JournalLock } from '../locks/journal-lock';
import { IS_SHOWN, IS_UNSENT } from '../photos/held-blobs';

async function isInUse(queries: Queries, journalId: string, keyId: string): Promise<boolean> {
	const sealsEntries = and(eq(entryCounts.journalId, journalId), eq(entryCounts.keyId, keyId));
	if ((await queries.$count(entryCounts, sealsEntries)) > 0) return true;
	const sealsPhotos = and(eq(blobUses.journalId, journalId), eq(blobUses.keyId, keyId));
	if ((await queries.$count(blobUses, sealsPhotos)) > 0) return true;
	if ((await queries.$count(blobs, and(IS_UNSENT, eq(blobs.keyId, keyId), IS_SHOWN))) > 0)
		return true;
	const unsettled = await queries
		.select({ id: outbox.id })
		.from(outbox)
		.where(
			and(ne(outbox.state, 'pending'), sql`instr(${outbox.copies}, ${`"keyId":"${keyId}"`})`),
		)
		.limit(1);
	return unsettled.length > 0;
}

/** Of the journal's key, and the retired ones that still seal something here, those that aren't open. */
export async function missingKeys(
	queries: Queries,
	lock: JournalLock,
	keys: Keyring,
): Promise<WrappedKey[]> {
	const current = currentKeyOf(lock.protection);
	const missing = current && !keys.has(current.keyId) ? [current] : [];
	for (const retired of lock.protection.retiredKeys) {
		if (!keys.has(retired.keyId) && (await isInUse(queries, lock.journal.id, retired.keyId)))
			missing.push(retired);
	}
	return missing;
}
