import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

/** These replace a Node module, so they can't share loaded modules with other files. */
const MOCKING = ['test/server/{full-disk,interrupted-deletion}.test.ts'];

export default defineConfig({
	plugins: [
		{
			name: 'sql-as-text',
			transform: (text, id) =>
				id.endsWith('.sql') ? `export default ${JSON.stringify(text)}` : null,
		},
	],
	resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
	test: {
		testTimeout: 180_000,
		hookTimeout: 60_000,
		maxWorkers: '100%',
		projects: [
			{
				extends: true,
				test: {
					name: 'shared',
					// Loading the client and the server afresh for each file takes as long as the tests.
					isolate: false,
					include: ['test/**/*.test.ts'],
					exclude: ['test/{phone,build}/**', ...MOCKING],
				},
			},
			{ extends: true, test: { name: 'isolated', include: MOCKING } },
			{ extends: true, test: { name: 'build', include: ['test/build/*.test.ts'] } },
		],
	},
});
