import { type BlobFields, LIMITS } from '@clasp/contract';
import { ago } from '@clasp/server/durations';
import { blobTooLarge, checkUpload, type Naming, UNNAMED_BLOB_MS } from '@clasp/server/media/rules';

import type { History } from './memory-server-sync';

export interface MemoryBlob {
	journalId: string;
	uses: number;
	touchedAt: Date;
	isSealed?: boolean;
	bytes?: Uint8Array;
}

export function collectBlobs({ blobs, records }: History, now: Date) {
	for (const [key, { uses, touchedAt, isSealed, journalId }] of blobs) {
		const isLeftoverPlaintext = !isSealed && records.get(journalId)?.keyId;
		if (uses === 0 && (isLeftoverPlaintext || touchedAt <= ago(UNNAMED_BLOB_MS, now)))
			blobs.delete(key);
	}
}

export function nameBlobs(history: History, namings: Naming[], now: Date) {
	for (const { key, journalId, change } of namings) {
		const blob = history.blobs.get(key) ?? { journalId, uses: 0 };
		history.blobs.set(key, { ...blob, uses: blob.uses + change, touchedAt: now });
	}
	collectBlobs(history, now);
}

export function missingFrom({ blobs }: History) {
	const keys = [...blobs].filter(([, blob]) => blob.uses > 0 && !blob.bytes).map(([key]) => key);
	return keys.length > 0 ? keys : undefined;
}

export function unsealedIn({ blobs }: History, journalId: string, keys: readonly string[]) {
	return [...blobs]
		.filter(([, blob]) => blob.journalId === journalId && blob.bytes && !blob.isSealed)
		.filter(([key, { uses }]) => uses === 0 || keys.includes(key))
		.map(([key]) => key);
}

export function uploadTo(history: History, fields: BlobFields, bytes: Uint8Array, now: Date) {
	const { remoteKey, journalId, keyId } = fields;
	checkUpload(fields, history.records.get(journalId));
	if (bytes.length > LIMITS.blobBytes) throw blobTooLarge();
	const fresh = { journalId, uses: 0, isSealed: keyId !== null, bytes: bytes.slice() };
	history.blobs.set(remoteKey, { ...fresh, ...history.blobs.get(remoteKey), touchedAt: now });
}
