import { range } from 'es-toolkit';

import { type CoverPreset, CREAM, GILT, type Layer, line, solid } from './layers';
import { CENTRE_X, circle, leaf, ray, repeat, star } from './shapes';

function fanRow(row: number): Layer[] {
	const y = row * 18 - 4;
	const across = (draw: (x: number) => string): string =>
		repeat(5, (fan) => draw(11 + fan * 36 - (row % 2) * 18));
	const ribs = (x: number): string =>
		repeat(7, (rib) => ray(x, y + 18, (rib - 3) * 11, [8, 32 - (rib - 3) ** 2 * 0.65]));
	return [
		{
			...line(
				GILT,
				0.8,
				across((x) => circle(x, y, 18)),
			),
			fill: row % 2 ? '#0d3f3a' : '#14564d',
		},
		line('#e4c07acc', 0.4, across(ribs)),
	];
}

const BLOOMS = [
	[38, 104, 11],
	[62, 80, 13],
	[92, 44, 12],
	[44, 52, 10],
	[94, 92, 10],
	[70, 30, 7],
] as const;
const onBlooms = (draw: (x: number, y: number, size: number) => string): string =>
	BLOOMS.map(([x, y, size]) => draw(x, y, size)).join('');

function petals(x: number, y: number, size: number): string {
	return repeat(5, (petal) => {
		const angle = x + (petal * 2 * Math.PI) / 5;
		return circle(
			x + Math.sin(angle) * size * 0.55,
			y + Math.cos(angle) * size * 0.55,
			size * 0.4,
		);
	});
}

function lotusPair(fill: string, degrees: number, length: number): Layer {
	return {
		...line(
			'#35295c',
			0.6,
			leaf(CENTRE_X, 108, -degrees, length) + leaf(CENTRE_X, 108, degrees, length),
		),
		fill,
	};
}

function pines(count: number, base: number, height: number): string {
	return repeat(count, (tree) => {
		const size = height * (0.75 + ((tree * 7) % 5) * 0.1);
		const x = 12 + (tree * 106) / (count - 1);
		return repeat(4, (tier) => {
			const reach = size * (0.11 + tier * 0.055);
			return `M${x} ${base - size + tier * size * 0.2}l${reach} ${size * 0.4}h${-2 * reach}z`;
		});
	}).concat(`M0 ${base - 1}H120V160H0z`);
}

export const PRO_PRESETS: readonly CoverPreset[] = [
	{ name: 'Deco', cloth: ['#14564d', '#0d3f3a'], layers: range(11).flatMap(fanRow) },
	{
		name: 'Blossom',
		cloth: ['#c9574b', '#9c332f'],
		layers: [
			solid('#e4c07a40', circle(72, 62, 38)),
			line('#43191a', 3, 'M0 142q26-14 38-38t24-24'),
			line('#43191a', 1.8, 'M62 80q20-12 30-36t18-22M54 84q-2-20-10-32'),
			line(
				'#43191a',
				1.1,
				'M62 80q16 14 32 12t16 10M44 52q-8-6-12-18M88 52q-14-8-18-22M24 124q20-4 36 4',
			),
			solid(CREAM, onBlooms(petals)),
			solid(
				'#f4c4b4',
				circle(110, 22, 2.8) +
					circle(110, 102, 2.6) +
					circle(32, 34, 2.8) +
					circle(60, 128, 3),
			),
			line(
				'#b5443c',
				0.4,
				onBlooms((x, y, size) => repeat(10, (n) => ray(x, y, n * 36, [0, size * 0.45]))),
			),
			solid(
				'#d99a3c',
				onBlooms((x, y, size) => circle(x, y, size * 0.2)),
			),
		],
	},
	{
		name: 'Lotus',
		cloth: ['#54428a', '#261d47'],
		layers: [
			line(GILT, 0.6, circle(CENTRE_X, 76, 42)),
			line(
				GILT,
				0.5,
				repeat(25, (n) => ray(CENTRE_X, 76, (n - 12) * 7.5, [45, n % 2 ? 48 : 51])),
			),
			line(
				'#e4c07aaa',
				0.7,
				repeat(4, (n) => `M${37 + n * 7} ${126 + n * 6}h${56 - n * 14}`),
			),
			lotusPair('#c9809f', 78, 42),
			lotusPair('#e3a7b8', 52, 47),
			lotusPair('#f2cfd0', 26, 52),
			lotusPair(CREAM, 0, 57),
			solid(GILT, star(CENTRE_X, 43, 4.5)),
		],
	},
	{
		name: 'Aurora',
		cloth: ['#0c1b33', '#1d5a66'],
		layers: [
			...range(14).map((n) =>
				solid(
					'#7df0bc14',
					`M0 104C38 112 56 52 120 66v${-4 - n * 4}C56 ${48 - n * 4} 38 ${108 - n * 3} 0 ${100 - n * 3}z`,
				),
			),
			solid(
				CREAM,
				star(34, 26, 4.5) +
					repeat(18, (n) =>
						circle(15 + ((n * n * 13 + n * 31) % 101), 6 + ((n * 37) % 95), 0.5),
					),
			),
			solid('#12404a', pines(10, 140, 28)),
			solid('#081c26', pines(6, 154, 42)),
		],
	},
];
