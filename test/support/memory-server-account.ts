import { accountDeletionSchema, codeSchema, type LockName, type User } from '@clasp/contract';
import {
	checkLock,
	checkReady,
	describeDevice,
	describeReset,
	hasLock,
	type StoredReset,
} from '@clasp/server/account/rules';

import type { AccountApi } from '@/ports/server';

import { type Grant, type MemoryAuth, parseRequest } from './memory-server-auth';
import type { History } from './memory-server-sync';

interface Parts {
	auth: MemoryAuth;
	now(): Date;
	historyOf(user: User): History;
	dropHistory(user: User): void;
}

/** Devices, resets and deletion, by the real server's rules. */
export function createMemoryAccounts({ auth, now, historyOf, dropHistory }: Parts) {
	let resets: (StoredReset & { userId: string })[] = [];

	const journalOf = (user: User, lock: LockName) => historyOf(user).records.get(lock.journalId);
	const resetsOf = (user: User) =>
		resets
			.filter((reset) => reset.userId === user.id && hasLock(journalOf(user, reset), reset))
			.map(describeReset);

	function codeUseFor(user: User, lock: LockName) {
		checkLock(journalOf(user, lock), lock);
		return {
			email: user.email,
			purpose: 'reset',
			subject: [lock.journalId, lock.kdfSalt],
		} as const;
	}

	return (admit: () => Promise<Grant>): Pick<AccountApi, 'management' | 'resets'> => ({
		management: {
			async news() {
				const { user, sessionId } = await admit();
				return {
					marker: auth.newsMarker(user),
					now: now().toISOString(),
					devices: auth
						.devicesOf(user)
						.map((device) => describeDevice(device, sessionId)),
					resets: resetsOf(user),
				};
			},
			async signOutOthers() {
				const { user, sessionId } = await admit();
				auth.endSessions(
					(grant) => grant.user.id === user.id && grant.sessionId !== sessionId,
				);
			},
			async deleteAccount(confirm) {
				const { user } = await admit();
				parseRequest(accountDeletionSchema, { confirm });
				auth.deleteUser(user);
				dropHistory(user);
			},
		},
		resets: {
			sendCode: async (lock) => auth.codes.send(codeUseFor((await admit()).user, lock)),
			async start(lock, code) {
				const { user } = await admit();
				auth.codes.redeem(codeUseFor(user, lock), parseRequest(codeSchema, code));
				auth.markNews(user);
				if (resetsOf(user).some(({ journalId }) => journalId === lock.journalId)) return;
				resets.push({
					...lock,
					id: crypto.randomUUID(),
					userId: user.id,
					requestedAt: now(),
				});
			},
			async cancel(id) {
				const { user } = await admit();
				auth.markNews(user);
				resets = resets.filter((reset) => reset.id !== id || reset.userId !== user.id);
			},
			async confirm(id) {
				const reset = resetsOf((await admit()).user).find((pending) => pending.id === id);
				checkReady(reset, now());
			},
		},
	});
}
