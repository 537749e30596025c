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
		resizeAsync: async (width, height) =>
			image(await draw(open(pixels).resize({ width, height, fit: 'fill' }))),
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
	loadFromRawPixelData: ({ buffer, width, height, pixelFormat }) =>
		image({ data: Buffer.from(buffer), info: { width, height, channels: pixelFormat.length } }),
};
