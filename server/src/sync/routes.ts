import { LIMITS, pullQuerySchema, pushRequestSchema } from '@clasp/contract';

import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { pull } from './pull';
import { push } from './push';

export function addSyncRoutes(api: Api, context: Context): void {
	api.get('/sync/pull', { schema: { querystring: pullQuerySchema } }, async (request, reply) => {
		const text = await pull(context, callerOf(request), request.query.since);
		return reply.type('application/json').send(Buffer.from(text));
	});

	api.post(
		'/sync/push',
		{ schema: { body: pushRequestSchema }, bodyLimit: LIMITS.pageBytes },
		async (request, reply) => {
			const text = await push(context, callerOf(request), request.body);
			return reply.type('application/json').send(Buffer.from(text));
		},
	);
}
