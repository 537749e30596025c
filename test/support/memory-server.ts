import {
	ApiError,
	blobFieldsSchema,
	emailSchema,
	LIMITS,
	type PulledRecord,
	planSchema,
	pullReplySchema,
	pushReplySchema,
	type PushRequest,
	pushRequestSchema,
} from '@clasp/contract';
import { signInOver, socialCodeExpired } from '@clasp/server/auth/rules';
import { ago, DAY_MS } from '@clasp/server/durations';
import { noSuchBlob } from '@clasp/server/media/rules';
import { TOMBSTONE_MS } from '@clasp/server/sync/rules/stored-record';
import { sortBy } from 'es-toolkit';

import type { Random } from '@/ports/random';
import type { Credentials, Server } from '@/ports/server';

import { createMemoryAccounts } from './memory-server-account';
import { createMemoryAuth, parseRequest } from './memory-server-auth';
import { collectBlobs, unsealedIn, uploadTo } from './memory-server-media';
import { emptyHistory, type History, pullFrom, purge, pushTo } from './memory-server-sync';

export type MemoryServer = ReturnType<typeof createMemoryServer>;
export type MemoryBackup = Map<string, History>;

const systemRandom: Random = {
	uuid: () => crypto.randomUUID(),
	bytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
};

/** Answers as a network would: later, and with a copy. */
async function answer<T>(work: () => T): Promise<T> {
	const value = await Promise.resolve().then(work);
	return value === undefined ? value : (JSON.parse(JSON.stringify(value)) as T);
}

function receivePush(request: PushRequest) {
	const text = JSON.stringify(request);
	if (request.records.length > LIMITS.pageRecords || Buffer.byteLength(text) > LIMITS.pageBytes) {
		throw new ApiError('too_large', 'The request is too large');
	}
	return parseRequest(pushRequestSchema, JSON.parse(text));
}

/** A server with no I/O or timers, whose clock moves only by `advanceDays`. */
export function createMemoryServer({ random = systemRandom, pageRecords = Infinity } = {}) {
	let now = new Date('2026-01-01T00:00:00Z');
	let histories: MemoryBackup = new Map();
	const auth = createMemoryAuth(random, () => now);

	async function admit(credentials: Credentials) {
		const token = credentials.token();
		const caller = auth.findCaller(token) ?? auth.findCaller(await credentials.renew(token));
		if (!caller) throw signInOver();
		return caller;
	}

	function historyOf({ id, email }: { id: string; email: string }) {
		const history = histories.get(email) ?? emptyHistory(id);
		histories.set(email, history);
		return history;
	}

	const accountApis = createMemoryAccounts({
		auth,
		now: () => now,
		historyOf,
		dropHistory: ({ email }) => histories.delete(email),
	});

	const server: Server = {
		auth: {
			sendCode: (email) => answer(() => auth.sendCode(email)),
			verifyCode: (...request) => answer(() => auth.verifyCode(...request)),
			listProviders: () => answer(() => []),
			redeemSocialCode: () => Promise.reject(socialCodeExpired()),
			refresh: (refreshToken) => answer(() => auth.refresh(refreshToken)),
			revoke: (refreshToken) => answer(() => auth.revoke(refreshToken)),
			checkAccount: (userId) => answer(() => auth.checkAccount(userId)),
		},
		connect: (credentials) => ({
			...accountApis(() => admit(credentials)),
			media: {
				async upload(fields, bytes) {
					const { user } = await admit(credentials);
					uploadTo(historyOf(user), parseRequest(blobFieldsSchema, fields), bytes, now);
				},
				async download(key) {
					const bytes = historyOf((await admit(credentials)).user).blobs.get(key)?.bytes;
					if (!bytes) throw noSuchBlob();
					return new Uint8Array(bytes);
				},
				async missing(keys) {
					const { blobs } = historyOf((await admit(credentials)).user);
					return keys.filter((key) => !blobs.get(key)?.bytes);
				},
				async unsealed(journalId, keys) {
					return unsealedIn(historyOf((await admit(credentials)).user), journalId, keys);
				},
			},
			plan: { read: async () => planSchema.parse((await admit(credentials)).user) },
			sync: {
				async pull(since) {
					const { user } = await admit(credentials);
					const page = JSON.parse(pullFrom(historyOf(user), since, pageRecords));
					return pullReplySchema.parse({ ...page, news: auth.newsMarker(user) });
				},
				async push(request) {
					const received = receivePush(request);
					const { user, sessionId } = await admit(credentials);
					const origin = { sessionId, now, token: random.uuid() };
					return pushReplySchema.parse(
						JSON.parse(pushTo(historyOf(user), received, origin)),
					);
				},
			},
		}),
	};

	return {
		server,
		lastCode(email: string) {
			const code = auth.codes.mailed.get(emailSchema.parse(email));
			if (!code) throw new Error(`No code was sent to ${email}`);
			return code;
		},
		/** Codes and tokens age too. */
		advanceDays(days: number) {
			now = new Date(now.getTime() + days * DAY_MS);
			for (const history of histories.values()) {
				purge(history, ago(TOMBSTONE_MS, now));
				collectBlobs(history, now);
			}
		},
		backup: (): MemoryBackup => structuredClone(histories),
		/** Accounts and sessions stay as they are. */
		restore(backup: MemoryBackup) {
			histories = structuredClone(backup);
		},
		/** Bearer tokens only: refresh tokens go on working. */
		expireTokens: () => auth.expireTokens(),
		revokeSessions: () => auth.revokeSessions(),
		/** The bytes of each stored blob, by key. */
		blobs(email: string) {
			const all = [...(histories.get(emailSchema.parse(email))?.blobs ?? [])];
			return new Map(
				all.flatMap(([key, { bytes }]) => (bytes ? [[key, Buffer.from(bytes)]] : [])),
			);
		},
		/** In the order that they were last written. */
		records(email: string) {
			const stored = histories.get(emailSchema.parse(email))?.records.values() ?? [];
			return sortBy([...stored], ['seq']).map(({ json }) => JSON.parse(json) as PulledRecord);
		},
	};
}
