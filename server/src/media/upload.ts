import { ApiError, type BlobFields, blobFieldsSchema } from '@clasp/contract';
import type { MultipartFile } from '@fastify/multipart';
import { and, eq } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import type { Context } from '../context';
import type { Database, Transaction } from '../db/database';
import { blobs, records } from '../db/schema';
import type { Staged } from './blob-store';
import { takeBlobTurn } from './blob-turn';
import { blobTooLarge, checkUpload } from './rules';

export function badForm(): ApiError {
	return new ApiError(
		'invalid_request',
		'Send a whole form: remoteKey, journalId and any keyId as lowercase UUIDs, and then file',
	);
}

function fieldsBefore(part: MultipartFile): BlobFields {
	const texts = mapValues(part.fields, (field) =>
		field && 'value' in field ? field.value || null : '',
	);
	const { data } = blobFieldsSchema.safeParse(texts);
	if (!data || part.fieldname !== 'file') throw badForm();
	return data;
}

async function checkJournal(
	db: Database | Transaction,
	userId: string,
	fields: BlobFields,
): Promise<void> {
	const [journal] = await db
		.select({ kind: records.kind, keyId: records.keyId, buriedAt: records.buriedAt })
		.from(records)
		.where(and(eq(records.userId, userId), eq(records.id, fields.journalId)));
	checkUpload(fields, journal);
}

function keep(
	{ db, media, now }: Context,
	userId: string,
	fields: BlobFields,
	staged: Staged,
): Promise<void> {
	const { remoteKey: key, journalId, keyId } = fields;
	return takeBlobTurn(db, userId, async (tx) => {
		// The journal may have been encrypted while the bytes were on their way.
		await checkJournal(tx, userId, fields);
		const isRepeat = await media.has(userId, key);
		const arrival = { isStored: true, touchedAt: now() };
		const facts = { ...arrival, journalId, isSealed: keyId !== null };
		await tx
			.insert(blobs)
			.values({ userId, key, ...facts })
			.onConflictDoUpdate({
				target: [blobs.userId, blobs.key],
				set: isRepeat ? arrival : facts,
			});
		if (!isRepeat) await staged.keepAs(userId, key);
	});
}

/** Gives the blob's key once it is durable. The first bytes to arrive under a key stay. */
export async function receiveBlob(
	context: Context,
	userId: string,
	part: MultipartFile,
): Promise<string> {
	part.file.once('limit', () => part.file.destroy(blobTooLarge()));
	const fields = fieldsBefore(part);
	await checkJournal(context.db, userId, fields);
	if (part.file.destroyed) throw badForm();
	const staged = await context.media.stage(part.file).catch((error: Error) => {
		throw error instanceof ApiError || 'syscall' in error ? error : badForm();
	});
	try {
		if (part.file.bytesRead === 0) throw badForm();
		await keep(context, userId, fields, staged);
		return fields.remoteKey;
	} finally {
		await staged.discard();
	}
}
