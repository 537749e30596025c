import { type Journal, readShelf } from '@/services/journals/journals';

import { useAccountQuery, useLastRead } from './use-account-query';
import type { Loadable } from './use-opened';

export function useShelf(): Loadable<Journal[]> {
	return useAccountQuery(['journals'], readShelf, { outlastsLocks: true });
}

export function useLastShelf(): Journal[] | undefined {
	return useLastRead(['journals'], { outlastsLocks: true });
}

export function useJournalTitles(): (journalId: string | undefined) => string | undefined {
	const { data } = useShelf();
	return (journalId) => data?.find(({ id }) => id === journalId)?.title;
}
