import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { SyncStatus } from '@/services/sync/sync';
import { summarizeSync, type SyncSummary } from '@/services/sync/sync-summary';

import { useAccount } from './use-account';
import { useAccountQuery } from './use-account-query';

export function useSyncStatus(): SyncStatus {
	return useStore(useAccount().sync.status);
}

/** How the last sync ended. It holds through a retry, so that a warning doesn't blink. */
export function useSyncOutcome(): SyncStatus {
	const status = useSyncStatus();
	const [outcome, setOutcome] = useState(status);
	if (status.phase !== 'syncing' && status !== outcome) setOutcome(status);
	return outcome;
}

export function useSyncSummary(): SyncSummary | undefined {
	return useAccountQuery(['sync-summary'], summarizeSync, { outlastsLocks: true, isAside: true })
		.data;
}

/** A sync that the writer asked for, which retries failed photos too. It shows a spinner. */
export function useSyncNow(): { readonly start: () => void; readonly isRunning: boolean } {
	const { photos } = useAccount();
	const { mutate, isPending } = useMutation({ mutationFn: () => photos.retry() });
	return { start: () => mutate(), isRunning: isPending };
}
