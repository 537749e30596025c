import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { background, draw, imageRef, open } from './image-manipulator';

function image(pixels) {
	const { width, height, release } = imageRef(pixels);
	return {
		pixels,
		width,
		height,
		dispose: release,
		async renderIntoAsync(other, left, top, width, height) {
			const input = await open(other.pixels).resize(width, height).png().toBuffer();
			return image(await draw(open(pixels).composite([{ input, left, top }])));
		},
		async toEncodedImageDataAsync(format, quality) {
			const file = open(pixels).flatten({ background }).toFormat(format, { quality });
			return { buffer: new Uint8Array(await file.toBuffer()).buffer };
		},
	};
}

export const Images = {
	loadFromFileAsync: async (uri) => image(await draw(sharp(fileURLToPath(uri)))),
	async createBlankImageAsync(width, height, hasAlpha, { r, g, b }) {
		const background = { r: 255 * r, g: 255 * g, b: 255 * b };
		const create = { width, height, channels: hasAlpha ? 4 : 3, background };
		return image(await draw(sharp({ create })));
	},
};
