import { useEffectEvent, useLayoutEffect, useState } from 'react';

import type { OpenDraft } from '@/services/entries/drafts';
import { addTags } from '@/services/tags/add-tags';

import { useAccount } from './use-account';
import { useShowToast } from './use-toast';

export interface TagField {
	readonly text: string;
	readonly error: string | null;
	readonly type: (text: string) => void;
	/** Adds what is typed, or the given tag in its place. Gives the reason if it was refused. */
	readonly add: (tag?: string) => string | null;
}

/** Text still in the field becomes a tag when the writer leaves the entry or the app. */
export function useTagField(draft: OpenDraft): TagField {
	const { lifecycle } = useAccount().ports;
	const showToast = useShowToast();
	const [field, setField] = useState<Pick<TagField, 'text' | 'error'>>({ text: '', error: null });

	function add(typed = field.text): string | null {
		const current = draft.state.getState().fields.tags;
		const { tags, leftOver, error } = addTags(current, typed);
		if (tags.length > current.length) draft.edit({ tags });
		setField({ text: leftOver, error });
		return error;
	}

	const onLeave = useEffectEvent(() => {
		if (field.text === '') return;
		const error = add();
		if (error !== null) showToast({ message: `Tag not added. ${error}` });
		void draft.flush();
	});

	// A layout effect, because it must end before the effect that closes the draft.
	useLayoutEffect(() => {
		const stopWatching = lifecycle.onChange((phase) => phase !== 'active' && onLeave());
		return (): void => {
			stopWatching();
			onLeave();
		};
	}, [lifecycle]);

	return { ...field, add, type: (text) => setField({ text, error: null }) };
}
