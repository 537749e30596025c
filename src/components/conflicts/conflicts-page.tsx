import { FlashList } from '@shopify/flash-list';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactNode } from 'react';

import { EntryPreview } from '@/components/entries/entry-preview';
import { Column } from '@/components/layout/column';
import { Page } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { describeConflicts } from '@/components/sync/sync-wording';
import { Loaded } from '@/components/ui/loaded';
import { Signpost } from '@/components/ui/signpost';
import { Text } from '@/components/ui/text';
import { useAccountQuery } from '@/hooks/use-account-query';
import { listConflicts } from '@/services/conflicts/conflicts';
import type { EntrySummary } from '@/services/entries/entry-summary';

function ConflictList({ entries }: { readonly entries: readonly EntrySummary[] }): ReactNode {
	if (entries.length === 0)
		return (
			<Signpost
				icon={BookCheck}
				title="No conflicts"
				detail="Every entry has just one version."
			/>
		);
	return (
		<FlashList
			data={entries}
			keyExtractor={(entry) => entry.id}
			renderItem={({ item }) => (
				<Column className="pb-3">
					<EntryPreview entry={item} />
				</Column>
			)}
			ListHeaderComponent={
				<Column className="gap-2 pb-6">
					<PageTitle>Conflicts</PageTitle>
					<Text tone="muted">{`${describeConflicts(entries.length)}. Both versions are safe until you choose.`}</Text>
				</Column>
			}
			ListFooterComponent={<Column className="mb-safe h-5" />}
		/>
	);
}

export function ConflictsPage(): ReactNode {
	const conflicts = useAccountQuery(['conflicts'], listConflicts);
	return (
		<Page parent="/settings">
			<Loaded from={conflicts}>{(entries) => <ConflictList entries={entries} />}</Loaded>
		</Page>
	);
}
