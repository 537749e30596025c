import {
	ApiError,
	codeSchema,
	emailSchema,
	LIMITS,
	type Session,
	type User,
} from '@clasp/contract';
import { REFRESH_TOKEN_MS, refuseGuess, signInOver, TOKEN_MS } from '@clasp/server/auth/rules';
import { ago } from '@clasp/server/durations';
import type { z } from 'zod';

import type { Random } from '@/ports/random';

interface Grant extends Session {
	sessionId: string;
	generation: number;
	issuedAt: Date;
	isTokenExpired?: boolean;
}

export function parseRequest<T>(schema: z.ZodType<T>, input: unknown): T {
	const result = schema.safeParse(input);
	if (result.success) return result.data;
	throw new ApiError('invalid_request', result.error.issues[0]?.message ?? '');
}

/** Sign-in by the real server's rules, without its rate limits. */
export function createMemoryAuth(random: Random, now: () => Date) {
	const users = new Map<string, User>();
	const mailed = new Map<string, string>();
	const unusedCodes = new Map<string, { sentAt: Date; tries: number }>();
	let grants: Grant[] = [];

	function issue(user: User, sessionId: string, generation: number): Session {
		const session = { token: random.uuid(), refreshToken: random.uuid(), user };
		grants.push({ ...session, sessionId, generation, issuedAt: now() });
		return session;
	}

	function ensureUser(email: string): User {
		const user = users.get(email) ?? {
			id: random.uuid(),
			email,
			plan: 'free',
			planRenewsAt: null,
			createdAt: now().toISOString(),
		};
		users.set(email, user);
		return user;
	}

	return {
		mailed,
		sendCode(typed: string) {
			const email = parseRequest(emailSchema, typed);
			mailed.set(
				email,
				random
					.bytes(LIMITS.codeDigits)
					.map((byte) => byte % 10)
					.join(''),
			);
			unusedCodes.set(email, { sentAt: now(), tries: 0 });
		},
		verifyCode(typed: string, code: string) {
			const email = parseRequest(emailSchema, typed);
			const isMatch = parseRequest(codeSchema, code) === mailed.get(email);
			const sent = unusedCodes.get(email);
			if (sent) sent.tries += 1;
			const refusal = refuseGuess(sent, isMatch, now());
			if (refusal) throw refusal;
			unusedCodes.delete(email);
			return issue(ensureUser(email), random.uuid(), 0);
		},
		refresh(refreshToken: string) {
			const used = grants.find((grant) => grant.refreshToken === refreshToken);
			if (!used || used.issuedAt <= ago(REFRESH_TOKEN_MS, now())) throw signInOver();
			grants = grants.filter(
				({ sessionId, generation }) =>
					sessionId !== used.sessionId || generation >= used.generation,
			);
			return issue(used.user, used.sessionId, used.generation + 1);
		},
		revoke(refreshToken: string) {
			const used = grants.find((grant) => grant.refreshToken === refreshToken);
			grants = grants.filter(({ sessionId }) => sessionId !== used?.sessionId);
		},
		findCaller(token: string) {
			const grant = grants.find((candidate) => candidate.token === token);
			const isLive = grant && !grant.isTokenExpired && grant.issuedAt > ago(TOKEN_MS, now());
			return isLive ? grant : undefined;
		},
		expireTokens() {
			for (const grant of grants) grant.isTokenExpired = true;
		},
		revokeSessions() {
			grants = [];
		},
	};
}
