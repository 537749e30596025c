import type { Queries } from '@/db/database';

import type { Context } from '../account/context';
import type { Pass } from './gate';
import { type JournalLock, loadLocks, requireLock } from './journal-lock';

/** Reads from one journal. Rejects with `JournalLockedError` if it is locked, or locks meanwhile. */
export function readJournal<Result>(
	{ database, gate }: Context,
	journalId: string,
	read: (queries: Queries, pass: Pass, lock: JournalLock) => Promise<Result>,
): Promise<Result> {
	return database.read(async (queries) => {
		const lock = await requireLock(queries, journalId);
		const result = await read(queries, gate.admit(lock), lock);
		gate.admit(lock);
		return result;
	});
}

export function requirePass(context: Context, journalId: string): Promise<Pass> {
	return readJournal(context, journalId, (_queries, pass) => Promise.resolve(pass));
}

/** Reads across the journals that aren't locked, and starts again if one locks meanwhile. */
export async function readOpenJournals<Result>(
	context: Context,
	read: (passes: readonly Pass[], locks: readonly JournalLock[]) => Promise<Result>,
): Promise<Result> {
	const { database, gate } = context;
	const unlocked = gate.unlocked.getState();
	// A journal that had no protection leaves `unlocked` as it is when another device locks it.
	const { lockings } = gate.locked.getState();
	const locks = await database.read((queries) => loadLocks(queries));
	const passes = locks.flatMap((lock) => gate.passFor(lock) ?? []);
	const result = await read(passes, locks);
	const isCurrent =
		gate.unlocked.getState() === unlocked && gate.locked.getState().lockings === lockings;
	return isCurrent ? result : readOpenJournals(context, read);
}
