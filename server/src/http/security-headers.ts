import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";

export function securityHeaders(publicUrl: string): FastifyHelmetOptions {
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
