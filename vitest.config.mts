import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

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
		include: ['test/**/*.test.ts'],
		exclude: ['test/phone/**'],
		testTimeout: 60_000,
		hookTimeout: 60_000,
	},
});
