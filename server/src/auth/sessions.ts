import { randomUUID } from 'node:crypto';

import type { Session, User } from '@clasp/contract';
import { and, desc, eq, exists, gt, inArray, lt, ne, or } from 'drizzle-orm';

import type { Context } from '../context';
import { inTransaction, type Transaction } from '../db/database';
import { grants, sessions, users } from '../db/schema';
import { ago } from '../durations';
import { REFRESH_TOKEN_MS, signInOver } from './rules';
import { digest, randomToken } from './secrets';
import { ensureUser, readUser } from './users';

/** Bounds what repeating one refresh can store. */
const SPARE_GRANTS = 32;

type Grant = typeof grants.$inferSelect;

const grantOfSession = and(eq(grants.userId, sessions.userId), eq(grants.sessionId, sessions.id));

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

/** Signs a device in, once `email` is proven. */
export async function openSession(
	context: Context,
	tx: Transaction,
	email: string,
): Promise<Session> {
	const now = context.now();
	const user = await ensureUser(tx, email, now);
	const id = randomUUID();
	await tx.insert(sessions).values({ userId: user.id, id, createdAt: now, refreshedAt: now });
	return issueGrant(context, tx, user, { sessionId: id, generation: 0 });
}

export function refreshSession(context: Context, refreshToken: string): Promise<Session> {
	const now = context.now();
	const isPresented = eq(grants.refreshHash, digest(context.settings, refreshToken));
	return inTransaction(context.db, async (tx) => {
		// This also locks the session, so its refreshes and its sign-out take turns.
		const [found] = await tx
			.update(sessions)
			.set({ refreshedAt: now })
			.from(grants)
			.where(
				and(grantOfSession, isPresented, gt(grants.issuedAt, ago(REFRESH_TOKEN_MS, now))),
			)
			.returning({ used: grants });
		if (!found) throw signInOver();

		const { userId, sessionId, generation } = found.used;
		await retireGrantsBefore(tx, found.used);
		const user = await readUser(tx, eq(users.id, userId));
		return issueGrant(context, tx, user, { sessionId, generation: generation + 1 });
	});
}

export async function revokeSession(
	{ db, settings }: Context,
	refreshToken: string,
): Promise<void> {
	const presented = db
		.select()
		.from(grants)
		.where(and(grantOfSession, eq(grants.refreshHash, digest(settings, refreshToken))));
	await db.delete(sessions).where(exists(presented));
}
