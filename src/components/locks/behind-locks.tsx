import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { useIsAppLocked, useIsJournalLocked } from '@/hooks/use-locks';

import { UnlockJournalPage } from './unlock-journal-page';

// These go around screens and never around a navigator, which would forget its place if unmounted.

export function BehindPin({ children }: PropsWithChildren): ReactNode {
	return useIsAppLocked() ? null : children;
}

export function BehindJournalLock({
	journalId,
	children,
}: PropsWithChildren<{ readonly journalId: string }>): ReactNode {
	const isLocked = useIsJournalLocked(journalId);
	const isFocused = useIsFocused();
	return (
		<BehindPin>
			{isLocked
				? isFocused && <UnlockJournalPage key={journalId} journalId={journalId} />
				: children}
		</BehindPin>
	);
}
