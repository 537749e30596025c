import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { METHODS } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { blobFieldsSchema, LIMITS } from '@clasp/contract';
import { mapValues, range, without } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { deleted, edited, encryption, entry, journal, withJournal } from './fixtures';
import { nearMisses } from './near-misses';
import { type Call, codeOf, type Route, send, startWithRoutes } from './routes';

const OPEN_TO_ALL = /^\/(auth\/|health$|\*$)/;
const JSON_TYPE = { 'content-type': 'application/json' };
const SECRET = 'my-secret-place';

let log = '';
const webRoot = await mkdtemp(join(tmpdir(), 'clasp-web-'));
await writeFile(join(webRoot, 'index.html'), 'the page');
const logger = { stream: { write: (line) => (log += line) } };
const { real, routes } = await startWithRoutes({ webRoot, logger });
afterAll(() => Promise.all([real.close(), rm(webRoot, { recursive: true })]));

const bearerOf = ({ session }) => ({ authorization: `Bearer ${session.token}` });
const textsOf = (fields) =>
	mapValues({ ...fields }, (value) =>
		typeof value === 'string' ? value : JSON.stringify(value),
	);

async function formOf(fields, file = new Blob([SECRET])) {
	const form = new FormData();
	for (const [name, value] of Object.entries({ ...textsOf(fields), file }))
		form.append(name, value);
	const encoded = new Response(form);
	const headers = Object.fromEntries(encoded.headers);
	return { headers, body: Buffer.from(await encoded.arrayBuffer()) };
}

function call({ method, url }: Route, device, parts: Partial<Call> = {}) {
	const path = url.replace(/:\w+/, remoteKey);
	const headers = { ...(device && bearerOf(device)), ...parts.headers };
	return send(real.url, { method, path, ...parts, headers });
}

const UPLOAD = { method: 'POST', url: '/media' };
const lock = encryption();
const { keyId, kdfSalt } = lock;
const owner = await withJournal(real, lock);
const journalId = owner.days.id;
const remoteKey = randomUUID();
const page = entry(journalId, { keyId, body: SECRET, mediaKeys: [remoteKey] });
await owner.push([page]);
await call(UPLOAD, owner, await formOf({ remoteKey, journalId, keyId }));
await owner.resets.sendCode({ journalId, kdfSalt });
const code = real.lastCode(owner.email);
await owner.resets.start({ journalId, kdfSalt }, code);

const belongings = async () => ({
	...(await owner.pullAll()),
	blobs: await real.blobs(owner.email),
	resets: (await real.pool.query('table resets')).rows,
});
const before = await belongings();
const KNOWN = [
	...[journalId, remoteKey, keyId, before.resets[0].id, kdfSalt, owner.cursor, code],
	...['ada@example.com', 'DELETE', 'S256', 'A'.repeat(43), 'clasp://sign-in', [remoteKey]],
	...[[edited(page, { body: 'Other' })], [deleted(page), deleted(owner.days)]],
];

async function encode({ url }: Route, { params, query, body }) {
	const [param = ''] = Object.values(textsOf(params));
	const segment = new URLSearchParams({ '': param }).toString().slice(1);
	const path = `${url.replace(/:\w+/, segment)}?${new URLSearchParams(textsOf(query))}`;
	if (url === UPLOAD.url) return { path, ...(await formOf(body, new Blob(['other']))) };
	return { path, body: JSON.stringify(body), headers: body === undefined ? {} : JSON_TYPE };
}

function expectHarmless(answer) {
	expect(answer.status).toBeLessThan(500);
	expect(answer.text).not.toContain(SECRET);
	if (answer.status >= 400) codeOf(answer);
}

describe.each(routes)('$method $url', (route) => {
	const { method, url, schema = {}, bodyLimit = 16 * 1024 } = route;
	const announcing = (bytes) => ({
		isEndless: true,
		headers: { ...JSON_TYPE, 'content-length': bytes },
	});

	if (!OPEN_TO_ALL.test(url)) {
		test('refuses a caller with no token before it reads a body', async () => {
			for (const caller of [null, { session: { token: SECRET } }]) {
				const answer = await call(route, caller, announcing(LIMITS.pageBytes));
				expect(codeOf(answer)).toBe('unauthorized');
			}
		});
	}

	if (method !== 'GET') {
		test('refuses too long a body before it reads it', async () => {
			expect(codeOf(await call(route, owner, announcing(bodyLimit + 1)))).toBe('too_large');
		});
	}

	test("comes to no harm from another user's ids, odd values or stray bytes", async () => {
		const other = await withJournal(real);
		const known = [
			...KNOWN,
			other.days.id,
			other.cursor,
			[journal(lock), entry(other.days.id)],
		];
		const shaped = fc.record({
			params: nearMisses(schema.params, known),
			query: nearMisses(schema.querystring, known),
			body: nearMisses(url === UPLOAD.url ? blobFieldsSchema : schema.body, known),
		});
		const types = ['application/json', 'text/plain', 'multipart/form-data; boundary=a', ';'];
		const stray = fc.record({
			path: fc.webSegment().map((end) => `${url.replace(/:\w+|\*/, () => end)}?${SECRET}`),
			headers: fc.record({ 'content-type': fc.constantFrom(...types) }),
			body: fc.oneof(fc.uint8Array(), fc.json()),
		});
		const property = fc.asyncProperty(fc.oneof(shaped, shaped, stray), async (input) =>
			expectHarmless(
				await call(route, other, 'path' in input ? input : await encode(route, input)),
			),
		);
		await fc.assert(property, { numRuns: 30 });
		expect(await belongings()).toEqual(before);
	});
});

test.each([
	['a broken escape', { path: `/media/%zz?${SECRET}` }],
	['a NUL in a path', { path: `/%00${SECRET}.js` }],
	['a path out of the web folder', { path: `/../${SECRET}.js` }],
	['a long id', { path: `/media/${SECRET.repeat(50)}` }],
	['a long file name', { path: `/${SECRET.repeat(50)}.js` }],
	['a long query', { path: `/sync/pull?since=${SECRET.repeat(2000)}` }],
	['a length that is no number', { headers: { 'content-length': SECRET } }],
	['a range past the end', { path: '/index.html', headers: { range: 'bytes=900-' } }],
])('%s gets a clear error', async (_case, parts) => {
	const answer = await call({ method: 'GET', url: '/sync/pull' }, owner, parts);
	expect(['invalid_request', 'not_found', 'too_large']).toContain(codeOf(answer));
});

test('a method that a route lacks gets a clear error', async () => {
	for (const method of without(METHODS, 'GET', 'HEAD', 'CONNECT')) {
		const answer = await call({ method, url: `/sync/pull?${SECRET}` }, owner);
		expect(['invalid_request', 'not_found']).toContain(codeOf(answer));
	}
});

test('a missing field is named', async () => {
	const parts = { headers: JSON_TYPE, body: '{}' };
	const answer = await call({ method: 'POST', url: '/auth/refresh' }, null, parts);
	expect(answer.text).toContain('refreshToken');
});

test('an upload is refused as soon as it passes the limit', async () => {
	const file = new Blob([new Uint8Array(LIMITS.blobBytes + 2000)]);
	const { headers, body } = await formOf({ remoteKey: randomUUID(), journalId, keyId }, file);
	const parts = { headers, body: body.subarray(0, -1000), isEndless: true };
	expect(codeOf(await call(UPLOAD, owner, parts))).toBe('too_large');
	expect(await belongings()).toEqual(before);
});

test('a page of the fullest entries, whose text looks like JSON, is within the limits', async () => {
	const { push, days } = await withJournal(real);
	const many = (count, value: unknown = remoteKey) => range(count).map(() => value);
	const keys = { id: remoteKey, keyId: null, remoteKey, thumbnailKey: remoteKey };
	const data = {
		body: `"${',[{'.repeat(100)}\\`,
		tags: many(LIMITS.tagsPerEntry, ',,,,'),
		photos: many(LIMITS.photosPerEntry, { ...keys, width: 1, height: 1, bytes: 1 }),
		mediaKeys: many(2 * LIMITS.photosPerEntry),
	};
	const replaces = many(LIMITS.changeIds);
	const records = range(LIMITS.pageRecords).map(() => ({ ...entry(days.id, data), replaces }));
	expect((await push(records)).accepted).toHaveLength(LIMITS.pageRecords);
});

test('the log of all this is JSON, with no writing, address, id, code or token', () => {
	const lines = log.trim().split('\n');
	const logged = new Set(lines.map((line) => JSON.parse(line).req?.route));
	expect(routes.map(({ url }) => url).filter((url) => !logged.has(url))).toEqual(['/health']);
	const { token, refreshToken } = owner.session;
	const secrets = [
		SECRET,
		'example.com',
		`["=]${code}`,
		token,
		refreshToken,
		remoteKey,
		journalId,
	];
	const pattern = new RegExp(secrets.join('|'));
	expect(lines.find((line) => pattern.test(line))).toBeUndefined();
});
