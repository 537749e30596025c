import { range } from 'es-toolkit';

// SVG path data for cover art, on a board of 120 × 160 whose first 10 units are the spine.

export const CENTRE_X = 65;

export function repeat(count: number, draw: (index: number) => string): string {
	return range(count).map(draw).join('');
}

export function grid(
	width: number,
	height: number,
	draw: (x: number, y: number) => string,
): string {
	return repeat(Math.ceil(160 / height) + 1, (row) =>
		repeat(Math.ceil(110 / width) + 2, (column) =>
			draw(10 + (column - 1) * width, row * height),
		),
	);
}

export function circle(x: number, y: number, radius: number): string {
	const arc = `a${radius} ${radius} 0 1 0`;
	return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function diamond(x: number, y: number, across: number, down: number): string {
	return `M${x} ${y - down}l${across} ${down}l${-across} ${down}l${-across} ${-down}z`;
}

export function star(x: number, y: number, reach: number): string {
	const bend = `Q${x} ${y}`;
	return `M${x} ${y - reach}${bend} ${x + reach} ${y}${bend} ${x} ${y + reach}${bend} ${x - reach} ${y}${bend} ${x} ${y - reach}z`;
}

/** An offset of that length, at an angle clockwise from straight up. */
function heading(degrees: number, length: number): string {
	const radians = (degrees * Math.PI) / 180;
	return `${(Math.sin(radians) * length).toFixed(2)} ${(-Math.cos(radians) * length).toFixed(2)}`;
}

export function ray(
	x: number,
	y: number,
	degrees: number,
	[from, to]: readonly [number, number],
): string {
	return `M${x} ${y}m${heading(degrees, from)}l${heading(degrees, to - from)}`;
}

export function leaf(x: number, y: number, degrees: number, length: number): string {
	const side = (angle: number): string =>
		`q${heading(angle - 33, length * 0.6)} ${heading(angle, length)}`;
	return `M${x} ${y}${side(degrees)}${side(degrees + 180)}z`;
}

export function arch(y: number, radius: number): string {
	return `M${CENTRE_X - radius} 160V${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0V160z`;
}
