import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { API_PATH } from '@clasp/contract';
import { generateSW } from 'workbox-build';

import { EVERY_CORE, REPOSITORY, runExpo, WEB_MAPS } from './expo';

const WEB_ROOT = join(REPOSITORY, 'dist/web');
const COMPRESSIBLE = /\.(css|html|js|json|svg|ttf|wasm|webmanifest)$/;
const MAP_LINK = /^\/\/# sourceMappingURL=.*\n/m;
/** One step below the best, which takes over twice as long to save about 2%. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

/**
 * It holds the app's files and nothing else. A new version waits until every tab has closed,
 * so that two versions never share the database.
 */
async function writeServiceWorker(): Promise<void> {
	const { warnings } = await generateSW({
		swDest: join(WEB_ROOT, 'sw.js'),
		globDirectory: WEB_ROOT,
		globPatterns: ['**/*'],
		// The default would leave out the fonts and SQLite, which Expo puts under assets/node_modules.
		globIgnores: ['metadata.json'],
		maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
		dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
		navigateFallback: '/index.html',
		navigateFallbackDenylist: [API_PATH],
		importScripts: ['/reminder-taps.js'],
		clientsClaim: true,
		cleanupOutdatedCaches: true,
		inlineWorkboxRuntime: true,
		mode: 'production',
		sourcemap: false,
	});
	if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(path: string): Promise<void> {
	const bytes = await readFile(path);
	await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
	await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function filesLike(pattern: RegExp): Promise<string[]> {
	const files = await readdir(WEB_ROOT, { recursive: true });
	return files.filter((file) => pattern.test(file)).map((file) => join(WEB_ROOT, file));
}

/** They are for reading stack traces, and no browser should download them. */
async function setMapsAside(): Promise<void> {
	await rm(WEB_MAPS, { recursive: true, force: true });
	await mkdir(WEB_MAPS);
	for (const map of await filesLike(/\.map$/)) {
		await rename(map, join(WEB_MAPS, basename(map)));
		const bundle = map.slice(0, -'.map'.length);
		await writeFile(bundle, (await readFile(bundle, 'utf8')).replace(MAP_LINK, ''));
	}
}

await runExpo([
	'export',
	'--platform=web',
	'--source-maps=external',
	EVERY_CORE,
	`--output-dir=${WEB_ROOT}`,
]);
await setMapsAside();
await copyFile(join(REPOSITORY, 'assets/icon.png'), join(WEB_ROOT, 'icon.png'));
await writeServiceWorker();
await Promise.all((await filesLike(COMPRESSIBLE)).map(precompress));
