import type { User } from '@clasp/contract';
import { eq } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { users } from '../db/schema';
import { startHistory } from '../sync/heads';
import { signInOver } from './rules';

export async function readUser(db: Database | Transaction, id: string): Promise<User> {
	const [row] = await db.select().from(users).where(eq(users.id, id));
	if (!row) throw signInOver();
	return {
		id: row.id,
		email: row.email,
		plan: row.plan,
		planRenewsAt: row.planRenewsAt?.toISOString() ?? null,
		createdAt: row.createdAt.toISOString(),
	};
}

/** Gives the id of the address's account, which its first sign-in makes. */
export async function ensureUser(tx: Transaction, email: string, now: Date): Promise<string> {
	const [created] = await tx
		.insert(users)
		.values({ email, createdAt: now })
		.onConflictDoNothing()
		.returning({ id: users.id });
	if (created) await startHistory(tx, created.id);
	const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
	if (!user) throw signInOver();
	return user.id;
}
