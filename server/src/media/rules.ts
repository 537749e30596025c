import { ApiError, type BlobFields, LIMITS } from '@clasp/contract';

import { DAY_MS } from '../durations';
import type { RecordFacts } from '../sync/rules/stored-record';

export const UNNAMED_BLOB_MS = LIMITS.unnamedBlobDays * DAY_MS;

/** A list of this many keys fits the room that a reply keeps beside its records. */
export const MOST_MISSING_KEYS = 20_000;

/** How many more live records name a blob after a push than before it. */
export interface Naming {
	readonly key: string;
	readonly journalId: string;
	readonly change: number;
}

/** One for each blob that a written record names, or named until now. */
export function namingsOf(
	stored: readonly RecordFacts[],
	writes: readonly RecordFacts[],
): Naming[] {
	const before = new Map(
		stored.filter((record) => record.mediaKeys).map((record) => [record.id, record]),
	);
	const namings = new Map<string, Naming>();

	function count(record: RecordFacts | undefined, step: number): void {
		if (!record?.mediaKeys) return;
		for (const key of record.mediaKeys) {
			const change = (namings.get(key)?.change ?? 0) + step;
			namings.set(key, { key, journalId: record.journalId ?? record.id, change });
		}
	}

	for (const record of writes) {
		count(before.get(record.id), -1);
		count(record, 1);
	}
	return [...namings.values()];
}

export function checkUpload(
	{ keyId }: BlobFields,
	journal: (Pick<RecordFacts, 'keyId' | 'buriedAt'> & { kind: string }) | undefined,
): void {
	if (journal?.kind !== 'journal' || journal.buriedAt)
		throw new ApiError('journal_missing', 'The photo’s journal is unknown or deleted');
	if (journal.keyId !== keyId)
		throw new ApiError('key_mismatch', 'The photo isn’t under its journal’s current key');
}

export function blobTooLarge(): ApiError {
	return new ApiError('too_large', `A photo can take up to ${LIMITS.blobBytes / 2 ** 20} MiB`);
}

export function noSuchBlob(): ApiError {
	return new ApiError('not_found', 'There is no such photo');
}
