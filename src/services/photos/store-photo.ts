import { LIMITS, type Photo, photoSchema } from '@clasp/contract';

import { blobsOf } from '@/db/named-blobs';
import { UNSEALED } from '@/db/schema';
import type { Rendering } from '@/ports/images';

import type { Context } from '../account/context';
import { ClaspError, StorageError } from '../errors';
import { requirePass } from '../locks/gated-reads';
import { photoUnder } from './blob-keys';
import { PADDING_BYTES, sealBlob } from './blob-seal';
import { holdBlob } from './held-blobs';

/** Leaves room for sealing, which may come long after the photo was added. */
const MOST_BYTES = LIMITS.blobBytes - PADDING_BYTES;

/** Keeps a photo on this device. It is uploaded once a saved entry or a cover shows it. */
export async function storePhoto(
	context: Context,
	journalId: string,
	{ jpeg, thumbnail, width, height }: Rendering,
): Promise<Photo> {
	if (Math.max(jpeg.length, thumbnail.length) > MOST_BYTES)
		throw new ClaspError('This photo is too large to add.');
	const { keys, sealingKey } = await requirePass(context, journalId);
	const facts = { id: context.ports.random.uuid(), width, height, bytes: jpeg.length };
	const photo = photoSchema.parse(photoUnder(sealingKey?.keyId ?? UNSEALED, facts));
	for (const blob of blobsOf(journalId, [photo])) {
		const bytes = await sealBlob(blob, blob.size === 'full' ? jpeg : thumbnail, keys);
		await holdBlob(context, { ...blob, state: 'pending' }, bytes).catch((cause: unknown) => {
			throw new StorageError(cause);
		});
	}
	return photo;
}
