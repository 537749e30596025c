import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { REPOSITORY } from '../../scripts/expo';

const FOLDER = join(REPOSITORY, 'docs/screenshots');
const GAP = 40;

/** Saves screenshots of one size in a row, with round corners and an edge that shows on any page. */
export async function saveStrip(name: string, shots: Buffer[], radius: number) {
	const { width, height } = await sharp(shots[0]).metadata();
	const outline = (paint: string) =>
		Buffer.from(
			`<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${radius}" ${paint}/></svg>`,
		);
	const frame = [
		{ input: outline('fill="black"'), blend: 'dest-in' as const },
		{ input: outline('fill="none" stroke="#948a7c" stroke-width="2"') },
	];
	const layers = await Promise.all(
		shots.map(async (shot, index) => ({
			input: await sharp(shot).ensureAlpha().composite(frame).toBuffer(),
			left: index * (width + GAP),
			top: 0,
		})),
	);
	const size = { width: shots.length * (width + GAP) - GAP, height };
	await mkdir(FOLDER, { recursive: true });
	await sharp({ create: { ...size, channels: 4, background: 'transparent' } })
		.composite(layers)
		.webp({ quality: 88, smartSubsample: true })
		.toFile(join(FOLDER, `${name}.webp`));
}
