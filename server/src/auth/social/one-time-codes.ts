import type { Session, SocialSignIn } from '@clasp/contract';
import { and, eq, gt } from 'drizzle-orm';
import { calculatePKCECodeChallenge } from 'openid-client';

import type { Context } from '../../context';
import { inTransaction, type Transaction } from '../../db/database';
import { identities, socialCodes } from '../../db/schema';
import { ago } from '../../durations';
import { SOCIAL_CODE_MS, socialCodeExpired } from '../rules';
import { digest, randomToken } from '../secrets';
import { openSession } from '../sessions';
import { ensureUser } from '../users';
import type { Identity } from './provider';

/** A known identity keeps its account whatever its address becomes. A new one needs a verified address. */
async function userIdFor(tx: Transaction, identity: Identity, now: Date): Promise<string | null> {
	const { issuer, subject, verifiedEmail } = identity;
	const [known] = await tx
		.select()
		.from(identities)
		.where(and(eq(identities.issuer, issuer), eq(identities.subject, subject)));
	if (known) return known.userId;
	if (verifiedEmail === null) return null;

	const userId = await ensureUser(tx, verifiedEmail, now);
	await tx.insert(identities).values({ userId, issuer, subject }).onConflictDoNothing();
	return userId;
}

/** A code for the holder of the challenge's verifier, or null if the identity gets no account. */
export function issueSocialCode(
	{ db, now, settings }: Context,
	identity: Identity,
	challenge: string,
): Promise<string | null> {
	return inTransaction(db, async (tx) => {
		const userId = await userIdFor(tx, identity, now());
		if (userId === null) return null;
		const code = randomToken();
		const codeHash = digest(settings, code, challenge);
		await tx.insert(socialCodes).values({ userId, codeHash, issuedAt: now() });
		return code;
	});
}

export async function redeemSocialCode(context: Context, request: SocialSignIn): Promise<Session> {
	const { db, now, settings } = context;
	const challenge = await calculatePKCECodeChallenge(request.codeVerifier);
	const isPresented = eq(socialCodes.codeHash, digest(settings, request.code, challenge));
	return inTransaction(db, async (tx) => {
		const [issued] = await tx
			.delete(socialCodes)
			.where(and(isPresented, gt(socialCodes.issuedAt, ago(SOCIAL_CODE_MS, now()))))
			.returning();
		if (!issued) throw socialCodeExpired();
		return openSession(context, tx, { userId: issued.userId, deviceName: request.deviceName });
	});
}
