import { LIMITS, pullQuerySchema, pushRequestSchema } from '@clasp/contract';

import { callerOf } from '../auth/caller';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { pull } from './pull';
import { push } from './push';

export function addSyncRoutes(api: Api, context: Context): void {
	api.get('/sync/pull', { schema: { querystring: pullQuerySchema } }, async (request, reply) => {
		const body = await pull(context, callerOf(request), request.query.since);
		return reply.type('application/json').send(body);
	});

	api.post(
		'/sync/push',
		{ schema: { body: pushRequestSchema }, bodyLimit: LIMITS.pageBytes },
		async (request, reply) => {
			const body = await push(context, callerOf(request), request.body);
			return reply.type('application/json').send(body);
		},
	);
}
