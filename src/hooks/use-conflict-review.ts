import { useRouter } from 'expo-router';

import { listConflicts } from '@/services/conflicts/conflicts';

import { conflictPath } from './paths';
import { useAccount } from './use-account';

/** Opens the only conflict, or else the list of them. */
export function useConflictReview(): () => void {
	const account = useAccount();
	const router = useRouter();

	async function review(): Promise<void> {
		// If the read fails, the list tries it again and says why.
		const [only, another] = await listConflicts(account).catch(() => []);
		router.navigate(
			only && !another
				? conflictPath({ journalId: only.journalId, entryId: only.id })
				: '/settings/conflicts',
		);
	}

	return () => void review();
}
