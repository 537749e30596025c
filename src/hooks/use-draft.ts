import { router, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';

import type { OpenDraft } from '@/services/entries/drafts';
import type { EntryAddress } from '@/services/entries/read-entry';

import { entryPath } from './paths';
import { useAccount } from './use-account';
import { type Loadable, useOpened } from './use-opened';
import { useShowToast } from './use-toast';

/** If the save on leaving fails, a toast leads back to the text, which the draft still holds. */
export function useDraft({ journalId, entryId }: EntryAddress): Loadable<OpenDraft> {
	const { drafts, precedence } = useAccount();
	const showToast = useShowToast();
	const open = useCallback(async () => {
		const draft = await precedence.claim(drafts.open({ journalId, entryId }));
		async function close(): Promise<void> {
			await draft.close();
			if (draft.state.getState().saveError === null) return;
			showToast({
				message: 'Your last changes aren’t saved yet',
				action: { label: 'Reopen', onPress: () => router.push(entryPath(draft)) },
			});
		}
		return { ...draft, close };
	}, [drafts, precedence, journalId, entryId, showToast]);
	const opened = useOpened(open);

	// Closing would save too, but only after the list behind has read the entry as it was.
	const navigation = useNavigation();
	const flush = opened.data?.flush;
	useEffect(
		() => navigation.addListener('beforeRemove', () => void flush?.()),
		[navigation, flush],
	);
	return opened;
}
