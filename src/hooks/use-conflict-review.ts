import { useRouter } from 'expo-router';

import { listConflicts } from '@/services/conflicts/conflicts';
import type { EntryOverview } from '@/services/entries/entry-overview';

import { conflictPath } from './paths';
import { useAccount } from './use-account';

/** The only conflict, or else the list of them. */
export function reviewPath([only, another]: readonly EntryOverview[]): string {
	return only && !another
		? conflictPath({ journalId: only.journalId, entryId: only.id })
		: '/settings/conflicts';
}

export function useConflictReview(): () => void {
	const account = useAccount();
	const router = useRouter();

	async function review(): Promise<void> {
		// If the read fails, the list tries it again and says why.
		router.navigate(reviewPath(await listConflicts(account).catch(() => [])));
	}

	return () => void review();
}
