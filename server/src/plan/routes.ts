import { planSchema } from '@clasp/contract';

import { callerOf } from '../auth/caller';
import { readUser } from '../auth/users';
import type { Context } from '../context';
import type { Api } from '../http/api';

export function addPlanRoutes(api: Api, { db }: Context): void {
	api.get('/account/plan', async (request) =>
		planSchema.parse(await readUser(db, callerOf(request).userId)),
	);
}
