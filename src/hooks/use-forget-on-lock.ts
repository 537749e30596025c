import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './use-account';
import { useIsAppLocked } from './use-locks';
import { useShowToast } from './use-toast';

/** Lets go of what outlives the screens that a lock unmounts: an Undo, and cached reads and writes. */
export function useForgetOnLock(): void {
	const lockings = useStore(useAccount().gate.locked, (state) => state.lockings);
	const isAppLocked = useIsAppLocked();
	const queries = useQueryClient();
	const showToast = useShowToast();

	useLayoutEffect(() => showToast(null), [lockings, isAppLocked, showToast]);
	useEffect(() => {
		queries.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
		queries.getMutationCache().clear();
	}, [lockings, isAppLocked, queries]);
}
