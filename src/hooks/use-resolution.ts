import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';

import { type Conflict, getConflict, isDeletion } from '@/services/conflicts/conflicts';
import { type Resolution, resolveConflict } from '@/services/conflicts/resolve-conflict';

import { journalPath } from './paths';
import { useAccount } from './use-account';
import { useGoBack } from './use-go-back';
import { useShowToast } from './use-toast';

const OUTCOMES = {
	mine: 'Kept this device’s version',
	other: 'Kept the other version',
	both: 'Kept both, as two entries',
};

/** Applies the writer's choice, and leaves unless the entry has yet another version. */
export function useResolution(conflict: Conflict): UseMutationResult<void, Error, Resolution> {
	const account = useAccount();
	const showToast = useShowToast();
	const journalStack = useNavigation();
	const list = journalPath(conflict.journalId);
	const goBack = useGoBack(list);
	return useMutation({
		async mutationFn(resolution: Resolution) {
			await resolveConflict(account, conflict, resolution);
			void account.sync.now();
			if (await getConflict(account, conflict)) return;
			const isDeleted = resolution !== 'both' && isDeletion(conflict[resolution]);
			showToast({ message: isDeleted ? 'Entry deleted' : OUTCOMES[resolution] });
			// An editor behind this screen could show neither two entries nor none.
			const isFromJournal = (journalStack.getState()?.index ?? 0) > 0;
			if (isFromJournal && (isDeleted || resolution === 'both')) router.dismissTo(list);
			else goBack();
		},
	});
}
