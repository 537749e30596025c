import { randomUUID } from 'node:crypto';

import { LIMITS } from '@clasp/contract';
import { range } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { createHttpServer } from '@/platform/http';

import { startRealServer } from '../support/real-server';
import { deleted, edited, entry, ids, newEmail, signIn, withJournal } from './fixtures';

const real = await startRealServer({ env: { CODES_PER_ADDRESS: '3' } });
const twin = await real.startTwin();
afterAll(() => twin.close().then(real.close));
const [first, second] = [real.server, createHttpServer(twin.url)];

async function countSuccesses(attempt) {
	const results = await Promise.allSettled(range(4).flatMap(() => [first, second].map(attempt)));
	return results.filter(({ status }) => status === 'fulfilled').length;
}

/** Gives the download of what the server then holds. */
async function upload(url, { session, days }, remoteKey, text) {
	const body = new FormData();
	body.append('remoteKey', remoteKey);
	body.append('journalId', days.id);
	body.append('file', new Blob([text]));
	const headers = { authorization: `Bearer ${session.token}` };
	expect((await fetch(`${url}/media`, { method: 'POST', headers, body })).status).toBe(200);
	return fetch(`${url}/media/${remoteKey}`, { headers });
}

test('two instances share one rate limit', async () => {
	const email = newEmail();
	expect(await countSuccesses(({ auth }) => auth.sendCode(email))).toBe(3);
});

test('a code works once between them', async () => {
	const email = newEmail();
	await first.auth.sendCode(email);
	expect(await countSuccesses(({ auth }) => auth.verifyCode(email, real.lastCode(email)))).toBe(
		1,
	);
});

test('a sign-in at one is refreshed and ended at the other', async () => {
	const { session, pull } = await signIn(real);
	await pull();
	await second.auth.revoke((await second.auth.refresh(session.refreshToken)).refreshToken);
	await expect(pull()).rejects.toMatchObject({ code: 'unauthorized' });
});

test("they accept one edit to a version, and take each other's cursors", async () => {
	const { credentials, days, cursor, pull } = await withJournal(real);
	const syncs = [first, second].map((server) => server.connect(credentials).sync);
	const replies = await Promise.all(
		range(4).flatMap(() => syncs.map((sync) => sync.push({ records: [edited(days)] }))),
	);
	expect(replies.flatMap(({ accepted }) => accepted)).toHaveLength(1);
	expect(await syncs[1].pull(cursor)).toEqual(await pull(cursor));
});

test('they keep the same bytes for a key that both are sent at once', async () => {
	const [device, key] = [await withJournal(real), randomUUID()];
	const kept = await Promise.all(
		[real, twin].map(async ({ url }) => (await upload(url, device, key, url)).text()),
	);
	expect([real.url, twin.url]).toContain(kept[0]);
	expect(kept[1]).toBe(kept[0]);
});

test('one that is stopped during a download finishes it, and waits no longer', async () => {
	const leaving = await real.startTwin();
	const photo = new Uint8Array(LIMITS.blobBytes);
	const download = await upload(leaving.url, await withJournal(real), randomUUID(), photo);
	const [, bytes] = await Promise.all([leaving.close(), download.arrayBuffer()]);
	expect(bytes.byteLength).toBe(photo.length);
});

test('clean-ups that run at once remove what is due and nothing else', async () => {
	const device = await withJournal(real);
	const { days, push, email } = device;
	const [named, unnamed] = [randomUUID(), randomUUID()];
	for (const key of [named, unnamed]) await upload(twin.url, device, key, 'a photo');
	const kept = entry(days.id, { mediaKeys: [named] });
	await push([kept, deleted(entry(days.id))]);

	await Promise.all([31, 0, 0].flatMap((days) => [real.advanceDays(days), real.takeStock()]));
	expect(ids(await real.records(email))).toEqual([days.id, kept.id]);
	expect([...(await real.blobs(email)).keys()]).toEqual([named]);
});

test('one that is older than the database refuses to start', async () => {
	await real.pool.query(`
		insert into drizzle.__drizzle_migrations (hash, created_at)
		select 'later', max(created_at) + 1 from drizzle.__drizzle_migrations`);
	await expect(real.startTwin()).rejects.toThrow('A newer Clasp');
});
