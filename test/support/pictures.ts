import sharp, { type Sharp } from 'sharp';

/** The quarters of every test picture, in reading order. fixtures/quarters.heic has them too. */
export const UPRIGHT = ['#f00', '#0f0', '#00f', '#ff0'];

export function drawQuarters(width = 90, height = 120) {
	const quarters = UPRIGHT.map(
		(fill, at) => `<rect x="${at % 2}" y="${at >> 1}" width="1" height="1" fill="${fill}"/>`,
	);
	const svg = `<svg width="${width}" height="${height}" viewBox="0 0 2 2" preserveAspectRatio="none">${quarters.join('')}</svg>`;
	return sharp(Buffer.from(svg));
}

/** For each EXIF orientation, how a camera would have stored the picture: mirrored, then turned. */
const STORED_AS = [
	[false, 0],
	[true, 0],
	[false, 180],
	[true, 180],
	[true, 270],
	[false, 270],
	[true, 90],
	[false, 90],
] as const;

/** A JPEG that is upright only if its orientation is obeyed, and says where it was taken. */
export async function cameraJpeg(orientation = 1, upright: Sharp = drawQuarters()) {
	const [isMirrored, angle] = STORED_AS[orientation - 1];
	return sharp(await upright.flop(isMirrored).jpeg().toBuffer())
		.rotate(angle)
		.withMetadata({ orientation })
		.withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
		.toBuffer();
}

export async function quartersOf(picture: Uint8Array) {
	const pixels = await sharp(picture)
		.resize(8, 8, { fit: 'fill' })
		.removeAlpha()
		.raw()
		.toBuffer();
	return [18, 21, 42, 45].map(
		(at) =>
			`#${[0, 1, 2].map((channel) => (pixels[at * 3 + channel] > 127 ? 'f' : '0')).join('')}`,
	);
}
