import { ApiError } from '@clasp/contract';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { inTransaction, type Transaction } from '../db/database';
import { emailCodes } from '../db/schema';
import type { Mail } from '../mail/mailer';
import { type Attempt, createSignInLimits } from './rate-limits';
import { refuseGuess } from './rules';
import { digest, randomCode } from './secrets';

/** A code works only for the purpose, and the subject, that it was sent for. */
export interface CodeUse extends Attempt {
	readonly purpose: typeof emailCodes.$inferSelect.purpose;
	readonly subject?: readonly string[];
}

function hashOf({ settings }: Context, use: CodeUse, code: string): string {
	return digest(settings, use.email, use.purpose, ...(use.subject ?? []), code);
}

/** The new code replaces the last one for its purpose, but only once its mail has gone. */
export async function sendCode(
	context: Context,
	use: CodeUse,
	compose: (to: string, code: string, publicUrl: string) => Mail,
): Promise<void> {
	const { db, mailer, now, settings } = context;
	const limit = createSignInLimits(context).codes;
	const code = randomCode();
	await limit.spend(use);
	try {
		await mailer.send(compose(use.email, code, settings.PUBLIC_URL));
	} catch (cause) {
		// Trying during a mail outage mustn't lock the writer out once it is over.
		await limit.refund(use);
		const message = 'The email couldn’t be sent. Check the address, or try again in a moment.';
		throw new ApiError('unavailable', message, { cause });
	}

	const sent = { codeHash: hashOf(context, use, code), tries: 0, sentAt: now() };
	await db
		.insert(emailCodes)
		.values({ emailHash: digest(settings, use.email), purpose: use.purpose, ...sent })
		.onConflictDoUpdate({ target: [emailCodes.emailHash, emailCodes.purpose], set: sent });
}

/** Uses up a right code, in one transaction with the `work` that it allows. */
export async function redeemCode<Result>(
	context: Context,
	guess: CodeUse & { readonly code: string },
	work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
	const { db, now, settings } = context;
	const limit = createSignInLimits(context).guesses;
	const isForGuess = and(
		eq(emailCodes.emailHash, digest(settings, guess.email)),
		eq(emailCodes.purpose, guess.purpose),
	);

	await limit.spend(guess);
	const outcome = await inTransaction(db, async (tx): Promise<Result | ApiError> => {
		const [sent] = await tx
			.update(emailCodes)
			.set({ tries: sql`${emailCodes.tries} + 1` })
			.where(isForGuess)
			.returning();
		const isMatch = sent?.codeHash === hashOf(context, guess, guess.code);
		const refusal = refuseGuess(sent, isMatch, now());
		// Throwing here would roll the try back.
		if (refusal) return refusal;

		await tx.delete(emailCodes).where(isForGuess);
		return work(tx);
	});
	if (outcome instanceof ApiError) throw outcome;
	await limit.refund(guess);
	return outcome;
}
