import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ImageLink, ImageSource, Rendering } from '@/ports/images';
import { describeError } from '@/services/errors';
import type { Journal } from '@/services/journals/journals';
import { setCoverPhoto } from '@/services/photos/cover-photo';
import { storePhoto } from '@/services/photos/store-photo';

import { useAccount } from './use-account';
import { useShowToast } from './use-toast';

/** The journal form's photo cover. A new one stays in memory until the form is saved. */
export interface CoverPhotoField {
	/** The journal, for as long as the photo that it has is the choice. */
	readonly kept: Journal | undefined;
	readonly pickedUri: string | undefined;
	readonly isChanged: boolean;
	readonly isBusy: boolean;
	readonly error: unknown;
	pick(source: ImageSource): void;
	clear(): void;
	/** Never rejects, since saving the form again would make a second journal. */
	save(journalId: string): Promise<void>;
}

export function useCoverPhoto(journal?: Journal): CoverPhotoField {
	const account = useAccount();
	const showToast = useShowToast();
	/** Null takes the journal's photo off. */
	const [choice, setChoice] = useState<(Rendering & ImageLink) | null>();
	useEffect(() => choice?.release, [choice]);
	const { mutate, reset, isPending, error } = useMutation({
		mutationFn: account.intake.pickCover,
	});

	function show(picked: Rendering | null): void {
		if (picked) setChoice({ ...picked, ...account.ports.images.link(picked.thumbnail) });
	}

	return {
		kept: choice === undefined && journal?.coverPhoto ? journal : undefined,
		pickedUri: choice?.uri,
		isChanged: choice !== undefined,
		isBusy: isPending,
		error,
		pick: (source) => mutate(source, { onSuccess: show }),
		clear() {
			reset();
			setChoice(journal?.coverPhoto ? null : undefined);
		},
		async save(journalId) {
			if (choice === undefined) return;
			try {
				await setCoverPhoto(
					account,
					journalId,
					choice && (await storePhoto(account, journalId, choice)),
				);
			} catch (failure) {
				showToast({ message: `The cover wasn’t changed. ${describeError(failure)}` });
			}
		},
	};
}
