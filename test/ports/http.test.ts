import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';

import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { createHttpServer } from '@/platform/http';
import { UnreachableError } from '@/ports/server';

const PAGE = { records: [], cursor: 'next', remaining: 0 };
const UNAUTHORIZED = JSON.stringify({ code: 'unauthorized', message: 'Sign in again' });

async function connectTo(listener?: RequestListener) {
	const peer = createServer(listener);
	await once(peer.listen(0, '127.0.0.1'), 'listening');
	onTestFinished(() => peer.close().closeAllConnections());
	const server = createHttpServer(`http://127.0.0.1:${(peer.address() as AddressInfo).port}`);
	const renew = vi.fn(async () => 'fresh-token');
	return {
		peer,
		renew,
		auth: server.auth,
		...server.connect({ token: () => 'stale-token', renew }),
	};
}

afterEach(() => vi.useRealTimers());

test('a refused call is repeated with a renewed token', async () => {
	const { sync, renew } = await connectTo(({ headers }, response) => {
		if (headers.authorization === 'Bearer fresh-token') response.end(JSON.stringify(PAGE));
		else response.writeHead(401).end(UNAUTHORIZED);
	});
	expect(await sync.pull(null)).toEqual(PAGE);
	expect(renew.mock.calls).toEqual([['stale-token']]);
});

test('a second refusal stands', async () => {
	const { sync, renew } = await connectTo((_, response) =>
		response.writeHead(401).end(UNAUTHORIZED),
	);
	await expect(sync.pull(null)).rejects.toMatchObject({ code: 'unauthorized' });
	expect(renew).toHaveBeenCalledOnce();
});

test.each([
	[200, '<html>Welcome to the hotel</html>'],
	[302, ''],
	[401, '<html>Staff only</html>'],
	[401, '{"code":"gateway_auth","message":"No"}'],
	[502, UNAUTHORIZED],
])('a %i that is not ours (%s) means unavailable', async (status, body) => {
	const { auth, sync, media, renew } = await connectTo((_, response) =>
		response.writeHead(status).end(body),
	);
	await expect(sync.pull(null)).rejects.toMatchObject({ code: 'unavailable' });
	await expect(media.download(crypto.randomUUID())).rejects.toMatchObject({
		code: 'unavailable',
	});
	await expect(auth.sendCode('writer@example.com')).rejects.toMatchObject({
		code: 'unavailable',
	});
	expect(renew).not.toHaveBeenCalled();
});

test('a reply that breaks off is unreachable, and the error holds no token or writing', async () => {
	const { sync } = await connectTo((_, response) =>
		response.write('{"acc', () => response.destroy()),
	);
	const error = await sync.push({ records: ['dear diary'] }).catch((thrown) => thrown);
	expect(error).toBeInstanceOf(UnreachableError);
	expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/stale-token|dear diary/);
});

test('a silent server is given up on', async () => {
	const { sync, peer } = await connectTo();
	vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
	const outcome = sync.pull(null).catch((thrown) => thrown);
	await once(peer, 'request');
	vi.advanceTimersByTime(30_000);
	expect(await outcome).toBeInstanceOf(UnreachableError);
});

test('a reply that keeps trickling in may take minutes', async () => {
	const { sync, peer } = await connectTo();
	const letItArrive = sleep.bind(null, 100);
	vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
	const outcome = sync.pull(null).catch((thrown) => thrown);
	const [, response] = await once(peer, 'request');
	for (let seconds = 0; seconds < 120; seconds += 8) {
		response.write(' ');
		await letItArrive();
		vi.advanceTimersByTime(8000);
	}
	response.end(JSON.stringify(PAGE));
	expect(await outcome).toEqual(PAGE);
});
