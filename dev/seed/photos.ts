import type { Photo } from '@clasp/contract';
import sharp from 'sharp';

import type { MediaApi } from '@/ports/server';

import { idFor } from './ids';
import { drawLandscape, LANDSCAPE } from './landscapes';

const THUMBNAIL_WIDTH = 480;

export async function uploadLandscape(
	media: MediaApi,
	journalId: string,
	name: string,
): Promise<Photo> {
	async function upload(width: number): Promise<{ remoteKey: string; bytes: number }> {
		const remoteKey = idFor(`${name} at ${width}`);
		const jpeg = await sharp(Buffer.from(drawLandscape(name)))
			.resize(width)
			.jpeg({ quality: 90 })
			.toBuffer();
		await media.upload({ remoteKey, journalId, keyId: null }, new Uint8Array(jpeg));
		return { remoteKey, bytes: jpeg.length };
	}

	const [full, thumbnail] = await Promise.all([upload(LANDSCAPE.width), upload(THUMBNAIL_WIDTH)]);
	return {
		id: idFor(name),
		keyId: null,
		thumbnailKey: thumbnail.remoteKey,
		...LANDSCAPE,
		...full,
	};
}
