import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { heads } from '../db/schema';

/**
 * Makes each device's next pull say that there is account news. It locks the user's head, so call it
 * before touching their other rows: taking locks in one order rules out deadlock.
 */
export async function markNews(tx: Transaction, userId: string): Promise<void> {
	await tx.update(heads).set({ news: randomUUID() }).where(eq(heads.userId, userId));
}
