import type { FastifyInstance } from 'fastify';
import helmet, { type HelmetOptions } from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

function policyFor(publicUrl: string): HelmetOptions {
	return {
		strictTransportSecurity: new URL(publicUrl).protocol === 'https:',
		xFrameOptions: { action: 'deny' },
		contentSecurityPolicy: {
			useDefaults: false,
			directives: {
				defaultSrc: [SELF],
				// SQLite and Argon2id are WebAssembly.
				scriptSrc: [SELF, "'wasm-unsafe-eval'"],
				workerSrc: [SELF, 'blob:'],
				// React Native for Web writes its styles into the page.
				styleSrc: [SELF, "'unsafe-inline'"],
				imgSrc: [SELF, 'blob:', 'data:'],
				connectSrc: [SELF, 'blob:', 'data:'],
				objectSrc: [NONE],
				baseUri: [NONE],
				formAction: [SELF],
				frameAncestors: [NONE],
			},
		},
	};
}

/** Helmet is set up once here. Its Fastify plugin would do that again for every request. */
export function addSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
	const setHeaders = helmet(policyFor(publicUrl));
	app.addHook('onRequest', (request, reply, done) =>
		setHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined)),
	);
}
