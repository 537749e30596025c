import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { basename } from 'node:path';

import type { BrowserContext, JSHandle } from '@playwright/test';
import { build } from 'esbuild';

import { REPOSITORY } from '../../../scripts/expo';
import type { Storage } from '../../ports/storage-cases';
import type * as Platform from './page-ports';

declare const platform: typeof Platform;

/** Serves a blank page that holds the browser's adapters and none of the app. */
export async function serveAdapters(moreScripts: string[] = []) {
	const { outputFiles } = await build({
		absWorkingDir: REPOSITORY,
		entryPoints: [
			'test/browser/support/page-ports.ts',
			'src/platform/browser/sqlite-worker.ts',
			...moreScripts,
		],
		entryNames: '[name]',
		bundle: true,
		globalName: 'platform',
		loader: { '.wasm': 'file' },
		define: { 'import.meta.url': 'self.location.href' },
		outdir: 'dist',
		write: false,
	});
	const server = createServer(({ url = '' }, response) => {
		const file = outputFiles.find(({ path }) => url === `/${basename(path, '.js')}`);
		const type = url.endsWith('.wasm') ? 'application/wasm' : 'text/javascript';
		response.setHeader('Content-Type', file ? type : 'text/html; charset=utf-8');
		response.end(file?.contents ?? '<script src="/page-ports"></script>');
	});
	await once(server.listen(0, '127.0.0.1'), 'listening');
	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		close: () => server.close(),
	};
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
		files: forward(await ports.getProperty('files'), [
			'read',
			'write',
			'remove',
			'list',
			'removeFolder',
		]),
		secrets: forward(await ports.getProperty('secrets'), ['get', 'set', 'remove']),
	} as unknown as Storage;
	return { page, ports, ...storage };
}
