import { defineConfig } from '@playwright/test';

import config from '../../playwright.config';

export default defineConfig(config, { testDir: '.', testMatch: 'readme.ts', timeout: 240_000 });
