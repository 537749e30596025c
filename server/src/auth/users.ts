import type { User } from '@clasp/contract';
import { eq, type SQL } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { users } from '../db/schema';
import { startHistory } from '../sync/heads';
import { signInOver } from './rules';

export async function readUser(tx: Transaction, where: SQL): Promise<User> {
	const [row] = await tx.select().from(users).where(where);
	if (!row) throw signInOver();
	return {
		id: row.id,
		email: row.email,
		plan: row.plan,
		planRenewsAt: row.planRenewsAt?.toISOString() ?? null,
		createdAt: row.createdAt.toISOString(),
	};
}

/** The first sign-in with an address makes its account. */
export async function ensureUser(tx: Transaction, email: string, now: Date): Promise<User> {
	const [created] = await tx
		.insert(users)
		.values({ email, createdAt: now })
		.onConflictDoNothing()
		.returning({ id: users.id });
	if (created) await startHistory(tx, created.id);
	return readUser(tx, eq(users.email, email));
}
