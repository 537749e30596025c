import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { LIMITS } from '@clasp/contract';
import { afterAll, expect, test, vi } from 'vitest';

import { startRealServer } from '../support/real-server';
import { withJournal } from './fixtures';

vi.mock('node:fs', async (original) => {
	const actual = await original();
	return { ...actual, createWriteStream: vi.fn(actual.createWriteStream) };
});
const fs = await vi.importActual('node:fs');

const real = await startRealServer();
afterAll(() => real.close());

/** The next file opens, but nothing can be written to it. */
function fillDisk() {
	const full = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'write' });
	const calls = { open: fs.open, close: fs.close, fsync: fs.fsync };
	const write = (...args) => args.at(-1)(full);
	vi.mocked(createWriteStream).mockImplementationOnce((path, options) =>
		fs.createWriteStream(path, { ...options, fs: { ...calls, write } }),
	);
}

test('a full disk gives 503, leaves no part of the photo, and then recovers', async () => {
	const { session, days, email } = await withJournal(real);
	const remoteKey = randomUUID();
	const form = new FormData();
	form.append('remoteKey', remoteKey);
	form.append('journalId', days.id);
	form.append('file', new Blob([new Uint8Array(LIMITS.blobBytes)]));

	/** Like a browser, this reads the reply only once it has sent everything. */
	async function upload() {
		const encoded = new Response(form);
		encoded.headers.set('authorization', `Bearer ${session.token}`);
		const headers = Object.fromEntries(encoded.headers);
		const body = Buffer.from(await encoded.arrayBuffer());
		const call = request(`${real.url}/media`, { method: 'POST', headers }).end(body);
		const [[reply]] = await Promise.all([once(call, 'response'), once(call, 'finish')]);
		return json(reply);
	}

	fillDisk();
	expect(await upload()).toMatchObject({ code: 'unavailable' });
	expect(readdirSync(real.mediaFolder, { recursive: true })).toEqual(['incoming']);

	expect(await upload()).toEqual({ remoteKey });
	expect((await real.blobs(email)).get(remoteKey)?.length).toBe(LIMITS.blobBytes);
});
