import { lt } from 'drizzle-orm';

import type { Database } from '../db/database';
import {
	deletedTokens,
	emailCodes,
	providerVisits,
	rateLimits,
	sessions,
	socialCodes,
} from '../db/schema';
import { ago } from '../durations';
import {
	CODE_MS,
	ENDED_SESSION_MS,
	PROVIDER_VISIT_MS,
	REFRESH_TOKEN_MS,
	SOCIAL_CODE_MS,
} from './rules';

const LIFETIMES = [
	[emailCodes.sentAt, CODE_MS],
	[providerVisits.startedAt, PROVIDER_VISIT_MS],
	[socialCodes.issuedAt, SOCIAL_CODE_MS],
	[sessions.seenAt, REFRESH_TOKEN_MS],
	[sessions.endedAt, ENDED_SESSION_MS],
	[deletedTokens.deletedAt, REFRESH_TOKEN_MS],
] as const;

export async function purgeSignIns(db: Database, now: Date): Promise<void> {
	for (const [since, lifetime] of LIFETIMES) {
		await db.delete(since.table).where(lt(since, ago(lifetime, now)));
	}
	await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
