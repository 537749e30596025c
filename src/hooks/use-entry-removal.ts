import type { Undo } from '@/services/entries/draft';
import type { OpenDraft } from '@/services/entries/drafts';
import { isBlank } from '@/services/entries/entry-fields';
import { describeError } from '@/services/errors';

import { journalPath } from './paths';
import { useAccount } from './use-account';
import { useGoBack } from './use-go-back';
import { useShowToast } from './use-toast';

/** Deletes the entry, leaves its editor and offers Undo. */
export function useEntryRemoval(draft: OpenDraft): () => void {
	const { intake } = useAccount();
	const showToast = useShowToast();
	const goBack = useGoBack(journalPath(draft.journalId));

	function showError(error: unknown): void {
		showToast({ message: describeError(error) });
	}

	function offer(undo: Undo, message: string): void {
		const onPress = (): void => void undo().catch((error) => offer(undo, describeError(error)));
		showToast({ message, action: { label: 'Undo', onPress } });
	}

	async function remove(): Promise<void> {
		// A photo that arrived afterwards would bring the entry back.
		intake.cancel(draft);
		const undo = await draft.remove();
		goBack();
		if (!isBlank(draft.state.getState().fields)) offer(undo, 'Entry deleted');
	}

	return () => void remove().catch(showError);
}
