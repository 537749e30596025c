import { parseArgs } from 'node:util';

import { emailSchema, LIMITS } from '@clasp/contract';
import { chunk } from 'es-toolkit';
import getPort from 'get-port';
import { z } from 'zod';

import { createHttpServer } from '@/platform/http';
import type { AccountApi } from '@/ports/server';

import { type Backend, startBackend } from '../backend';
import { exitWith } from '../exit';
import { SAMPLE_ENTRIES, sampleRecords } from './records';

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

async function signIn({ url, mail }: Backend, email: string): Promise<AccountApi> {
	const server = createHttpServer(url);
	const [code] = await Promise.all([mail.nextCode(email), server.auth.sendCode(email)]);
	let session = await server.auth.verifyCode(email, code);
	return server.connect({
		token: () => session.token,
		async renew() {
			session = await server.auth.refresh(session.refreshToken);
			return session.token;
		},
	});
}

/** Gives the number added. Records that are there already come back as conflicts, untouched. */
async function pushSamples({ sync }: AccountApi, entryCount: number): Promise<number> {
	let added = 0;
	for (const records of chunk([...sampleRecords(entryCount)], LIMITS.pageRecords)) {
		const { accepted, rejected } = await sync.push({ records });
		if (rejected[0]) console.warn(`${rejected.length} refused: ${rejected[0].message}`);
		added += accepted.length;
	}
	return added;
}

const { values } = parseArgs({
	options: { email: { type: 'string' }, entries: { type: 'string' } },
	strict: false,
});
const { email, entries } = optionsSchema.safeParse(values).data ?? exitWith(USAGE);

// A server of its own on the development database, so `npm run dev` may be running or not.
const backend = await startBackend({ host: '127.0.0.1', port: await getPort() });
try {
	const added = await pushSamples(await signIn(backend, email), entries);
	console.log(`Added ${added} journals and entries. Sign in as ${email} to see them.`);
} finally {
	await backend.close();
}
