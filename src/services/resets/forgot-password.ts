import { codeSchema, type LockName } from '@clasp/contract';

import type { Account } from '../account/account';
import { ClaspError } from '../errors';
import { removeJournal } from '../journals/discard-journal';
import { replaceProtection } from '../locks/change-protection';
import { NO_KEYS } from '../locks/gate';
import { type JournalLock, requireLock } from '../locks/journal-lock';
import { refreshNews } from '../news/follow-news';
import { syncOrFail } from '../sync/sync-or-fail';
import type { PendingReset } from './pending-resets';

/** The journal's lock, once the server has heard of any change or cancellation made here. */
async function syncedLock({ sync, database }: Account, journalId: string): Promise<JournalLock> {
	await syncOrFail(sync);
	return database.read((queries) => requireLock(queries, journalId));
}

async function lockNameOf(account: Account, journalId: string): Promise<LockName> {
	const { kdfSalt } = (await syncedLock(account, journalId)).protection;
	if (kdfSalt === null) throw new ClaspError('This journal no longer has a password.');
	return { journalId, kdfSalt };
}

export async function sendResetCode(account: Account, journalId: string): Promise<void> {
	await account.api.resets.sendCode(await lockNameOf(account, journalId));
}

/** Starts the wait. The journal stays as it is. */
export async function startReset(
	account: Account,
	journalId: string,
	typed: string,
): Promise<void> {
	const code = codeSchema.parse(typed);
	await account.api.resets.start(await lockNameOf(account, journalId), code);
	await refreshNews(account);
}

/** If the server agrees that the wait is over, removes the password or deletes the encrypted journal. */
export async function confirmReset(account: Account, reset: PendingReset): Promise<void> {
	const lock = await syncedLock(account, reset.journalId);
	await account.api.resets.confirm(reset.id);
	if (lock.protection.kdfSalt !== reset.kdfSalt) {
		throw new ClaspError('This journal’s lock has changed since the request was made.');
	}
	if (lock.protection.protection === 'encrypted') await removeJournal(account, lock);
	else await replaceProtection(account, { ...lock, keys: NO_KEYS }, { kind: 'none' });
	void account.sync.now();
}
