import { and, eq, gt, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { grants, heads, sessions } from '../db/schema';
import { ago } from '../durations';
import type { Commit } from '../sync/rules/cursor';
import { refuseToken } from './refuse-token';
import { LAST_SEEN_MS, signInOver, TOKEN_MS } from './rules';
import { digest } from './secrets';
import { grantOfSession } from './sessions';

export interface Caller {
	readonly userId: string;
	readonly sessionId: string;
	/** Read along with the token, so that a pull with nothing new costs one query. */
	readonly head: Commit;
	readonly news: string;
}

/** Makes each route of `scope` check the bearer token before it reads a body. */
export function requireCaller(scope: FastifyInstance, { db, now, settings }: Context): void {
	const findCaller = db
		.select({
			userId: grants.userId,
			sessionId: grants.sessionId,
			head: { seq: heads.seq, token: heads.token },
			news: heads.news,
			seenAt: sessions.seenAt,
		})
		.from(grants)
		.innerJoin(heads, eq(heads.userId, grants.userId))
		.innerJoin(sessions, grantOfSession)
		.where(
			and(
				eq(grants.tokenHash, sql.placeholder('hash')),
				gt(grants.issuedAt, sql.placeholder('cutoff')),
			),
		)
		.prepare('find-caller');

	scope.decorateRequest('caller', null);
	scope.addHook('onRequest', async (request) => {
		const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
		if (!token) throw signInOver();
		const hash = digest(settings, token);
		const [caller] = await findCaller.execute({ hash, cutoff: ago(TOKEN_MS, now()) });
		if (!caller) return refuseToken(db, hash);
		if (caller.seenAt <= ago(LAST_SEEN_MS, now())) {
			const isOwn = and(
				eq(sessions.userId, caller.userId),
				eq(sessions.id, caller.sessionId),
			);
			await db.update(sessions).set({ seenAt: now() }).where(isOwn);
		}
		request.setDecorator<Caller>('caller', caller);
	});
}

export function callerOf(request: FastifyRequest): Caller {
	return request.getDecorator<Caller>('caller');
}
