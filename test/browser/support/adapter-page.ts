import { basename } from 'node:path';

import { API_PATH } from '@clasp/contract';
import type { BrowserContext, JSHandle } from '@playwright/test';
import { once } from 'es-toolkit';
import { build } from 'esbuild';

import { REPOSITORY } from '../../../scripts/expo';
import type { Ports } from '../../../src/ports';
import { createPeer, serve } from '../../ports/support/peer';
import type * as Platform from './page-ports';

declare const platform: typeof Platform;

const bundleAdapters = once(() =>
	build({
		absWorkingDir: REPOSITORY,
		entryPoints: ['test/browser/support/page-ports.ts', 'src/platform/browser/**/*-worker.ts'],
		entryNames: '[name]',
		bundle: true,
		globalName: 'platform',
		outdir: 'dist',
		write: false,
		// The rest is what Metro does for the web.
		alias: { 'react-native': 'react-native-web' },
		resolveExtensions: ['.web.ts', '.web.js', '.tsx', '.ts', '.js'],
		external: ['fs', 'path', 'crypto', 'node:*'],
		loader: { '.wasm': 'file' },
		define: {
			'import.meta.url': 'self.location.href',
			'process.env': '{ "EXPO_OS": "web" }',
			__DEV__: 'false',
		},
	}),
);

/** Serves a blank page that holds the browser's adapters and none of the app, and a peer for its API. */
export async function serveAdapters() {
	const { outputFiles } = await bundleAdapters();
	const peer = createPeer();
	const site = await serve((request, response) => {
		const { url = '' } = request;
		if (API_PATH.test(url)) return peer.listener(request, response);
		const file = outputFiles.find(({ path }) => url === `/${basename(path, '.js')}`);
		const type = url.endsWith('.wasm') ? 'application/wasm' : 'text/javascript';
		response.setHeader('Content-Type', file ? type : 'text/html; charset=utf-8');
		response.end(file?.contents ?? '<script src="/page-ports"></script>');
	});
	return { ...site, peer: peer.controls };
}

type Methods = Record<string, (...args: unknown[]) => Promise<unknown>>;

/** Playwright would name an error after its class's ancestor, so its own name goes in the text. */
function callInPage(target: Methods, { method, args }: { method: string; args: unknown[] }) {
	return target[method](...args).catch((error) => Promise.reject(new Error(String(error))));
}

function forward(handle: JSHandle, methods: string[]) {
	return Object.fromEntries(
		methods.map((method) => [
			method,
			(...args: unknown[]) => handle.evaluate(callInPage, { method, args }),
		]),
	);
}

/** Opens a tab, and gives its storage adapters as objects that a test can call. */
export async function openAdapterTab(context: BrowserContext, url: string) {
	const page = await context.newPage();
	await page.goto(url);
	const ports = await page.evaluateHandle(() => platform.createPorts());
	const databases = await ports.getProperty('databases');

	async function open(...args: unknown[]) {
		const connection = await databases.evaluateHandle(callInPage, { method: 'open', args });
		return forward(connection, ['query', 'runEach', 'close']);
	}

	const storage = {
		databases: { open, ...forward(databases, ['setAside', 'remove']) },
		secrets: forward(await ports.getProperty('secrets'), ['get', 'set', 'remove']),
	} as unknown as Pick<Ports, 'databases' | 'secrets'>;
	return { page, ports, ...storage };
}
