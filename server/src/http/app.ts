import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { addAccountRoutes } from '../account/routes';
import { requireCaller } from '../auth/caller';
import { addAuthRoutes } from '../auth/routes';
import { addSocialRoutes } from '../auth/social/routes';
import type { Context } from '../context';
import { MINUTE_MS } from '../durations';
import { addMediaRoutes } from '../media/routes';
import { addPlanRoutes } from '../plan/routes';
import { addSyncRoutes } from '../sync/routes';
import { notFound, refuseUnreadable, sendError } from './errors';
import { parseJsonBodies } from './json-body';
import { type LoggerOption, loggerOptions, OneLineLog } from './logging';
import { addSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

export interface AppOptions {
	/** The absolute path of the built web app. Without it, only the API is served. */
	readonly webRoot?: string;
	/** Other origins whose pages may call the API. */
	readonly webOrigins?: readonly string[];
	/** Silent when left out. */
	readonly logger?: LoggerOption;
}

function createFastify({ settings }: Context, logger?: LoggerOption): FastifyInstance {
	const app = Fastify({
		logger: loggerOptions(logger),
		logController: new OneLineLog(),
		trustProxy: settings.TRUSTED_PROXIES,
		bodyLimit: 16 * 1024,
		requestTimeout: 10 * MINUTE_MS,
		// Fastify's own refusal isn't in the contract's shape, and the database is still open.
		return503OnClosing: false,
		frameworkErrors: sendError,
		clientErrorHandler: refuseUnreadable,
	});
	parseJsonBodies(app);
	app.setValidatorCompiler(validatorCompiler);
	app.setErrorHandler(sendError);
	app.addHook('onSend', (_request, reply, _payload, done) => {
		if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
		if (!app.server.listening) reply.header('connection', 'close');
		done();
	});
	app.addHook('onResponse', (request, _reply, done) => {
		// Kept alive, the connection of a reply that began earlier would hold up a shutdown.
		if (!app.server.listening) request.socket.end();
		done();
	});
	return app;
}

async function addSignedInRoutes(scope: FastifyInstance, context: Context): Promise<void> {
	// Large chunks and the fastest levels, or compressing a page takes longer than sending it.
	const chunkSize = 512 * 1024;
	await scope.register(compress, {
		globalDecompression: false,
		encodings: ['br', 'gzip'],
		threshold: 8 * 1024,
		brotliOptions: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 0 } },
		zlibOptions: { chunkSize, level: 1 },
	});
	requireCaller(scope, context);
	addAccountRoutes(scope, context);
	addSyncRoutes(scope, context);
	addPlanRoutes(scope, context);
	await scope.register((inner) => addMediaRoutes(inner, context));
}

export async function buildApp(context: Context, options: AppOptions): Promise<FastifyInstance> {
	const app = createFastify(context, options.logger);
	addSecurityHeaders(app, context.settings.PUBLIC_URL);
	if (options.webOrigins) {
		const methods = ['GET', 'POST', 'DELETE'];
		await app.register(cors, { origin: [...options.webOrigins], methods, maxAge: 3600 });
	}

	app.get('/health', { logLevel: 'warn' }, async () => {
		await context.db.execute('select 1');
		return { status: 'ok' };
	});
	addAuthRoutes(app, context);
	addSocialRoutes(app, context, options.webOrigins);
	await app.register((scope) => addSignedInRoutes(scope, context));

	if (options.webRoot) await serveWebApp(app, options.webRoot);
	else app.setNotFoundHandler(notFound);
	return app;
}
