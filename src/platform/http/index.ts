import {
	ApiError,
	ERROR_STATUS,
	planSchema,
	providersReplySchema,
	pullReplySchema,
	pushReplySchema,
	sessionSchema,
} from '@clasp/contract';

import type { AuthApi, Credentials, Server, SyncApi } from '@/ports/server';

import { createManagementApi, createResetApi } from './account';
import { createMediaApi } from './media';
import { acknowledgementSchema } from './reply';
import { createSend, type Send } from './send';

function createAuthApi(send: Send): AuthApi {
	return {
		sendCode: (email) =>
			send(
				{ method: 'POST', url: '/auth/email/start', data: { email } },
				acknowledgementSchema,
			),
		verifyCode: (email, code, deviceName) =>
			send(
				{ method: 'POST', url: '/auth/email/verify', data: { email, code, deviceName } },
				sessionSchema,
			),
		listProviders: async () =>
			(await send({ method: 'GET', url: '/auth/social/providers' }, providersReplySchema))
				.providers,
		redeemSocialCode: (data) =>
			send({ method: 'POST', url: '/auth/social', data }, sessionSchema),
		refresh: (refreshToken) =>
			send({ method: 'POST', url: '/auth/refresh', data: { refreshToken } }, sessionSchema),
		revoke: (refreshToken) =>
			send(
				{ method: 'POST', url: '/auth/sign-out', data: { refreshToken } },
				acknowledgementSchema,
			),
		checkAccount: (userId) =>
			send(
				{ method: 'POST', url: '/auth/check-account', data: { userId } },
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
			if (!(error instanceof ApiError && ERROR_STATUS[error.code] === 401)) throw error;
			return send({ ...call, token: await credentials.renew(token) }, schema);
		}
	};
}

export function createHttpServer(baseUrl: string): Server {
	const send = createSend(baseUrl);
	return {
		auth: createAuthApi(send),
		connect(credentials) {
			const sendAsUser = withBearer(send, credentials);
			return {
				sync: createSyncApi(sendAsUser),
				media: createMediaApi(sendAsUser),
				management: createManagementApi(sendAsUser),
				resets: createResetApi(sendAsUser),
				plan: {
					read: () => sendAsUser({ method: 'GET', url: '/account/plan' }, planSchema),
				},
			};
		},
	};
}
