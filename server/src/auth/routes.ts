import {
	accountCheckSchema,
	emailStartSchema,
	emailVerifySchema,
	refreshSchema,
} from '@clasp/contract';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { signInMail } from './code-mail';
import { redeemCode, sendCode } from './email-codes';
import { revokeSession } from './end-sessions';
import { refuseIfDeleted } from './refuse-token';
import { digest } from './secrets';
import { openSession, refreshSession } from './sessions';
import { ensureUser } from './users';

export function addAuthRoutes(api: Api, context: Context): void {
	api.post(
		'/auth/email/start',
		{ schema: { body: emailStartSchema } },
		async ({ body, ip }, reply) => {
			await sendCode(context, { email: body.email, ip, purpose: 'sign-in' }, signInMail);
			return reply.code(202).send({});
		},
	);

	api.post('/auth/email/verify', { schema: { body: emailVerifySchema } }, ({ body, ip }) => {
		const { email, code, deviceName } = body;
		return redeemCode(context, { email, ip, purpose: 'sign-in', code }, async (tx) => {
			const userId = await ensureUser(tx, email, context.now());
			return openSession(context, tx, { userId, deviceName });
		});
	});

	api.post('/auth/refresh', { schema: { body: refreshSchema } }, (request) =>
		refreshSession(context, request.body.refreshToken),
	);

	api.post('/auth/sign-out', { schema: { body: refreshSchema } }, async (request, reply) => {
		await revokeSession(context, request.body.refreshToken);
		return reply.code(204).send();
	});

	api.post(
		'/auth/check-account',
		{ schema: { body: accountCheckSchema } },
		async ({ body }, reply) => {
			await refuseIfDeleted(context.db, digest(context.settings, body.userId));
			return reply.code(204).send();
		},
	);
}
