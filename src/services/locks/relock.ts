import type { Cancel } from '@/ports/cancel';

import type { Context } from '../account/context';
import { loadLocks } from './journal-lock';

const LOCK_TOPIC = 'lock-journals';

/** "Lock now", for one journal or all. Other tabs aren't told which, so they lock all of theirs. */
export function lockJournal({ gate, ports }: Context, journalId?: string): void {
	gate.close((pass) => journalId === undefined || pass.journalId === journalId);
	ports.tabs.announce(LOCK_TOPIC);
}

/** Runs slow work that ends by opening a journal. If the writer leaves meanwhile, it stays locked. */
export async function whilePresent<Result>(
	{ gate, presence }: Context,
	work: () => Promise<Result>,
): Promise<Result> {
	let stopHolding: Cancel | undefined;
	const stopWatching = presence.onAbsence(() => {
		stopHolding ??= gate.unlocked.subscribe(() => gate.close());
	});
	try {
		return await work();
	} finally {
		stopWatching();
		stopHolding?.();
	}
}

export function reviewLocks({ database, gate }: Context): Promise<void> {
	return database.read(async (queries) => gate.review(await loadLocks(queries)));
}

/** Locks journals when the writer leaves, and when their protection is changed elsewhere. */
export function startRelocking(context: Context): Cancel {
	const { gate, ports, changes, presence } = context;
	const subscriptions = [
		gate.unlocked.subscribe(() => changes.emit('gate')),
		changes.subscribe((source) => {
			if (source === 'sync' || source === 'other-tab')
				reviewLocks(context).catch(() => gate.close());
		}),
		ports.tabs.onAnnounce(LOCK_TOPIC, () => gate.close()),
		presence.onAbsence(() => gate.close()),
	];
	return () => subscriptions.forEach((cancel) => cancel());
}
