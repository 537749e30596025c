import { LIMITS } from '@clasp/contract';
import type { CodeUse } from '@clasp/server/auth/email-codes';
import { refuseGuess } from '@clasp/server/auth/rules';

import type { Random } from '@/ports/random';

type Use = Omit<CodeUse, 'ip'>;

export function createMemoryCodes(random: Random, now: () => Date) {
	/** The last code that each address was sent. */
	const mailed = new Map<string, string>();
	const unused = new Map<string, { proof: string; sentAt: Date; tries: number }>();
	const keyOf = ({ email, purpose }: Use) => `${purpose} ${email}`;
	const proofOf = ({ subject = [] }: Use, code: string) => [...subject, code].join();

	return {
		mailed,
		send(use: Use) {
			const digits = random.bytes(LIMITS.codeDigits).map((byte) => byte % 10);
			const code = digits.join('');
			mailed.set(use.email, code);
			unused.set(keyOf(use), { proof: proofOf(use, code), sentAt: now(), tries: 0 });
		},
		redeem(use: Use, code: string) {
			const sent = unused.get(keyOf(use));
			if (sent) sent.tries += 1;
			const refusal = refuseGuess(sent, sent?.proof === proofOf(use, code), now());
			if (refusal) throw refusal;
			unused.delete(keyOf(use));
		},
	};
}
