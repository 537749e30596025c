import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './test/browser/support/chromium';

export default defineConfig({
	testDir: 'test/browser',
	workers: 2,
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	timeout: 180_000,
	expect: { timeout: 15_000 },
	use: {
		launchOptions: chromiumOptions(),
		viewport: { width: 390, height: 844 },
		actionTimeout: 20_000,
		screenshot: 'only-on-failure',
	},
});
