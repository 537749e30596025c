import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { DropTarget } from '@/components/photos/drop-target';
import { PhotoGrid } from '@/components/photos/photo-grid';
import { SuspectNotice } from '@/components/protection/suspect-notice';
import { UnreadableEntry } from '@/components/protection/unreadable-entry';
import { Unloaded } from '@/components/ui/loaded';
import { Menu } from '@/components/ui/menu';
import { journalPath } from '@/hooks/paths';
import { useDraft } from '@/hooks/use-draft';
import { useEntryRemoval } from '@/hooks/use-entry-removal';
import { useTagField } from '@/hooks/use-tag-field';
import type { OpenDraft } from '@/services/entries/drafts';
import { type EntryAddress, UnreadableEntryError } from '@/services/entries/read-entry';

import { BodyInput } from './body-input';
import { DateLine } from './date-line';
import { DraftBadge, DraftNotices } from './draft-status';
import { TagBar } from './tag-bar';
import { TitleInput } from './title-input';

/** Each part watches its own slice of the draft, so a key press renders only the field it is in. */
function OpenPage({ draft }: { readonly draft: OpenDraft }): ReactNode {
	const body = useRef<TextInput>(null);
	const [tagBarHeight, setTagBarHeight] = useState(0);
	const tagField = useTagField(draft);
	const removeEntry = useEntryRemoval(draft);
	const sealedError = useStore(draft.state, (state) => state.sealedError);

	function remove(): void {
		// Left in the field, it would be added on leaving, and that would bring the entry back.
		tagField.add();
		tagField.type('');
		removeEntry();
	}

	if (sealedError) {
		return (
			<Page parent={journalPath(draft.journalId)}>
				<UnreadableEntry address={draft} error={sealedError} />
			</Page>
		);
	}

	const tools = (
		<>
			<DraftBadge draft={draft} />
			<Menu
				label="More"
				items={[{ icon: Trash, label: 'Delete entry', tone: 'danger', onPress: remove }]}
			/>
		</>
	);
	return (
		<Page parent={journalPath(draft.journalId)} tools={tools}>
			<DraftNotices draft={draft} />
			<SuspectNotice entryId={draft.entryId} />
			<PageScroll keyboardBarHeight={tagBarHeight} className="gap-0 pb-0">
				<DateLine draft={draft} />
				<TitleInput draft={draft} onSubmit={() => body.current?.focus()} />
				<BodyInput draft={draft} ref={body} />
				<PhotoGrid draft={draft} />
			</PageScroll>
			<TagBar draft={draft} field={tagField} onHeight={setTagBarHeight} />
			<DropTarget address={draft} />
		</Page>
	);
}

export function WritingPage(address: EntryAddress): ReactNode {
	const draft = useDraft(address);
	if (draft.data) return <OpenPage draft={draft.data} />;
	return (
		<Page parent={journalPath(address.journalId)}>
			{draft.error instanceof UnreadableEntryError ? (
				<UnreadableEntry address={address} error={draft.error} onRetry={draft.refetch} />
			) : (
				<Unloaded from={draft} />
			)}
		</Page>
	);
}
