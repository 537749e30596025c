import { cn } from 'heroui-native/utils';
import { memo, type ReactNode, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import type { OpenDraft } from '@/services/entries/drafts';

import { BareInput } from './bare-input';

/** Every block of right-to-left letters, and the mark that stands in for one. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\uD802\uD803\uD83A\uD83B]/;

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
			// Finding each paragraph's own direction doubles a browser's time to lay out a long one.
			className={cn(
				'mt-2 min-h-40 shrink-0 grow pb-12',
				!RIGHT_TO_LEFT.test(body) && 'web:[unicode-bidi:normal]',
			)}
		/>
	);
});
