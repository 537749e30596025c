import { listPendingResets, type PendingReset } from '@/services/resets/pending-resets';

import { useAccountQuery } from './use-account-query';
import { useSyncStatus } from './use-sync';

export function usePendingResets(): readonly PendingReset[] {
	// A wait ends with nothing stored having changed, so each sync is the cue to look again.
	const key = ['pending-resets', useSyncStatus().lastSyncedAt];
	return (
		useAccountQuery(key, listPendingResets, {
			keepsPrevious: true,
			outlastsLocks: true,
			isAside: true,
		}).data ?? []
	);
}
