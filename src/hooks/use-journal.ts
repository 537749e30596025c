import { NotFoundError } from '@/services/errors';
import { getJournal, type Journal } from '@/services/journals/journals';

import { useAccountQuery } from './use-account-query';
import type { Loadable } from './use-opened';

/** Given the shelf as it was last read, it shows that one's copy until it has its own. */
export function useJournal(journalId: string, shelf?: readonly Journal[]): Loadable<Journal> {
	const { data, error, refetch } = useAccountQuery<Journal | null>(
		['journal', journalId],
		(account) => getJournal(account, journalId),
		{ meanwhile: shelf?.find(({ id }) => id === journalId), outlastsLocks: true },
	);
	return {
		data: data ?? undefined,
		error: data === null ? new NotFoundError('journal') : error,
		refetch,
	};
}
