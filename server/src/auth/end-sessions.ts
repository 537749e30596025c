import { and, eq, inArray, isNull, ne, type SQL } from 'drizzle-orm';

import { markNews } from '../account/marker';
import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { grants, sessions } from '../db/schema';
import type { Caller } from './caller';
import { digest } from './secrets';

function endSessions({ db, now }: Context, userId: string, which: SQL): Promise<void> {
	return inTransaction(db, async (tx) => {
		await markNews(tx, userId);
		const ended = await tx
			.update(sessions)
			.set({ endedAt: now() })
			.where(and(eq(sessions.userId, userId), isNull(sessions.endedAt), which))
			.returning({ id: sessions.id });
		const ids = ended.map(({ id }) => id);
		await tx
			.delete(grants)
			.where(and(eq(grants.userId, userId), inArray(grants.sessionId, ids)));
	});
}

export async function revokeSession(context: Context, refreshToken: string): Promise<void> {
	const hash = digest(context.settings, refreshToken);
	const [grant] = await context.db.select().from(grants).where(eq(grants.refreshHash, hash));
	if (grant) await endSessions(context, grant.userId, eq(sessions.id, grant.sessionId));
}

export function revokeOtherSessions(context: Context, caller: Caller): Promise<void> {
	return endSessions(context, caller.userId, ne(sessions.id, caller.sessionId));
}
