import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { isLayerOpen } from '@/components/ui/layer';
import { useAccount } from '@/hooks/use-account';
import { reviewPath } from '@/hooks/use-conflict-review';
import { watchConflicts } from '@/services/conflicts/watch-conflicts';

/**
 * Brings up the conflicts that a sync finds while this screen is in front, in one journal or in any.
 * It is for screens where nothing is typed.
 */
export function useConflictArrivals(journalId?: string): void {
	const account = useAccount();
	useFocusEffect(
		useCallback(
			() =>
				watchConflicts(account, (found) => {
					const here = found.filter(
						(entry) => !journalId || entry.journalId === journalId,
					);
					if (here.length > 0 && !isLayerOpen()) router.navigate(reviewPath(here));
				}),
			[account, journalId],
		),
	);
}
