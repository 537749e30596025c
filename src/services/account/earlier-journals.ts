import type { User } from '@clasp/contract';
import { sum } from 'es-toolkit';

import type { Queries, Work } from '@/db/database';
import { loadJournals } from '@/db/load-records';
import type { Ports } from '@/ports';

import { countEntries } from '../journals/entry-counts';
import { writeNews } from '../news/stored-news';
import { findPredecessor, forgetLeftBehind, listLeftBehind } from '../session/left-behind';
import { changeSession, readSession, SESSION_TOPIC } from '../session/stored-session';
import { beginRecovery } from '../sync/recovery';
import { openAccountDatabase, removeAccountStorage } from './account-storage';
import { inheritedStorage, storageIdOf } from './storage-id';

// An address comes back with a new user id if its account was deleted, or if the server was restored
// from a backup older than the account. Unless the server says that it was deleted, the writer is asked.

export interface EarlierJournals {
	readonly email: string;
	readonly journalCount: number;
	readonly entryCount: number;
}

export type EarlierChoice = 'bring' | 'remove';

const LOCK = 'earlier-journals';

async function inDatabaseOf<Result>(
	ports: Ports,
	userId: string,
	work: Work<Result>,
): Promise<Result> {
	const database = await openAccountDatabase(ports, await storageIdOf(ports, userId));
	return database.write(work).finally(database.close);
}

async function count(queries: Queries): Promise<Omit<EarlierJournals, 'email'>> {
	const journals = (await loadJournals(queries)).filter(({ deletedAt }) => deletedAt === null);
	const entryCounts = await countEntries(queries);
	return { journalCount: journals.length, entryCount: sum([...entryCounts.values()]) };
}

async function remove(ports: Ports, earlierId: string): Promise<void> {
	await removeAccountStorage(ports, earlierId);
	await forgetLeftBehind(ports, earlierId);
}

/** Nothing is copied: the storage changes hands. Cut short at any step, it only asks again. */
async function bring(ports: Ports, earlierId: string, userId: string): Promise<void> {
	await inDatabaseOf(ports, earlierId, async (queries) => {
		await beginRecovery(queries, 'cursor_unknown');
		await writeNews(queries, null);
	});
	await inheritedStorage(ports, userId).write(await storageIdOf(ports, earlierId));
	await forgetLeftBehind(ports, earlierId);
	await inheritedStorage(ports, earlierId).clear();
}

/** What this device holds from an earlier account with the user's address, if anything. */
export function findEarlierJournals(ports: Ports, user: User): Promise<EarlierJournals | null> {
	return ports.tabs.exclusively(LOCK, async () => {
		for (;;) {
			const earlierId = await findPredecessor(ports, user);
			if (earlierId === null) return null;
			const counts = await inDatabaseOf(ports, earlierId, count);
			if (counts.journalCount + counts.entryCount > 0)
				return { email: user.email, ...counts };
			await remove(ports, earlierId);
		}
	});
}

/** The ids of the accounts that have journals on this device, and no sign-in. */
export async function listDormant(ports: Ports): Promise<string[]> {
	const session = await readSession(ports);
	const others = (await listLeftBehind(ports)).filter(({ id }) => id !== session?.user.id);
	return [...others, ...(session?.tokens === null ? [session.user] : [])].map(({ id }) => id);
}

export function removeDormant(ports: Ports, userId: string): Promise<void> {
	return ports.tabs.exclusively(LOCK, async () => {
		// Its journals may have been brought into another account meanwhile.
		if (!(await listDormant(ports)).includes(userId)) return;
		await remove(ports, userId);
		await changeSession(ports, (current) => (current?.user.id === userId ? null : current));
	});
}

export async function settleEarlierJournals(ports: Ports, choice: EarlierChoice): Promise<void> {
	await ports.tabs.exclusively(LOCK, async () => {
		const user = (await readSession(ports))?.user;
		const earlierId = user && (await findPredecessor(ports, user));
		// Another tab may have answered first.
		if (!user || !earlierId) return;
		await (choice === 'bring' ? bring(ports, earlierId, user.id) : remove(ports, earlierId));
	});
	ports.tabs.announce(SESSION_TOPIC);
}
