import { sumBy } from 'es-toolkit';

import { UNSEALED } from '@/db/schema';

import type { Context } from '../account/context';
import { countByKey, countUnsynced } from '../journals/entry-counts';
import { readJournal } from '../locks/gated-reads';
import { requireLock } from '../locks/journal-lock';
import { missingKeys } from './missing-keys';

/** What still stands between a journal and the protection that was chosen for it. */
export interface ConversionStatus {
	readonly direction: 'encrypting' | 'decrypting';
	readonly total: number;
	/** Entries that this device has yet to rewrite. Damaged ones stay here until they are deleted. */
	readonly unconverted: number;
	/** Entries whose older copy the server may still hold. */
	readonly unsynced: number;
	/** Those of `unsynced` that wait for the writer to resolve a conflict. */
	readonly conflicts: number;
	/** Some entries wait for `enterEarlierPassphrase`. */
	readonly needsEarlierPassphrase: boolean;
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
		const isSealedThrough = !sealingKey || lock.guard.sealedKeyId === sealingKey.keyId;
		if (strays.length === 0 && isSealedThrough && !needsEarlierPassphrase) return null;
		return {
			direction: sealingKey ? 'encrypting' : 'decrypting',
			total: sumBy(counts, (row) => row.count),
			unconverted: sumBy(strays, (row) => row.count),
			unsynced: await countUnsynced(queries, journalId),
			conflicts: await countUnsynced(queries, journalId, 'conflict'),
			needsEarlierPassphrase,
		};
	});
}
