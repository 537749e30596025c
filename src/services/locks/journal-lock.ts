import type { Protection } from '@clasp/contract';
import type { SQL } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { loadJournal, loadJournals } from '@/db/load-records';
import type { LocalJournal } from '@/db/record-types';
import { journalGuards } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import type { Keyring } from '../crypto/journal-key';
import { NotFoundError } from '../errors';
import { encryptedWith, isKeyRetired, protectionOf } from '../journals/protection';

export type Guard = Omit<typeof journalGuards.$inferSelect, 'journalId'>;

/** A journal, with the protection that this device holds it to. */
export interface JournalLock {
	readonly journal: LocalJournal;
	readonly guard: Guard;
	readonly protection: Protection;
	/** The server's word on the journal's encryption is in doubt until the passphrase is entered. */
	readonly isDisputed: boolean;
}

const NO_GUARD: Guard = {
	heldKey: null,
	sealedKeyId: null,
	isScrubDue: false,
	hasUnsyncedPhotoKeys: false,
	tries: null,
};

export function lockOf(journal: LocalJournal, guard: Guard = NO_GUARD): JournalLock {
	const { data } = journal;
	return {
		journal,
		guard,
		protection: guard.heldKey
			? encryptedWith(guard.heldKey, data.retiredKeys)
			: protectionOf(data),
		isDisputed: guard.heldKey !== null || isKeyRetired(data),
	};
}

/** False for a journal that only an earlier passphrase has opened. */
export function hasCurrentKey({ protection }: JournalLock, keys: Keyring): boolean {
	return protection.keyId === null || keys.has(protection.keyId);
}

const allGuards = builtOnce((queries) => queries.select().from(journalGuards).prepare());

async function loadGuards(queries: Queries): Promise<ReadonlyMap<string, Guard>> {
	return new Map((await allGuards(queries).all()).map((row) => [row.journalId, row]));
}

/** Of deleted journals too. */
export async function loadLocks(queries: Queries, where?: SQL): Promise<JournalLock[]> {
	const guards = await loadGuards(queries);
	return (await loadJournals(queries, where)).map((journal) =>
		lockOf(journal, guards.get(journal.id)),
	);
}

/** Finds a deleted journal too, because writing in one brings it back. */
export async function loadLock(
	queries: Queries,
	journalId: string,
): Promise<JournalLock | undefined> {
	const journal = await loadJournal(queries, journalId);
	return journal && lockOf(journal, (await loadGuards(queries)).get(journalId));
}

export async function requireLock(queries: Queries, journalId: string): Promise<JournalLock> {
	const lock = await loadLock(queries, journalId);
	if (!lock) throw new NotFoundError('journal');
	return lock;
}

export async function writeGuard(
	queries: Queries,
	journalId: string,
	changes: Partial<Guard>,
): Promise<void> {
	await queries
		.insert(journalGuards)
		.values({ journalId, ...changes })
		.onConflictDoUpdate({ target: journalGuards.journalId, set: changes });
}
