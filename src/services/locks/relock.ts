import type { Cancel } from '@/ports/cancel';

import type { Context } from '../account/context';
import { loadLocks } from './journal-lock';

const LOCK_TOPIC = 'lock-journals';

/** "Lock now". Other tabs aren't told which journal, so they lock all of theirs. */
export function lockJournal({ gate, ports }: Context, journalId: string): void {
	gate.close((pass) => pass.journalId === journalId);
	ports.tabs.announce(LOCK_TOPIC);
}

/** Locks journals when the app leaves sight, and when their protection is changed elsewhere. */
export function startRelocking({ gate, ports, changes, database }: Context): Cancel {
	function dropLapsedPasses(): Promise<void> {
		return database.read(async (queries) => {
			const valid = (await loadLocks(queries)).map((lock) => gate.passFor(lock));
			gate.close((pass) => !valid.includes(pass));
		});
	}

	const subscriptions = [
		gate.unlocked.subscribe(() => changes.emit('gate')),
		changes.subscribe((source) => {
			const isFromElsewhere = source === 'sync' || source === 'other-tab';
			if (isFromElsewhere && gate.unlocked.getState().size > 0)
				dropLapsedPasses().catch(() => gate.close());
		}),
		ports.tabs.onAnnounce(LOCK_TOPIC, () => gate.close()),
		ports.lifecycle.onChange((phase) => {
			if (phase === 'background') gate.close();
		}),
	];
	return () => subscriptions.forEach((cancel) => cancel());
}
