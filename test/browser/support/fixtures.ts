import { randomUUID } from 'node:crypto';

import {
	test as base,
	type BrowserContext,
	type BrowserContextOptions,
	expect,
	type Page,
} from '@playwright/test';

import { type BuiltBackend, startBuiltBackend } from './backend';
import { createProblemLog, type ProblemLog } from './problems';
import { signIn } from './sign-in';

const INSTALLING_MS = 60_000;
const isControlled = () => navigator.serviceWorker.controller !== null;

export interface Device {
	readonly page: Page;
	readonly context: BrowserContext;
}

interface DeviceOptions extends BrowserContextOptions {
	/** The test's own address, unless another is given. */
	readonly email?: string;
	/** False leaves the device at the sign-in screen. */
	readonly isSignedIn?: boolean;
	/** The service worker has saved the app, as going offline needs. That doubles a device's cost. */
	readonly isInstalled?: boolean;
}

interface Fixtures {
	email: string;
	problems: ProblemLog;
	/** Opens the app in a browser profile of its own. */
	openDevice: (name: string, options?: DeviceOptions) => Promise<Device>;
}

export const test = base.extend<Fixtures, { backend: BuiltBackend }>({
	backend: [
		async ({}, use) => {
			const backend = await startBuiltBackend();
			await use(backend);
			await backend.close();
		},
		{ scope: 'worker' },
	],
	baseURL: ({ backend }, use) => use(backend.url),
	email: ({}, use) => use(`writer-${randomUUID().slice(0, 8)}@example.com`),

	async problems({}, use) {
		const problems = createProblemLog();
		await use(problems);
		expect(problems.unexpected(), 'errors in the browser').toEqual([]);
	},

	async openDevice({ browser, backend, problems, email: ownEmail }, use) {
		const contexts: BrowserContext[] = [];
		await use(async (name, options = {}) => {
			const { email = ownEmail, isSignedIn = true, isInstalled, ...contextOptions } = options;
			const serviceWorkers = isInstalled ? 'allow' : 'block';
			const context = await browser.newContext({ serviceWorkers, ...contextOptions });
			contexts.push(context);
			problems.watch(name, context);
			const page = await context.newPage();
			await page.goto('/');
			if (isSignedIn) await signIn(page, backend.mail, email);
			if (isInstalled)
				await page.waitForFunction(isControlled, null, { timeout: INSTALLING_MS });
			return { page, context };
		});
		await Promise.all(contexts.map((context) => context.close()));
	},
});

export { expect };
