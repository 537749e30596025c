import type { Photo } from '@clasp/contract';
import { Keyboard } from 'react-native';

import type { OpenDraft } from '@/services/entries/drafts';
import { describeError } from '@/services/errors';
import { removePhoto } from '@/services/photo-intake/entry-photos';

import { useAccount } from './use-account';
import { useShowToast } from './use-toast';

/** Takes a photo out of the entry and offers Undo. */
export function usePhotoRemoval(draft: OpenDraft): (photo: Photo) => void {
	const { drafts } = useAccount();
	const showToast = useShowToast();
	return (photo) => {
		const undo = removePhoto(drafts, draft, photo);
		const onPress = (): void =>
			void undo().catch((error) => showToast({ message: describeError(error) }));
		// It would cover the toast.
		Keyboard.dismiss();
		showToast({ message: 'Photo removed', action: { label: 'Undo', onPress } });
	};
}
