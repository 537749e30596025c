import { randomUUID } from 'node:crypto';

import type { LockName, Reset } from '@clasp/contract';
import { and, eq, ne } from 'drizzle-orm';

import type { Context } from '../context';
import { inTransaction, type Transaction } from '../db/database';
import { records, resets } from '../db/schema';
import { markNews } from './marker';
import { checkLock, describeReset, hasLock } from './rules';

const LOCK_COLUMNS = { protection: records.protection, buriedAt: records.buriedAt };

export async function requireLock({ db }: Context, userId: string, lock: LockName): Promise<void> {
	const [journal] = await db
		.select(LOCK_COLUMNS)
		.from(records)
		.where(and(eq(records.userId, userId), eq(records.id, lock.journalId)));
	checkLock(journal, lock);
}

export async function listResets({ db }: Context, userId: string): Promise<Reset[]> {
	const rows = await db
		.select({ reset: resets, ...LOCK_COLUMNS })
		.from(resets)
		.innerJoin(records, and(eq(records.userId, userId), eq(records.id, resets.journalId)))
		.where(eq(resets.userId, userId))
		.orderBy(resets.requestedAt);
	return rows.filter((row) => hasLock(row, row.reset)).map(({ reset }) => describeReset(reset));
}

/** Asking again for the same lock leaves the first wait running. */
export async function startReset(
	tx: Transaction,
	request: Omit<typeof resets.$inferInsert, 'id'>,
): Promise<void> {
	const reset = { ...request, id: randomUUID() };
	await markNews(tx, reset.userId);
	await tx
		.insert(resets)
		.values(reset)
		.onConflictDoUpdate({
			target: [resets.userId, resets.journalId],
			set: reset,
			setWhere: ne(resets.kdfSalt, reset.kdfSalt),
		});
}

export function cancelReset({ db }: Context, userId: string, id: string): Promise<void> {
	return inTransaction(db, async (tx) => {
		await markNews(tx, userId);
		await tx.delete(resets).where(and(eq(resets.userId, userId), eq(resets.id, id)));
	});
}
