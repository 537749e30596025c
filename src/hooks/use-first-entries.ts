import type { EntryOverview } from '@/services/entries/entry-overview';
import { type FirstEntries, listFirstEntries } from '@/services/entries/list-entries';

import { useAccountQuery, useLastRead } from './use-account-query';

const KEY = ['first-entries'];

/** The shelf reads the top of its journals' lists, so that a tap on one waits for no read. */
export function useReadingAhead(): void {
	useAccountQuery(KEY, listFirstEntries, { isAside: true });
}

export function useFirstEntries(journalId: string): readonly EntryOverview[] | undefined {
	return useLastRead<FirstEntries>(KEY)?.[journalId];
}
