import { entryContentSchema, LIMITS } from '@clasp/contract';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { FieldMessage } from '@/components/ui/field-message';
import type { OpenDraft } from '@/services/entries/drafts';

import { BareInput } from './bare-input';

interface Props {
	readonly draft: OpenDraft;
	readonly onSubmit: () => void;
}

function withinLimit(text: string): string {
	return [...text].slice(0, LIMITS.entryTitleCharacters).join('');
}

/** A title that is too long stays on screen to be trimmed, while the part that fits is saved. */
export function TitleInput({ draft, onSubmit }: Props): ReactNode {
	const title = useStore(draft.state, (state) => state.fields.title);
	const [typed, setTyped] = useState(title);
	const shown = withinLimit(typed) === title ? typed : title;

	function type(text: string): void {
		const line = text.replace(/[\r\n]+/g, ' ');
		setTyped(line);
		draft.edit({ title: withinLimit(line) });
	}

	return (
		<>
			<BareInput
				multiline
				blurOnSubmit
				variant="title"
				aria-label="Entry title"
				placeholder="Title"
				enterKeyHint="next"
				value={shown}
				onChangeText={type}
				onSubmitEditing={onSubmit}
				className="min-h-11 shrink-0"
			/>
			<FieldMessage
				error={entryContentSchema.shape.title.safeParse(shown).error?.issues[0]?.message}
			/>
		</>
	);
}
