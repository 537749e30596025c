import { emailStartSchema, emailVerifySchema, refreshSchema } from '@clasp/contract';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { sendCode, verifyCode } from './email-codes';
import { createSignInLimits } from './rate-limits';
import { refreshSession, revokeSession } from './sessions';

export function addAuthRoutes(api: Api, context: Context): void {
	const { codes, guesses } = createSignInLimits(context);

	api.post(
		'/auth/email/start',
		{ schema: { body: emailStartSchema } },
		async (request, reply) => {
			const attempt = { email: request.body.email, ip: request.ip };
			await codes.spend(attempt);
			try {
				await sendCode(context, attempt.email);
			} catch (error) {
				// Trying during a mail outage mustn't lock the writer out once it is over.
				await codes.refund(attempt);
				throw error;
			}
			return reply.code(202).send({});
		},
	);

	api.post('/auth/email/verify', { schema: { body: emailVerifySchema } }, async (request) => {
		const attempt = { email: request.body.email, ip: request.ip };
		await guesses.spend(attempt);
		const session = await verifyCode(context, attempt.email, request.body.code);
		await guesses.refund(attempt);
		return session;
	});

	api.post('/auth/refresh', { schema: { body: refreshSchema } }, (request) =>
		refreshSession(context, request.body.refreshToken),
	);

	api.post('/auth/sign-out', { schema: { body: refreshSchema } }, async (request, reply) => {
		await revokeSession(context, request.body.refreshToken);
		return reply.code(204).send();
	});
}
