import { basename, extname } from 'node:path';

import { API_PATH } from '@clasp/contract';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { notFound } from './errors';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

function setHeaders(reply: FastifyReply, path: string): void {
	const isHashed = HASHED_NAME.test(basename(path));
	reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** A missing script must stay a 404, or the page would be cached in its place. */
function isAppRoute({ method, url, headers }: FastifyRequest): boolean {
	const [path = ''] = url.split('?');
	if (!['GET', 'HEAD'].includes(method) || API_PATH.test(path)) return false;
	return extname(path) === '' || (headers.accept ?? '').includes('text/html');
}

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
	await app.register(fastifyStatic, {
		root,
		preCompressed: true,
		cacheControl: false,
		setHeaders,
	});
	app.setNotFoundHandler((request, reply) =>
		isAppRoute(request) ? reply.sendFile('index.html') : notFound(),
	);
}
