import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';

import { createHttpServer } from '../../../src/platform/http';
import type { BuiltBackend } from './backend';

/** An account's records as the server keeps them, to read and write without the app. */
export async function connectToApi({ url, mail }: BuiltBackend, email: string) {
	const server = createHttpServer(url);
	const code = mail.nextCode(email);
	await server.auth.sendCode(email);
	const { token } = await server.auth.verifyCode(email, await code);
	const { sync } = server.connect({ token: () => token, renew: async () => token });

	async function records(since = null) {
		const page = await sync.pull(since);
		return page.remaining > 0
			? [...page.records, ...(await records(page.cursor))]
			: page.records;
	}

	async function writeEntries(entries) {
		const pushed = entries.map(({ id = randomUUID(), version = 0, data }) => ({
			kind: 'entry',
			id,
			data,
			baseVersion: version,
			version: version + 1,
			changeId: randomUUID(),
			deletedAt: null,
		}));
		for (const some of chunk(pushed, 200)) {
			const reply = await sync.push({ records: some });
			if (reply.accepted.length < some.length) throw new Error(JSON.stringify(reply));
		}
	}

	return { records, writeEntries };
}
