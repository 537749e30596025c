import { idSchema, type LockName, lockNameSchema, resetRequestSchema } from '@clasp/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { callerOf } from '../auth/caller';
import { resetMail } from '../auth/code-mail';
import { type CodeUse, redeemCode, sendCode } from '../auth/email-codes';
import { readUser } from '../auth/users';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { cancelReset, listResets, requireLock, startReset } from './resets';
import { checkReady } from './rules';

const BY_ID = { schema: { params: z.object({ id: idSchema }) } };

export function addResetRoutes(api: Api, context: Context): void {
	async function codeUseFor(request: FastifyRequest, lock: LockName): Promise<CodeUse> {
		const { userId } = callerOf(request);
		await requireLock(context, userId, lock);
		const { email } = await readUser(context.db, userId);
		return { email, ip: request.ip, purpose: 'reset', subject: [lock.journalId, lock.kdfSalt] };
	}

	api.post(
		'/account/resets/code',
		{ schema: { body: lockNameSchema } },
		async (request, reply) => {
			await sendCode(context, await codeUseFor(request, request.body), resetMail);
			return reply.code(202).send({});
		},
	);

	api.post(
		'/account/resets',
		{ schema: { body: resetRequestSchema } },
		async (request, reply) => {
			const { code, ...lock } = request.body;
			const { userId } = callerOf(request);
			await redeemCode(context, { ...(await codeUseFor(request, lock)), code }, (tx) =>
				startReset(tx, { ...lock, userId, requestedAt: context.now() }),
			);
			return reply.code(204).send();
		},
	);

	api.delete('/account/resets/:id', BY_ID, async (request, reply) => {
		await cancelReset(context, callerOf(request).userId, request.params.id);
		return reply.code(204).send();
	});

	// This stores nothing, so it can be repeated. The change that the device then pushes ends the reset.
	api.post('/account/resets/:id/confirm', BY_ID, async (request, reply) => {
		const pending = await listResets(context, callerOf(request).userId);
		const reset = pending.find(({ id }) => id === request.params.id);
		checkReady(reset, context.now());
		return reply.code(204).send();
	});
}
