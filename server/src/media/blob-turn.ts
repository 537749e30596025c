import { eq } from 'drizzle-orm';

import { type Database, inTransaction, type Transaction } from '../db/database';
import { heads } from '../db/schema';

/** A transaction in turn with the user's pushes, which may wait on the blob store before it commits. */
export function takeBlobTurn(
	db: Database,
	userId: string,
	work: (tx: Transaction) => Promise<void>,
): Promise<void> {
	return inTransaction(db, async (tx) => {
		await tx.select().from(heads).where(eq(heads.userId, userId)).for('update');
		await work(tx);
	});
}
