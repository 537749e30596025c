import { fileURLToPath } from 'node:url';

import sharp, { type Sharp } from 'sharp';

import { writeToCache } from './file-system';

/** The bitmaps not yet released, the most that there have been, and the width after each resize. */
export const bitmaps = { held: 0, most: 0, widths: [] as number[] };

/** What each system's JPEG encoder is taken to put behind transparency. */
export const background = process.env.EXPO_OS === 'android' ? 'black' : 'white';

export const draw = (picture: Sharp) => picture.raw().toBuffer({ resolveWithObject: true });
export const open = ({ data, info: { width, height, channels } }) =>
	sharp(data, { raw: { width, height, channels } });

export function imageRef(pixels) {
	bitmaps.most = Math.max(bitmaps.most, (bitmaps.held += 1));
	return {
		pixels,
		width: pixels.info.width,
		height: pixels.info.height,
		release: () => (bitmaps.held -= 1),
		async saveAsync({ format, compress }) {
			const file = open(pixels)
				.flatten(format === 'jpeg' && { background })
				.toFormat(format, format === 'jpeg' ? { quality: Math.round(compress * 100) } : {});
			return { uri: writeToCache('ImageManipulator', await file.toBuffer()) };
		},
	};
}

export const ExpoImageManipulator = {
	manipulate(source) {
		const sizes = [];
		const context = {
			resize(size) {
				sizes.push(size);
				bitmaps.widths.push(size.width);
				return context;
			},
			release() {},
			async renderAsync() {
				let pixels =
					source.pixels ??
					(await draw(sharp(fileURLToPath(source), { autoOrient: true })));
				for (const size of sizes)
					pixels = await draw(open(pixels).resize({ ...size, fit: 'fill' }));
				return imageRef(pixels);
			},
		};
		return context;
	},
};
