import { range } from 'es-toolkit';

export const LANDSCAPE = { width: 1600, height: 1200 };
const HORIZON = 720;

interface Scene {
	readonly sky: readonly [top: string, middle: string, horizon: string];
	readonly sun: readonly [x: number, y: number];
	/** From the farthest to the nearest. */
	readonly hills: readonly string[];
	readonly water?: string;
}

const SCENES: Readonly<Record<string, Scene>> = {
	canal: {
		sky: ['#2b3563', '#b0668a', '#f8bc86'],
		sun: [960, 470],
		hills: ['#8d5c82', '#57436c', '#2f2c4d'],
		water: '#262c52',
	},
	dawn: {
		sky: ['#8fb0cb', '#e9d3c4', '#fde3b2'],
		sun: [620, 430],
		hills: ['#c3bcc0', '#9ba7b0', '#6f8a92', '#476a6d', '#28464a'],
	},
	shore: {
		sky: ['#d9705a', '#f3a565', '#fde0a0'],
		sun: [800, 520],
		hills: ['#c9785f'],
		water: '#2f5d73',
	},
	fields: {
		sky: ['#5f9ccb', '#a9cfe2', '#f5eed2'],
		sun: [1080, 260],
		hills: ['#a9bfb8', '#b9c087', '#d8b962', '#8f9c4c', '#55703c'],
	},
	bay: {
		sky: ['#4f93c0', '#a3d2e0', '#f1f3e2'],
		sun: [520, 280],
		hills: ['#93b6b8', '#5c8c86'],
		water: '#17707f',
	},
	moonrise: {
		sky: ['#0d1430', '#23345f', '#5a6f9b'],
		sun: [980, 330],
		hills: ['#33436b', '#1b2544'],
		water: '#0b1128',
	},
};

function ridge(fill: string, height: number, phase: number): string {
	const points = range(0, LANDSCAPE.width + 1, 10).map((x) => {
		const swell = 52 * Math.sin(x / 290 + phase) + 20 * Math.sin(x / 113 + 2 * phase);
		return `${x},${height + swell + 5 * Math.sin(x / 31 + phase)}`;
	});
	return `<polygon fill="${fill}" points="0,1200 ${points.join(' ')} 1600,1200"/>`;
}

function sea(sunX: number): string {
	const glints = range(16).map((row) => {
		const [x, y] = [sunX + 26 * Math.sin(row * 2.4), HORIZON + 14 + row * (14 + row)];
		const size = `rx="${70 + row * 6 + 34 * Math.sin(row * 1.7)}" ry="${3 + row / 4}"`;
		return `<ellipse cx="${x}" cy="${y}" ${size} fill="#fff4d8" opacity="${0.75 - row / 24}"/>`;
	});
	return `<rect y="${HORIZON}" width="1600" height="480" fill="url(#water)"/>${glints.join('')}`;
}

/** An SVG that stands in for a photograph. */
export function drawLandscape(name: string): string {
	const scene = SCENES[name];
	if (!scene) throw new Error(`No landscape is called ${name}`);
	const { sky, sun, hills, water } = scene;
	const [top, step] = water ? [HORIZON - 10 - 45 * hills.length, 50] : [560, 115];
	const ridges = hills.map((fill, index) =>
		ridge(fill, top + index * step, sun[0] + index * 2.1),
	);
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1600 1200">
		<linearGradient id="sky" x2="0" y2="0.55">
			${sky.map((colour, index) => `<stop offset="${index / 2}" stop-color="${colour}"/>`).join('')}
		</linearGradient>
		<linearGradient id="water" x2="0" y2="0.8">
			<stop stop-color="${sky[1]}"/><stop offset="1" stop-color="${water ?? sky[0]}"/>
		</linearGradient>
		<radialGradient id="glow">
			<stop stop-color="#fff4d8" stop-opacity="0.55"/>
			<stop offset="1" stop-color="#fff4d8" stop-opacity="0"/>
		</radialGradient>
		<rect width="1600" height="1200" fill="url(#sky)"/>
		<circle cx="${sun[0]}" cy="${sun[1]}" r="380" fill="url(#glow)"/>
		<circle cx="${sun[0]}" cy="${sun[1]}" r="78" fill="#fff4d8"/>
		${ridges.join('')}${water ? sea(sun[0]) : ''}
	</svg>`;
}
