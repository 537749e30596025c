import { useStore } from 'zustand';

import type { Tries } from '@/services/locks/tries';
import type { StoredPin } from '@/services/pin/stored-pin';

import { useAccount } from './use-account';

export function usePin(): StoredPin | null {
	return useStore(useAccount().appLock.state, (state) => state.pin);
}

export function useIsAppLocked(): boolean {
	return useStore(useAccount().appLock.state, (state) => state.isLocked);
}

/** Unlike a query's result, it changes in the very moment that the journal locks. */
export function useIsJournalLocked(journalId: string): boolean {
	return useStore(useAccount().gate.locked, ({ journalIds }) => journalIds.has(journalId));
}

/** Goes up in the very moment that any journal locks. */
export function useLockings(): number {
	return useStore(useAccount().gate.locked, (state) => state.lockings);
}

/** The seconds until another try is allowed. */
export function useLockout(tries: Tries): number {
	return useStore(tries.count, (count) => count.secondsLeft);
}
