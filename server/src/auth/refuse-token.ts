import { eq } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database';
import { deletedTokens } from '../db/schema';
import { accountDeleted, signInOver } from './rules';

/** Throws the reason why no live grant has a token or refresh token with this hash. */
export async function refuseToken(db: Database | Transaction, hash: string): Promise<never> {
	const isDeleted = (await db.$count(deletedTokens, eq(deletedTokens.hash, hash))) > 0;
	throw isDeleted ? accountDeleted() : signInOver();
}
