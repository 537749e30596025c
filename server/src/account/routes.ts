import { accountDeletionSchema } from '@clasp/contract';

import { callerOf } from '../auth/caller';
import { revokeOtherSessions } from '../auth/end-sessions';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { deleteAccount } from './delete-account';
import { readNews } from './news';
import { addResetRoutes } from './reset-routes';

export function addAccountRoutes(api: Api, context: Context): void {
	api.get('/account/news', (request) => readNews(context, callerOf(request)));

	api.delete('/account/other-devices', async (request, reply) => {
		await revokeOtherSessions(context, callerOf(request));
		return reply.code(204).send();
	});

	api.delete('/account', { schema: { body: accountDeletionSchema } }, async (request, reply) => {
		await deleteAccount(context, callerOf(request).userId);
		return reply.code(204).send();
	});

	addResetRoutes(api, context);
}
