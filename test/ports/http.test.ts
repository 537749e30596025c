import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';

import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { createHttpServer } from '@/platform/http';
import { UnreachableError } from '@/ports/server';

import { serve } from './support/peer';

const PAGE = { records: [], cursor: 'next', remaining: 0 };

async function connectTo(listener?: RequestListener) {
	const { server: peer, url, close } = await serve(listener);
	onTestFinished(close);
	return { peer, ...createHttpServer(url).connect({ token: () => 'stale-token' }) };
}

afterEach(() => vi.useRealTimers());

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
