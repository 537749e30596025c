import { and, eq, notInArray } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit';

import { loadRecords } from '@/db/load-records';
import type { BlobName } from '@/db/named-blobs';
import type { AnyRecord } from '@/db/record-types';
import { blobs, blobUses, records } from '@/db/schema';
import { isAmong } from '@/db/statements';
import { storeRecords } from '@/db/store-records';

import type { Context } from '../account/context';
import type { Keyring } from '../crypto/journal-key';
import { UNSEALED_SUSPECTS } from '../encryption/unsealed-arrivals';
import { editJournal } from '../journals/edit-journal';
import { reloadLock } from '../locks/check-secret';
import { type JournalLock, writeGuard } from '../locks/journal-lock';
import { recast } from '../records/revise';
import { blobUnder, currentKeyId, keysOf, photoUnder } from './blob-keys';
import { sealBlob } from './blob-seal';
import { coverFields } from './cover-photo';
import { findPicture } from './find-picture';
import { findHeld, holdBlob } from './held-blobs';
import { type Replace, replacePhotos } from './replace-photos';
import { isStale } from './stale';
import type { UploadQueue } from './upload-queue';
import { doubtUploads } from './upload-state';

/** The entries, and perhaps the journal itself, that name a blob under another key than its own. */
export async function recordsToConvert(
	{ database }: Context,
	lock: JournalLock,
): Promise<string[]> {
	const rows = await database.read((queries) =>
		queries
			.selectDistinct({ id: blobUses.recordId })
			.from(blobUses)
			.where(
				and(isStale(blobUses, [lock]), notInArray(blobUses.recordId, UNSEALED_SUSPECTS)),
			),
	);
	return rows.map(({ id }) => id);
}

/** Gets a picture to the server under the current key. Gives the key that records should name it by. */
async function moveBlob(
	context: Context,
	lock: JournalLock,
	blob: BlobName,
	queue: UploadQueue,
): Promise<string> {
	const { keys } = context.gate.admit(lock);
	const next = blobUnder(currentKeyId(lock), blob);
	const finding = await findPicture(context, { lock, keys }, blob);
	if (finding.is === 'earlier-passphrase') return finding.keyId;
	// The server has no copy to lose, and whichever device has one will send it under the new key.
	if (finding.is === 'not-uploaded') return next.keyId;
	if (finding.is !== 'found') return blob.keyId;

	await holdBlob(
		context,
		{ ...next, state: 'doubted' },
		await sealBlob(next, finding.jpeg, keys),
	);
	await context.database.write((queries) => doubtUploads(queries, [next.key]));
	await queue.drain();
	const [held] = await findHeld(context, eq(blobs.key, next.key));
	return held?.state === 'uploaded' ? next.keyId : blob.keyId;
}

async function renamed(
	context: Context,
	record: AnyRecord,
	keys: Keyring,
	replace: Replace,
): Promise<AnyRecord> {
	if (record.deletedAt !== null) return record;
	if (record.kind === 'journal') {
		const { coverPhoto } = record.data;
		return editJournal(context, record, coverFields(coverPhoto && replace(coverPhoto)));
	}
	const data = await replacePhotos(record, keys, replace);
	if (data === record.data) return record;
	return recast(record, data, context.ports.random.uuid());
}

function renameBlobs(
	context: Context,
	checked: JournalLock,
	ids: readonly string[],
	replace: Replace,
): Promise<boolean> {
	return context.database.write(async (queries) => {
		const { keys, journalId } = context.gate.admit(await reloadLock(queries, checked));
		const found = await loadRecords(queries, { where: isAmong(records.id, ids) });
		const results = await Promise.all(
			found.map((record) => renamed(context, record, keys, replace)),
		);
		const changed = results.filter((record, index) => record !== found[index]);
		if (changed.length === 0) return false;
		await storeRecords(queries, changed);
		await writeGuard(queries, journalId, { hasUnsyncedPhotoKeys: true });
		return true;
	});
}

/**
 * Brings these records' photos under their journal's key, and resolves to whether any record changed.
 * The server drops plaintext that nothing names, so a record lets go of it only after the upload.
 */
export async function convertPhotos(
	context: Context,
	lock: JournalLock,
	ids: readonly string[],
	queue: UploadQueue,
): Promise<boolean> {
	const keyId = currentKeyId(lock);
	const uses = await context.database.read((queries) =>
		queries
			.select()
			.from(blobUses)
			.where(and(isAmong(blobUses.recordId, ids), isStale(blobUses, [lock]))),
	);
	const stale = uniqBy(uses, ({ key }) => key);
	const missing = await context.api.media.missing(
		keysOf(stale.map((blob) => blobUnder(keyId, blob))),
	);

	const targets = new Map<string, string>();
	for (const [photoId, sizes] of Object.entries(groupBy(stale, (blob) => blob.photoId))) {
		const outcomes: string[] = [];
		for (const blob of sizes)
			if (missing.includes(blobUnder(keyId, blob).key))
				outcomes.push(await moveBlob(context, lock, blob, queue));
		const target = outcomes.find((outcome) => outcome !== keyId) ?? keyId;
		if (sizes.every((blob) => !outcomes.includes(blob.keyId))) targets.set(photoId, target);
	}
	const hasChanged = await renameBlobs(context, lock, ids, (photo) => {
		const target = targets.get(photo.id);
		return target === undefined ? photo : photoUnder(target, photo);
	});
	if (hasChanged) context.changes.emit('edit');
	return hasChanged;
}
