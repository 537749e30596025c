import { ApiError, type Session } from '@clasp/contract';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { inTransaction } from '../db/database';
import { signInCodes } from '../db/schema';
import { codeMail } from './code-mail';
import { refuseGuess } from './rules';
import { digest, randomCode } from './secrets';
import { openSession } from './sessions';

/** The new code replaces the last one, but only once its mail has gone. */
export async function sendCode(
	{ db, mailer, now, settings }: Context,
	email: string,
): Promise<void> {
	const code = randomCode();
	try {
		await mailer.send(codeMail(email, code, settings.PUBLIC_URL));
	} catch (cause) {
		const message = "The email couldn't be sent. Check the address, or try again in a moment.";
		throw new ApiError('unavailable', message, { cause });
	}

	const sent = { codeHash: digest(settings, email, code), tries: 0, sentAt: now() };
	await db
		.insert(signInCodes)
		.values({ emailHash: digest(settings, email), ...sent })
		.onConflictDoUpdate({ target: signInCodes.emailHash, set: sent });
}

export async function verifyCode(context: Context, email: string, code: string): Promise<Session> {
	const { db, now, settings } = context;
	const forAddress = eq(signInCodes.emailHash, digest(settings, email));

	const outcome = await inTransaction(db, async (tx) => {
		const [sent] = await tx
			.update(signInCodes)
			.set({ tries: sql`${signInCodes.tries} + 1` })
			.where(forAddress)
			.returning();
		const refusal = refuseGuess(sent, sent?.codeHash === digest(settings, email, code), now());
		// Throwing here would roll the try back.
		if (refusal) return refusal;

		await tx.delete(signInCodes).where(forAddress);
		return openSession(context, tx, email);
	});
	if (outcome instanceof ApiError) throw outcome;
	return outcome;
}
