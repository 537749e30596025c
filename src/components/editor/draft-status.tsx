import { useRouter } from 'expo-router';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Column } from '@/components/layout/column';
import { SyncBadge } from '@/components/sync/sync-badge';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { conflictPath } from '@/hooks/paths';
import type { OpenDraft } from '@/services/entries/drafts';

interface Props {
	readonly draft: OpenDraft;
}

export function DraftBadge({ draft }: Props): ReactNode {
	const syncState = useStore(draft.state, (state) => state.syncState);
	const hasFailed = useStore(draft.state, (state) => state.saveError !== null);
	if (hasFailed)
		return (
			<Text variant="caption" tone="danger">
				not saved
			</Text>
		);
	return syncState && <SyncBadge state={syncState} />;
}

export function DraftNotices({ draft }: Props): ReactNode {
	const router = useRouter();
	const saveError = useStore(draft.state, (state) => state.saveError);
	const hasConflict = useStore(draft.state, (state) => state.syncState === 'conflict');
	const isDeleted = useStore(draft.state, (state) => state.isDeleted);
	if (saveError === null && !hasConflict && !isDeleted) return null;

	async function resolve(): Promise<void> {
		if (await draft.flush()) router.navigate(conflictPath(draft));
	}

	return (
		<Column className="gap-2 pb-2">
			{saveError !== null && (
				<Notice
					tone="danger"
					message={saveError}
					action={{ label: 'Try again', onPress: () => void draft.flush() }}
				/>
			)}
			{hasConflict && (
				<Notice
					tone="warning"
					icon={Split}
					message="Also changed elsewhere. Both versions are safe."
					action={{ label: 'Resolve', onPress: () => void resolve() }}
				/>
			)}
			{isDeleted && (
				<Notice message="This entry has been deleted. Writing here brings it back." />
			)}
		</Column>
	);
}
