import { eq, sql } from 'drizzle-orm';

import { forgetAttempts } from '../auth/rate-limits';
import { digest } from '../auth/secrets';
import { readUser } from '../auth/users';
import type { Context } from '../context';
import { inTransaction, type Transaction } from '../db/database';
import {
	deletedTokens,
	emailCodes,
	grants,
	photoRemovals,
	records,
	sessions,
	users,
} from '../db/schema';
import { markNews } from './marker';
import { removePhotosOf } from './remove-photos';

async function keepTokenHashes(tx: Transaction, userId: string, now: Date): Promise<void> {
	// Waits for any refresh under way, whose new tokens must be told too.
	await tx.select().from(sessions).where(eq(sessions.userId, userId)).for('update');
	await tx.insert(deletedTokens).select(sql`
		select unnest(array[${grants.tokenHash}, ${grants.refreshHash}]), ${now}::timestamptz
		from ${grants} where ${eq(grants.userId, userId)}`);
}

/** All or nothing. Rows that aren't named here go with the user's, by their foreign keys. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
	const { db, now, settings } = context;
	await inTransaction(db, async (tx) => {
		await markNews(tx, userId);
		const emailHash = digest(settings, (await readUser(tx, userId)).email);
		await keepTokenHashes(tx, userId, now());
		// A device whose sign-in has ended has no token, and asks by the id.
		await tx.insert(deletedTokens).values({ hash: digest(settings, userId), deletedAt: now() });
		await tx.delete(records).where(eq(records.userId, userId));
		await tx.delete(users).where(eq(users.id, userId));
		await tx.delete(emailCodes).where(eq(emailCodes.emailHash, emailHash));
		await forgetAttempts(tx, emailHash);
		await tx.insert(photoRemovals).values({ userId });
	});
	await removePhotosOf(context, userId);
}
