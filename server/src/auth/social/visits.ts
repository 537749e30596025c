import type { SocialStart } from '@clasp/contract';
import { and, eq, gt } from 'drizzle-orm';

import type { Context } from '../../context';
import { providerVisits } from '../../db/schema';
import { ago } from '../../durations';
import { PROVIDER_VISIT_MS } from '../rules';
import { digest, randomToken } from '../secrets';
import type { Checks } from './provider';

/** Derived from the state with the server's secret, so that the database holds none of them. */
export function checksFor({ settings }: Context, state: string): Checks {
	return {
		state,
		nonce: digest(settings, 'nonce', state),
		verifier: digest(settings, 'verifier', state),
	};
}

/** Keeps the app's request while the writer is at the provider. Gives the state that finds it. */
export async function beginVisit(
	{ db, now, settings }: Context,
	request: SocialStart,
): Promise<string> {
	const state = randomToken();
	const stateHash = digest(settings, state);
	await db.insert(providerVisits).values({ stateHash, request, startedAt: now() });
	return state;
}

/** Null if the state is unknown, too old or already used. */
export async function endVisit(
	{ db, now, settings }: Context,
	state: string,
): Promise<SocialStart | null> {
	const isRecent = gt(providerVisits.startedAt, ago(PROVIDER_VISIT_MS, now()));
	const [visit] = await db
		.delete(providerVisits)
		.where(and(eq(providerVisits.stateHash, digest(settings, state)), isRecent))
		.returning();
	return visit?.request ?? null;
}
