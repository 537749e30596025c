import {
	ApiError,
	codeSchema,
	deviceNameSchema,
	emailSchema,
	type Session,
	type User,
} from '@clasp/contract';
import type { StoredDevice } from '@clasp/server/account/rules';
import { accountDeleted, REFRESH_TOKEN_MS, signInOver, TOKEN_MS } from '@clasp/server/auth/rules';
import { ago } from '@clasp/server/durations';
import type { z } from 'zod';

import type { Random } from '@/ports/random';

import { createMemoryCodes } from './memory-server-codes';

export type MemoryAuth = ReturnType<typeof createMemoryAuth>;

export interface Grant extends Session {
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
	const codes = createMemoryCodes(random, now);
	const devices = new Map<string, StoredDevice & { userId: string }>();
	const newsCounts = new Map<string, number>();
	const deletedTokens = new Set<string>();
	let grants: Grant[] = [];

	const markNews = ({ id }: User) => void newsCounts.set(id, (newsCounts.get(id) ?? 0) + 1);

	function endSessions(fits: (grant: Grant) => boolean) {
		for (const { sessionId, user } of grants.filter(fits)) {
			Object.assign(devices.get(sessionId), { endedAt: now() });
			markNews(user);
		}
		grants = grants.filter((grant) => !fits(grant));
	}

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
		codes,
		markNews,
		endSessions,
		newsMarker: ({ id }: User) => `${id}.${newsCounts.get(id)}`,
		devicesOf: ({ id }: User) => [...devices.values()].filter(({ userId }) => userId === id),
		sendCode: (typed: string) =>
			codes.send({ email: parseRequest(emailSchema, typed), purpose: 'sign-in' }),
		verifyCode(typed: string, code: string, name?: string) {
			const email = parseRequest(emailSchema, typed);
			codes.redeem({ email, purpose: 'sign-in' }, parseRequest(codeSchema, code));
			const user = ensureUser(email);
			const id = random.uuid();
			const deviceName = parseRequest(deviceNameSchema, name);
			const times = { createdAt: now(), seenAt: now(), endedAt: null };
			devices.set(id, { id, userId: user.id, deviceName, ...times });
			markNews(user);
			return issue(user, id, 0);
		},
		deleteUser({ id, email }: User) {
			const isOwn = ({ user }: Grant) => user.id === id;
			for (const { refreshToken } of grants.filter(isOwn)) deletedTokens.add(refreshToken);
			deletedTokens.add(id);
			endSessions(isOwn);
			users.delete(email);
		},
		checkAccount(userId: string) {
			if (deletedTokens.has(userId)) throw accountDeleted();
		},
		refresh(refreshToken: string) {
			if (deletedTokens.has(refreshToken)) throw accountDeleted();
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
			endSessions(({ sessionId }) => sessionId === used?.sessionId);
		},
		findCaller(token: string) {
			const grant = grants.find((candidate) => candidate.token === token);
			const isLive = grant && !grant.isTokenExpired && grant.issuedAt > ago(TOKEN_MS, now());
			if (isLive) Object.assign(devices.get(grant.sessionId), { seenAt: now() });
			return isLive ? grant : undefined;
		},
		expireTokens() {
			for (const grant of grants) grant.isTokenExpired = true;
		},
		revokeSessions() {
			grants = [];
			devices.clear();
		},
	};
}
