import { memo, type ReactNode, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import type { OpenDraft } from '@/services/entries/drafts';

import { BareInput } from './bare-input';

interface Props {
	readonly draft: OpenDraft;
	readonly ref: Ref<TextInput>;
}

export const BodyInput = memo(function BodyInput({ draft, ref }: Props): ReactNode {
	const body = useStore(draft.state, (state) => state.fields.body);
	const [isNew] = useState(draft.state.getState().syncState === null);
	return (
		<BareInput
			ref={ref}
			multiline
			variant="prose"
			aria-label="Entry text"
			placeholder="What’s on your mind?"
			autoFocus={isNew}
			value={body}
			onChangeText={(text) => draft.edit({ body: text })}
			className="mt-2 min-h-40 shrink-0 grow pb-12"
		/>
	);
});
