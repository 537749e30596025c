import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { LIMITS } from '@clasp/contract';
import { afterAll, expect, test } from 'vitest';

import { startRealServer } from '../support/real-server';
import { entry, post, withJournal } from './fixtures';

const SCRIPT = `entry-${'0a'.repeat(16)}.js`;
const DEV_ORIGIN = 'http://dev.example.com';
const webRoot = await mkdtemp(join(tmpdir(), 'clasp-web-'));
await writeFile(join(webRoot, 'index.html'), 'the page');
await writeFile(join(webRoot, 'sw.js'), 'the worker');
await writeFile(join(webRoot, SCRIPT), 'the script');
await writeFile(join(webRoot, `${SCRIPT}.br`), brotliCompressSync('the script'));

const real = await startRealServer({ webRoot, webOrigins: [DEV_ORIGIN] });
afterAll(() => Promise.all([real.close(), rm(webRoot, { recursive: true })]));
const device = await withJournal(real);
const bearer = { authorization: `Bearer ${device.session.token}` };

const get = (path: string, headers = {}) => fetch(real.url + path, { headers });
const push = (body: unknown, headers = {}) =>
	post(`${real.url}/sync/push`, body, { ...bearer, ...headers });

test.each([
	['no token', () => get('/sync/pull'), 401, 'unauthorized'],
	[
		'a refresh token as bearer',
		() => push({}, { authorization: `Bearer ${device.session.refreshToken}` }),
		401,
		'unauthorized',
	],
	['broken JSON', () => push('{"records":'), 400, 'invalid_request'],
	['the wrong shape', () => push({ records: 1 }), 400, 'invalid_request'],
	['deep nesting', () => push('['.repeat(1e5) + ']'.repeat(1e5)), 400, 'invalid_request'],
	[
		'another media type',
		() => push('<a/>', { 'content-type': 'text/xml' }),
		400,
		'invalid_request',
	],
	['a broken URL', () => get('/sync/%zz'), 400, 'invalid_request'],
	[
		'a long sign-in',
		() => post(`${real.url}/auth/email/start`, ' '.repeat(20_000)),
		413,
		'too_large',
	],
	['too many bytes', () => push(' '.repeat(LIMITS.pageBytes + 1)), 413, 'too_large'],
	['an unknown API path', () => get('/sync/other', { accept: 'text/html' }), 404, 'not_found'],
	['a missing script', () => get('/gone.js'), 404, 'not_found'],
])('%s gets a clear error', async (_case, send, status, code) => {
	const reply = await send();
	expect([reply.status, reply.headers.get('cache-control')]).toEqual([status, 'no-store']);
	expect(await reply.json()).toMatchObject({ code });
});

test.each([
	['/', 'the page', 'no-cache'],
	['/journals/1?tag=a.b', 'the page', 'no-cache'],
	['/sw.js', 'the worker', 'no-cache'],
	[`/${SCRIPT}`, 'the script', 'public, max-age=31536000, immutable'],
])('%s serves %s', async (path, body, caching) => {
	const reply = await get(path);
	expect([reply.status, await reply.text(), reply.headers.get('cache-control')]).toEqual([
		200,
		body,
		caching,
	]);
});

test('files and pages of records are sent compressed', async () => {
	await device.push([entry(device.days.id, { body: 'rain '.repeat(5000) })]);
	for (const path of [`/${SCRIPT}`, '/sync/pull']) {
		const reply = await get(path, { ...bearer, 'accept-encoding': 'br, gzip' });
		expect(reply.headers.get('content-encoding')).toBe('br');
		expect(await reply.text()).toMatch(/the script|rain rain/);
	}
});

test('the content security policy is strict, and works over plain HTTP', async () => {
	const policy = (await get('/')).headers.get('content-security-policy');
	expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
	expect(policy).not.toMatch(/upgrade-insecure-requests|https?:|\*/);
});

test('only the listed origins may call from another page', async () => {
	const allowed = async (origin: string) =>
		(await get('/sync/pull', { origin })).headers.get('access-control-allow-origin');
	expect(await allowed(DEV_ORIGIN)).toBe(DEV_ORIGIN);
	expect(await allowed('http://other.example.com')).toBeNull();
});
