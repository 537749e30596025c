import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { zip } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { EVERY_CORE, runExpo, WEB_MAPS } from '../../scripts/expo';
import { callsBeyondHermes } from './hermes';

const EXPORT_LIMIT_MS = 15 * 60_000;
const output = await mkdtemp(join(tmpdir(), 'clasp-export-'));

/** The path and text of every file in a platform's bundles, going by their source maps. */
async function filesOf(platform: string): Promise<[string, string][]> {
	const folder = platform === 'web' ? WEB_MAPS : join(output, '_expo/static/js', platform);
	const maps = (await readdir(folder)).filter((file) => file.endsWith('.map'));
	const texts = await Promise.all(maps.map((file) => readFile(join(folder, file), 'utf8')));
	return texts
		.map((text) => JSON.parse(text))
		.flatMap((map) => zip(map.sources, map.sourcesContent));
}

const sourcesOf = async (platform: string) => (await filesOf(platform)).map(([path]) => path);

// The web's bundle is the one that `npm run build` made.
beforeAll(async () => {
	// Hermes's compiler has no build for Linux on Arm.
	const phones = ['--platform=ios', '--platform=android', '--no-bytecode', '--no-minify'];
	await runExpo(['export', ...phones, '--source-maps', EVERY_CORE, `--output-dir=${output}`], {
		env: { NODE_ENV: 'production' },
		stdio: 'pipe',
	});
}, EXPORT_LIMIT_MS);
afterAll(() => rm(output, { recursive: true }));

describe.each([
	['ios', 'phone', 'browser'],
	['android', 'phone', 'browser'],
	['web', 'browser', 'phone'],
])('the %s bundle', (platform, own, other) => {
	test(`holds the ${own} adapters and not the ${other} ones`, async () => {
		const sources = await sourcesOf(platform);
		expect(sources).toContain(`/src/platform/${own}/databases.ts`);
		expect(sources.filter((path) => path.startsWith(`/src/platform/${other}/`))).toEqual([]);
	});

	test('holds no development, test or server code', async () => {
		const sources = await sourcesOf(platform);
		expect(sources).toContain('/index.tsx');
		expect(sources.filter((path) => /^\/(dev|test|scripts|server)\//.test(path))).toEqual([]);
	});
});

test.each(['ios', 'android'])('the %s bundle calls nothing that Hermes lacks', async (platform) => {
	expect(callsBeyondHermes('/a.ts', 'days.toSorted()')).toEqual(['/a.ts: .toSorted(']);
	const files = await filesOf(platform);
	expect(files.flatMap(([path, text]) => callsBeyondHermes(path, text ?? ''))).toEqual([]);
});
