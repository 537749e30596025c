import { ApiError, pullReplySchema, pushReplySchema, sessionSchema } from '@clasp/contract';
import { z } from 'zod';

import type { AuthApi, Credentials, Server, SyncApi } from '@/ports/server';

import { createMediaApi } from './media';
import { createSend, type Send } from './send';

/** An empty body or JSON, which a captive portal's page with a 200 is not. */
const acknowledgementSchema = z
	.union([z.literal(''), z.object({})])
	.nullish()
	.transform(() => undefined);

function createAuthApi(send: Send): AuthApi {
	return {
		sendCode: (email) =>
			send(
				{ method: 'POST', url: '/auth/email/start', data: { email } },
				acknowledgementSchema,
			),
		verifyCode: (email, code) =>
			send(
				{ method: 'POST', url: '/auth/email/verify', data: { email, code } },
				sessionSchema,
			),
		refresh: (refreshToken) =>
			send({ method: 'POST', url: '/auth/refresh', data: { refreshToken } }, sessionSchema),
		revoke: (refreshToken) =>
			send(
				{ method: 'POST', url: '/auth/sign-out', data: { refreshToken } },
				acknowledgementSchema,
			),
	};
}

function createSyncApi(send: Send): SyncApi {
	return {
		pull: (since) =>
			send({ method: 'GET', url: '/sync/pull', params: { since } }, pullReplySchema),
		push: (data) => send({ method: 'POST', url: '/sync/push', data }, pushReplySchema),
	};
}

function withBearer(send: Send, credentials: Credentials): Send {
	return async (call, schema) => {
		const token = credentials.token();
		try {
			return await send({ ...call, token }, schema);
		} catch (error) {
			if (!(error instanceof ApiError && error.code === 'unauthorized')) throw error;
			return send({ ...call, token: await credentials.renew(token) }, schema);
		}
	};
}

export function createHttpServer(baseUrl: string): Server {
	const send = createSend(baseUrl);
	return {
		auth: createAuthApi(send),
		connect: (credentials) => ({
			sync: createSyncApi(withBearer(send, credentials)),
			media: createMediaApi(withBearer(send, credentials)),
		}),
	};
}
