import type { AccountNews } from '@clasp/contract';
import { eq } from 'drizzle-orm';

import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { sessions } from '../db/schema';
import { listResets } from './resets';
import { describeDevice } from './rules';

/** The marker was read before the rest, so a change in between shows as news again. */
export async function readNews(context: Context, caller: Caller): Promise<AccountNews> {
	const stored = await context.db
		.select()
		.from(sessions)
		.where(eq(sessions.userId, caller.userId))
		.orderBy(sessions.createdAt);
	return {
		marker: caller.news,
		now: context.now().toISOString(),
		devices: stored.map((session) => describeDevice(session, caller.sessionId)),
		resets: await listResets(context, caller.userId),
	};
}
