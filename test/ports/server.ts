import { ApiError, BLOB_TYPE } from '@clasp/contract';
import { assert } from 'chai';
import { range } from 'es-toolkit';

import { type Server, UnreachableError } from '../../src/ports/server';
import { failureOf } from './support/outcomes';
import type { Suite } from './support/world';

const remoteKey = '5b0e7c1a-3f64-4d29-9a57-c2e8d41f6b03';
const EVERY_BYTE = new Uint8Array(range(256));
const PAGE = { records: [], cursor: 'next', remaining: 0 };

const json = (status: number, body: object) => ({
	status,
	headers: { 'content-type': 'application/json; charset=utf-8' },
	body: JSON.stringify(body),
});
const UNAUTHORIZED = json(401, { code: 'unauthorized', message: 'Sign in again' });

/** What captive portals and proxies say. */
const NOT_OURS = [
	{ status: 200, body: '<html>Welcome to the hotel</html>' },
	{ status: 302, body: '' },
	{ status: 401, body: '<html>Staff only</html>' },
	json(401, { code: 'gateway_auth', message: 'No' }),
	{ ...UNAUTHORIZED, status: 502 },
];

function connect(server: Server) {
	const refusedTokens: string[] = [];
	async function renew(token: string) {
		refusedTokens.push(token);
		return 'fresh';
	}
	return { refusedTokens, ...server.connect({ token: () => 'stale', renew }) };
}

export const server: Suite = {
	async 'JSON goes both ways in UTF-8, and a refusal keeps its code and words'(
		{ server },
		{ peer },
	) {
		const refusal = { code: 'not_found', message: 'There’s no 海 🌊' };
		await peer.answer(json(404, refusal));
		const failure = await failureOf(connect(server).management.deleteAccount('海 🌊'));
		assert.instanceOf(failure, ApiError);
		assert.include(failure, refusal);

		const [{ method, url, headers, body }] = await peer.requests();
		assert.deepEqual(
			[method, url, headers['content-type']],
			['DELETE', '/account', 'application/json'],
		);
		assert.deepEqual(JSON.parse(new TextDecoder().decode(body)), { confirm: '海 🌊' });
	},

	async 'a refused call is repeated with a renewed token'({ server }, { peer }) {
		const { sync, refusedTokens } = connect(server);
		await peer.answer(UNAUTHORIZED, json(200, PAGE));
		assert.deepEqual(await sync.pull('a+b'), PAGE);
		assert.deepEqual(refusedTokens, ['stale']);
		assert.deepEqual(
			(await peer.requests()).map(({ url, headers }) => `${url} ${headers.authorization}`),
			['/sync/pull?since=a%2Bb Bearer stale', '/sync/pull?since=a%2Bb Bearer fresh'],
		);
	},

	async 'a second refusal stands'({ server }, { peer }) {
		const { sync, refusedTokens } = connect(server);
		await peer.answer(UNAUTHORIZED);
		assert.include(await failureOf(sync.pull(null)), { code: 'unauthorized' });
		assert.deepEqual(refusedTokens, ['stale']);
	},

	async 'a reply that is not ours means unavailable'({ server }, { peer }) {
		const { sync, media, refusedTokens } = connect(server);
		for (const reply of NOT_OURS) {
			await peer.answer(reply);
			const calls = [
				sync.pull(null),
				media.download(remoteKey),
				server.auth.sendCode('writer@example.com'),
			];
			for (const failure of await Promise.all(calls.map(failureOf)))
				assert.include(failure, { code: 'unavailable' }, JSON.stringify(reply));
		}
		assert.deepEqual(refusedTokens, []);
	},

	async 'no network, or a reply that breaks off, means unreachable'({ server }, world) {
		const { sync, media } = connect(server);
		await world.peer.answer({
			headers: { 'content-type': BLOB_TYPE },
			body: '{"rec',
			breaksOff: true,
		});
		assert.instanceOf(await failureOf(sync.pull(null)), UnreachableError);
		assert.instanceOf(await failureOf(media.download(remoteKey)), UnreachableError);
		await world.peer.answer(json(200, PAGE));
		await world.setOnline(false);
		assert.instanceOf(await failureOf(sync.pull(null)), UnreachableError);
	},

	async 'a photo is uploaded byte for byte, without the buffer behind it'({ server }, { peer }) {
		await peer.answer(json(200, { remoteKey }));
		const view = new Uint8Array([9, ...EVERY_BYTE, 9]).subarray(1, -1);
		await connect(server).media.upload({ remoteKey }, view);

		const [{ url, headers, body }] = await peer.requests();
		const [, boundary] = headers['content-type'].split('multipart/form-data; boundary=');
		const form = String.fromCharCode(...body);
		assert.deepEqual([url, headers.authorization], ['/media', 'Bearer stale']);
		assert.include(form, `name="remoteKey"\r\n\r\n${remoteKey}\r\n--${boundary}\r\n`);
		assert.include(form, `\r\n\r\n${String.fromCharCode(...EVERY_BYTE)}\r\n--${boundary}--`);
	},

	async 'a photo is downloaded byte for byte, and a refusal is no photo'({ server }, { peer }) {
		const { media } = connect(server);
		const refusal = { code: 'not_found', message: 'No such photo' };
		await peer.answer(
			{ headers: { 'content-type': BLOB_TYPE }, body: EVERY_BYTE },
			json(404, refusal),
		);
		assert.deepEqual(await media.download(remoteKey), EVERY_BYTE);
		assert.include(await failureOf(media.download(remoteKey)), refusal);
	},
};
