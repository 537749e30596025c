import { parseArgs } from 'node:util';

import { emailSchema } from '@clasp/contract';
import getPort from 'get-port';
import { z } from 'zod';

import { startBackend } from '../backend';
import { exitWith } from '../exit';
import { SAMPLE_ENTRIES } from './records';
import { seedAccount } from './seed-account';

const USAGE = 'Usage: npm run dev:seed -- [--email you@example.com] [--entries 0 to 1000000]';

const optionsSchema = z.strictObject({
	email: emailSchema.default('writer@example.com'),
	entries: z
		.string()
		.regex(/^\d+$/)
		.transform(Number)
		.pipe(z.int().max(1_000_000))
		.default(SAMPLE_ENTRIES.length),
});

const { values } = parseArgs({
	options: { email: { type: 'string' }, entries: { type: 'string' } },
	strict: false,
});
const { email, entries } = optionsSchema.safeParse(values).data ?? exitWith(USAGE);

// A server of its own on the development database, so `npm run dev` may be running or not.
const backend = await startBackend({ host: '127.0.0.1', port: await getPort() });
try {
	const added = await seedAccount(backend, email, entries);
	console.log(`Added ${added} journals and entries. Sign in as ${email} to see them.`);
} finally {
	await backend.close();
}
