import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { ERROR_STATUS } from '@clasp/contract';
import { noop } from 'es-toolkit';
import { expect } from 'vitest';
import type { z } from 'zod';

import { startRealServer } from '../support/real-server';

export interface Route {
	method: string;
	url: string;
	bodyLimit?: number;
	schema?: Partial<Record<'body' | 'params' | 'querystring', z.ZodObject>>;
}

export interface Call {
	method: string;
	path: string;
	headers?: Record<string, string | number>;
	body?: string | Uint8Array;
	/** Leaves the request unfinished, so that only a server that doesn't wait for the rest answers. */
	isEndless?: boolean;
}

/** Takes the routes from Fastify as they are added, so that a new one is tested without being listed. */
export async function startWithRoutes(options: Parameters<typeof startRealServer>[0]) {
	const routes: Route[] = [];
	const watch = ({ fastify }) =>
		fastify.addHook('onRoute', (route) => {
			for (const method of [route.method].flat())
				if (method !== 'HEAD') routes.push({ ...route, method });
		});
	subscribe('fastify.initialization', watch);
	const real = await startRealServer(options);
	unsubscribe('fastify.initialization', watch);
	return { real, routes };
}

/** Unlike `fetch`, this sends exactly what it is given. */
export async function send(url: string, { body, isEndless, headers, ...target }: Call) {
	const length = isEndless ? {} : { 'content-length': Buffer.byteLength(body ?? '') };
	const call = request(url, { ...target, headers: { ...length, ...headers } }).on('error', noop);
	call[isEndless ? 'write' : 'end'](body ?? '');
	const [reply] = await once(call, 'response');
	const answer = { status: reply.statusCode as number, text: await text(reply) };
	if (isEndless) call.destroy();
	return answer;
}

/** Checks that a refusal is in the contract's shape, and gives its code. */
export function codeOf({ status, text }: { status: number; text: string }) {
	const refusal = JSON.parse(text);
	expect(refusal).toEqual({
		code: expect.any(String),
		message: expect.stringMatching(/^.{8,200}$/),
	});
	expect(status).toBe(ERROR_STATUS[refusal.code]);
	return refusal.code;
}
