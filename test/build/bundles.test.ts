import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { runExpo } from '../../scripts/expo';

const EXPORT_LIMIT_MS = 15 * 60_000;
const output = await mkdtemp(join(tmpdir(), 'clasp-export-'));

/** Every file that went into a platform's bundles, going by their source maps. */
async function sourcesOf(platform: string): Promise<string[]> {
	const folder = join(output, '_expo/static/js', platform);
	const maps = (await readdir(folder)).filter((file) => file.endsWith('.map'));
	const texts = await Promise.all(maps.map((file) => readFile(join(folder, file), 'utf8')));
	return texts.flatMap((text) => JSON.parse(text).sources);
}

beforeAll(async () => {
	// Hermes's compiler has no build for Linux on Arm.
	await runExpo(['export', '--source-maps', '--no-bytecode', '--output-dir', output], {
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
