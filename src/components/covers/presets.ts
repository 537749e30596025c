import { range } from 'es-toolkit';

import { type CoverPreset, CREAM, GILT, type Layer, line, solid } from './layers';
import { PRO_PRESETS } from './pro-presets';
import { arch, CENTRE_X, circle, diamond, grid, leaf, ray, repeat, star } from './shapes';

function waveRow(row: number): Layer {
	const rings = (x: number): string =>
		repeat(4, (ring) => circle(x, 100 + row * 8, 15 - ring * 3.5));
	return {
		...line(
			'#cfe8e2',
			0.6,
			repeat(5, (wave) => rings(5 + wave * 30 - (row % 2) * 15)),
		),
		fill: '#175660',
	};
}

const GILDED: CoverPreset = {
	name: 'Gilded',
	cloth: ['#8f3329', '#5f1d18'],
	layers: [
		line(GILT, 0.9, 'M20 11h90v138H20z'),
		line(
			GILT,
			0.4,
			`M31 15h68a7 7 0 0 0 7 7v116a7 7 0 0 0-7 7H31a7 7 0 0 0-7-7V22a7 7 0 0 0 7-7z${diamond(CENTRE_X, 80, 26, 38)}`,
		),
		solid(
			GILT,
			repeat(8, (petal) => leaf(CENTRE_X, 80, petal * 45, petal % 2 ? 11 : 17)),
		),
		solid(GILT, star(CENTRE_X, 32, 4.5) + star(CENTRE_X, 128, 4.5)),
	],
};

/** A journal stores its cover's place in this list, so the order is fixed. */
export const COVER_PRESETS: readonly CoverPreset[] = [
	GILDED,
	{
		name: 'Midnight',
		cloth: ['#151d3b', '#33457a'],
		layers: [
			solid(
				'#f8eedbaa',
				repeat(46, (n) =>
					circle(
						15 + ((n * n * 17 + n * 29) % 101),
						6 + ((n * 61) % 149),
						0.3 + (n % 3) * 0.2,
					),
				),
			),
			solid(GILT, 'M68 42a22 22 0 1 0 19 30 19 19 0 0 1-19-30z'),
			solid(GILT, star(86, 50, 5) + star(32, 28, 3) + star(98, 112, 3.5) + star(40, 124, 4)),
		],
	},
	{
		name: 'Fern',
		cloth: ['#2f5c45', '#183628'],
		layers: [
			line('#c5d9a6', 0.9, 'M65 142V34'),
			solid(
				'#c5d9a6',
				leaf(CENTRE_X, 36, 0, 17) +
					repeat(8, (n) => leaf(CENTRE_X, 42 + n * 12, -42 - n * 3.5, 17 + n * 2.4)),
			),
			solid(
				'#8fb583',
				repeat(8, (n) => leaf(CENTRE_X, 42 + n * 12, 42 + n * 3.5, 17 + n * 2.4)),
			),
		],
	},
	{
		name: 'Dunes',
		cloth: ['#f3cf9e', '#e58553'],
		layers: [
			solid('#fdf3dc', circle(78, 60, 18)),
			solid('#d0703f', 'M0 92q32-24 64-4t56-6v78H0z'),
			solid('#a94b2e', 'M0 116q34 6 64-8t56-2v54H0z'),
			solid('#742e22', 'M0 128q30-10 62 4t58 2v26H0z'),
		],
	},
	{
		name: 'Tide',
		cloth: ['#3a8a8c', '#175660'],
		layers: [solid(CREAM, circle(CENTRE_X, 48, 15)), ...range(10).map(waveRow)],
	},
	{
		name: 'Sunburst',
		cloth: ['#e3ab3a', '#c27d1c'],
		layers: [
			line(
				CREAM,
				0.7,
				repeat(48, (n) => ray(CENTRE_X, 80, n * 7.5, [23, n % 2 ? 38 : 110])),
			),
			solid(CREAM, circle(CENTRE_X, 80, 17)),
		],
	},
	{
		name: 'Trellis',
		cloth: ['#63365f', '#3b1e3d'],
		layers: [
			line(
				'#e4c07a99',
				0.5,
				grid(27.5, 40, (x, y) => diamond(x, y, 13.75, 20)),
			),
			solid(
				GILT,
				grid(27.5, 40, (x, y) => star(x + 13.75, y + 20, 4.5) + circle(x, y, 1)),
			),
		],
	},
	{
		name: 'Arches',
		cloth: ['#f0d0c4', '#e6b5a6'],
		layers: [
			...['#a5483d', '#cf7a5e', '#e9ab7c', CREAM].map((colour, n) =>
				solid(colour, arch(94, 42 - n * 10)),
			),
			solid('#a5483d', circle(CENTRE_X, 30, 7)),
		],
	},
	{
		name: 'Summit',
		cloth: ['#a9c3d6', '#f3e6d6'],
		layers: [
			solid('#fffaf0', circle(38, 38, 9)),
			solid('#7391ad', 'M0 102l28-24 14 10 34-42 44 50v64H0z'),
			solid('#fffaf0', 'M76 46l16 18-9-3-5 8-6-8-10 2z'),
			solid('#486685', 'M0 122l38-26 34 24 22-14 26 16v38H0z'),
			solid('#273e58', 'M0 134l22-8 42 18 34-14 22 8v22H0z'),
		],
	},
	{
		name: 'Porcelain',
		cloth: ['#f7f1e3', '#e6dcc6'],
		layers: [
			solid(
				'#2f4f96',
				grid(27.5, 32, (x, y) =>
					repeat(4, (n) => leaf(x + 13.75, y + 16, 45 + n * 90, 14)),
				),
			),
			solid(
				'#7f9bcb',
				grid(
					27.5,
					32,
					(x, y) => star(x, y, 5) + circle(x, y + 16, 1.3) + circle(x + 13.75, y, 1.3),
				),
			),
		],
	},
	{
		name: 'Tartan',
		cloth: ['#84946b', '#64774f'],
		layers: [
			solid(
				'#22351f55',
				repeat(3, (n) => `M${20 + n * 36} 0h18v160h-18z`),
			),
			solid(
				'#22351f55',
				repeat(5, (n) => `M0 ${n * 36 - 1}h120v18H0z`),
			),
			line(
				'#f8eedbaa',
				0.8,
				repeat(5, (n) => `M${47 + n * 36} 0v160M0 ${26 + n * 36}h120`),
			),
			line(
				'#e4a95acc',
				0.5,
				repeat(5, (n) => `M${29 + n * 36} 0v160M0 ${8 + n * 36}h120`),
			),
		],
	},
	{
		name: 'Orbit',
		cloth: ['#38332f', '#1c1917'],
		layers: [
			line(
				GILT,
				0.5,
				repeat(7, (n) => circle(CENTRE_X, 110 - n * 5, 12 + n * 5)),
			),
			solid(
				GILT,
				circle(CENTRE_X, 114, 7) +
					circle(CENTRE_X, 38, 2.5) +
					circle(39, 71.5, 2) +
					circle(86, 78, 1.5),
			),
		],
	},
	...PRO_PRESETS,
];

export function coverPreset(index: number): CoverPreset {
	return COVER_PRESETS[index] ?? GILDED;
}
