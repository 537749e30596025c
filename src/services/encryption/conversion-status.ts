import { and, eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { Queries } from '@/db/database';
import { blobs, UNSEALED } from '@/db/schema';

import type { Context } from '../account/context';
import { countByKey, countUnsynced } from '../journals/entry-counts';
import { readJournal } from '../locks/gated-reads';
import { hasCurrentKey, type JournalLock, requireLock } from '../locks/journal-lock';
import { countStalePhotos } from '../photos/stale';
import { missingKeys } from './missing-keys';

/** What still stands between a journal and the protection that was chosen for it. */
export interface ConversionStatus {
	readonly direction: 'encrypting' | 'decrypting';
	readonly total: number;
	/** Entries that this device has yet to rewrite. Damaged ones stay here until they are deleted. */
	readonly unconverted: number;
	/** Photos, the cover included, that have yet to be uploaded under the journal's key. */
	readonly unconvertedPhotos: number;
	/** Entries whose older copy the server may still hold. */
	readonly unsynced: number;
	/** Those of `unsynced` that wait for the writer to resolve a conflict. */
	readonly conflicts: number;
	/** Some entries or photos wait for `enterEarlierPassphrase`. */
	readonly needsEarlierPassphrase: boolean;
	/** Only an earlier passphrase has been entered, so nothing written here can sync yet. */
	readonly needsCurrentPassphrase: boolean;
}

async function isPlaintextGone(
	queries: Queries,
	{ journal, guard, protection }: JournalLock,
): Promise<boolean> {
	if (guard.sealedKeyId !== protection.keyId || guard.hasUnsyncedPhotoKeys) return false;
	const isPlainFile = and(eq(blobs.journalId, journal.id), eq(blobs.keyId, UNSEALED));
	return (await queries.$count(blobs, isPlainFile)) === 0;
}

/** Null once the conversion is complete: for encrypting, only when the server holds no plaintext. */
export function getConversionStatus(
	context: Context,
	journalId: string,
): Promise<ConversionStatus | null> {
	return readJournal(context, journalId, async (queries, { keys, sealingKey }) => {
		const lock = await requireLock(queries, journalId);
		const counts = await countByKey(queries, journalId);
		const strays = counts.filter((row) => row.keyId !== (sealingKey?.keyId ?? UNSEALED));
		const needsEarlierPassphrase = (await missingKeys(queries, lock, keys)).length > 0;
		const isSealedThrough = !sealingKey || (await isPlaintextGone(queries, lock));
		const unconvertedPhotos = await countStalePhotos(queries, lock);
		if (strays.length + unconvertedPhotos === 0 && isSealedThrough && !needsEarlierPassphrase)
			return null;
		return {
			direction: sealingKey ? 'encrypting' : 'decrypting',
			total: sumBy(counts, (row) => row.count),
			unconverted: sumBy(strays, (row) => row.count),
			unconvertedPhotos,
			unsynced: await countUnsynced(queries, journalId),
			conflicts: await countUnsynced(queries, journalId, 'conflict'),
			needsEarlierPassphrase,
			needsCurrentPassphrase: !hasCurrentKey(lock, keys),
		};
	});
}
