import sharp from 'sharp';

import { cameraJpeg, drawQuarters, quartersOf } from '../../support/pictures';

const SAMPLES = {
	'upright.png': () => drawQuarters().png().toBuffer(),
	'sideways.jpg': () => cameraJpeg(6),
	'clear.png': () =>
		sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
			.png()
			.toBuffer(),
	'words.jpg': async () => Buffer.from('No picture at all'),
};

export type Sample = keyof typeof SAMPLES;

export const samples = {
	read: async (name: Sample) => new Uint8Array(await SAMPLES[name]()),
	async describe(picture: Uint8Array) {
		const { format, width, height, exif } = await sharp(picture).metadata();
		return {
			format,
			width,
			height,
			hasExif: Boolean(exif),
			quarters: await quartersOf(picture),
		};
	},
};
