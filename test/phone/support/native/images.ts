import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { cachePath } from './file-system';

function writeToCache(folder: string, content: Uint8Array) {
	mkdirSync(join(cachePath, folder), { recursive: true });
	const path = join(cachePath, folder, `${randomUUID()}.jpg`);
	writeFileSync(path, content);
	return pathToFileURL(path).href;
}

/** A copy in the cache, as the picker leaves one. */
export const pickedAsset = (content: Uint8Array) => ({ uri: writeToCache('ImagePicker', content) });

export const cachedPictures = () =>
	readdirSync(cachePath, { recursive: true, encoding: 'utf8' }).filter((path) =>
		path.endsWith('.jpg'),
	);

export const ExponentImagePicker = {
	requestCameraPermissionsAsync: jest.fn(),
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	getPendingResultAsync: jest.fn(async () => null),
};

/** The bitmaps not yet released, and the most that there have been. */
export const bitmaps = { held: 0, most: 0 };

/** Has sizes and no pixels. Every file is 3000 × 4000 once it is upright. */
export const ExpoImageManipulator = {
	manipulate() {
		let size = { width: 3000, height: 4000 };
		const context = {
			resize(next: typeof size) {
				size = next;
				return context;
			},
			release() {},
			async renderAsync() {
				bitmaps.most = Math.max(bitmaps.most, (bitmaps.held += 1));
				return {
					...size,
					release: () => (bitmaps.held -= 1),
					saveAsync: async () => ({
						uri: writeToCache('ImageManipulator', Buffer.from('ffd8ffd9', 'hex')),
					}),
				};
			},
		};
		return context;
	},
};
