import { eq } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { deletedTokens } from '../db/schema';
import { accountDeleted, signInOver } from './rules';

/** Throws if this is the hash of a deleted account's id, or of one of its tokens. */
export async function refuseIfDeleted(db: Database | Transaction, hash: string): Promise<void> {
	if ((await db.$count(deletedTokens, eq(deletedTokens.hash, hash))) > 0) throw accountDeleted();
}

/** Throws the reason why no live grant has a token or refresh token with this hash. */
export async function refuseToken(db: Database | Transaction, hash: string): Promise<never> {
	await refuseIfDeleted(db, hash);
	throw signInOver();
}
