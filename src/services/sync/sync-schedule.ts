import type { Cancel } from '@/ports/cancel';

import type { Context } from '../account/context';

const AFTER_EDIT_MS = 5000;
/** While the app is in sight, so that a screen left open shows other devices' writing. */
const CHECK_EVERY_MS = 60_000;
const FIRST_RETRY_MS = 2000;

export interface SyncSchedule {
	/** Plans the sync after this one. */
	noteResult(hasSucceeded: boolean): void;
	stop(): void;
}

/** Decides when to sync. Leaving the editor or the app is the drafts' to report, once they have saved. */
export function scheduleSync({ ports, changes }: Context, sync: () => void): SyncSchedule {
	let cancelAfterEdit: Cancel | undefined;
	let cancelNext: Cancel | undefined;
	let failures = 0;
	let isInSight = true;

	function syncAfresh(): void {
		failures = 0;
		sync();
	}

	const subscriptions = [
		changes.subscribe((source) => {
			if (source !== 'edit') return;
			cancelAfterEdit?.();
			cancelAfterEdit = ports.clock.after(AFTER_EDIT_MS, sync);
		}),
		// Losing the connection counts too: the failed try is what makes the status say "offline".
		ports.network.onChange(syncAfresh),
		ports.lifecycle.onChange((phase) => {
			isInSight = phase !== 'background';
			if (phase === 'active') syncAfresh();
		}),
	];

	return {
		noteResult(hasSucceeded) {
			cancelNext?.();
			const retryDelay = Math.min(FIRST_RETRY_MS * 2 ** failures, CHECK_EVERY_MS);
			failures = hasSucceeded ? 0 : failures + 1;
			if (hasSucceeded && !isInSight) return;
			cancelNext = ports.clock.after(hasSucceeded ? CHECK_EVERY_MS : retryDelay, sync);
		},
		stop() {
			for (const cancel of [...subscriptions, cancelAfterEdit, cancelNext]) cancel?.();
		},
	};
}
