import { randomUUID } from 'node:crypto';

import type { Session, User } from '@clasp/contract';
import { and, desc, eq, gt, inArray, isNull, lt, ne, or } from 'drizzle-orm';

import { markNews } from '../account/marker';
import type { Context } from '../context';
import { inTransaction, type Transaction } from '../db/database';
import { grants, sessions } from '../db/schema';
import { ago } from '../durations';
import { refuseToken } from './refuse-token';
import { REFRESH_TOKEN_MS } from './rules';
import { digest, randomToken } from './secrets';
import { readUser } from './users';

/** Bounds what repeating one refresh can store. */
const SPARE_GRANTS = 32;

type Grant = typeof grants.$inferSelect;

export const grantOfSession = and(
	eq(grants.userId, sessions.userId),
	eq(grants.sessionId, sessions.id),
);

async function issueGrant(
	{ settings, now }: Context,
	tx: Transaction,
	user: User,
	place: Pick<Grant, 'sessionId' | 'generation'>,
): Promise<Session> {
	const token = randomToken();
	const refreshToken = randomToken();
	await tx.insert(grants).values({
		...place,
		userId: user.id,
		tokenHash: digest(settings, token),
		refreshHash: digest(settings, refreshToken),
		issuedAt: now(),
	});
	return { token, refreshToken, user };
}

/** Using a refresh token shows that it arrived, and only then do the ones before it stop working. */
async function retireGrantsBefore(tx: Transaction, used: Grant): Promise<void> {
	const others = and(
		eq(grants.userId, used.userId),
		eq(grants.sessionId, used.sessionId),
		ne(grants.serial, used.serial),
	);
	const surplus = tx
		.select({ serial: grants.serial })
		.from(grants)
		.where(others)
		.orderBy(desc(grants.serial))
		.offset(SPARE_GRANTS);
	const isRetired = or(lt(grants.generation, used.generation), inArray(grants.serial, surplus));
	await tx.delete(grants).where(and(others, isRetired));
}

/** Signs a device in, once it has proved whose it is. */
export async function openSession(
	context: Context,
	tx: Transaction,
	{ userId, deviceName }: { userId: string; deviceName: string },
): Promise<Session> {
	const now = context.now();
	await markNews(tx, userId);
	const user = await readUser(tx, userId);
	const id = randomUUID();
	await tx.insert(sessions).values({ userId, id, deviceName, createdAt: now, seenAt: now });
	return issueGrant(context, tx, user, { sessionId: id, generation: 0 });
}

export function refreshSession(context: Context, refreshToken: string): Promise<Session> {
	const now = context.now();
	const hash = digest(context.settings, refreshToken);
	const isLive = and(isNull(sessions.endedAt), gt(grants.issuedAt, ago(REFRESH_TOKEN_MS, now)));
	return inTransaction(context.db, async (tx) => {
		// This also locks the session, so its refreshes and its sign-out take turns.
		const [found] = await tx
			.update(sessions)
			.set({ seenAt: now })
			.from(grants)
			.where(and(grantOfSession, eq(grants.refreshHash, hash), isLive))
			.returning({ used: grants });
		if (!found) return refuseToken(tx, hash);

		const { userId, sessionId, generation } = found.used;
		await retireGrantsBefore(tx, found.used);
		const user = await readUser(tx, userId);
		return issueGrant(context, tx, user, { sessionId, generation: generation + 1 });
	});
}
