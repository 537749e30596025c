import { QueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit';

import type { Cancel } from '@/ports/cancel';
import type { Changes } from '@/services/account/changes';

const REREAD_EVERY_MS = 250;

/** Queries read this device, so none waits for the network, and no writing outlives its screen. */
export function createQueryClient(): QueryClient {
	return new QueryClient({
		defaultOptions: {
			queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
			mutations: { networkMode: 'always', gcTime: 0 },
		},
	});
}

/** A change makes every query stale, and those in sight read again, however fast changes come. */
export function followChanges(queries: QueryClient, changes: Changes): Cancel {
	// Reads and writes take turns, so a read that is still under way will see the change.
	const reread = throttle(
		() =>
			void queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
		REREAD_EVERY_MS,
	);
	const unsubscribe = changes.subscribe((source) => {
		void queries.invalidateQueries({ refetchType: 'none' });
		reread();
		// The writer may be waiting to see an edit, and edits come far less often than a pull's pages.
		if (source === 'edit') reread.flush();
	});
	return () => {
		unsubscribe();
		reread.cancel();
	};
}
