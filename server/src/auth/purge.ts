import { lt } from 'drizzle-orm';

import type { Database } from '../db/database';
import { rateLimits, sessions, signInCodes } from '../db/schema';
import { ago } from '../durations';
import { CODE_MS, REFRESH_TOKEN_MS } from './rules';

export async function purgeSignIns(db: Database, now: Date): Promise<void> {
	await db.delete(signInCodes).where(lt(signInCodes.sentAt, ago(CODE_MS, now)));
	await db.delete(sessions).where(lt(sessions.refreshedAt, ago(REFRESH_TOKEN_MS, now)));
	await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
