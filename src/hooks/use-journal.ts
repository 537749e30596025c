import { NotFoundError } from '@/services/errors';
import { getJournal, type Journal } from '@/services/journals/journals';

import { useAccountQuery } from './use-account-query';
import type { Loadable } from './use-opened';

export function useJournal(journalId: string): Loadable<Journal> {
	const { data, error, refetch } = useAccountQuery<Journal | null>(
		['journal', journalId],
		(account) => getJournal(account, journalId),
		{ outlastsLocks: true },
	);
	return {
		data: data ?? undefined,
		error: data === null ? new NotFoundError('journal') : error,
		refetch,
	};
}
