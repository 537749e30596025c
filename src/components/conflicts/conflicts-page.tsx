import { FlashList } from '@shopify/flash-list';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EntryPreview } from '@/components/entries/entry-preview';
import { Column } from '@/components/layout/column';
import { Page } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { AwaitingUnlock } from '@/components/locks/awaiting-unlock';
import { describeConflicts } from '@/components/sync/sync-wording';
import { Loaded } from '@/components/ui/loaded';
import { Signpost } from '@/components/ui/signpost';
import { Text } from '@/components/ui/text';
import { useAccountQuery } from '@/hooks/use-account-query';
import { useJournalTitles } from '@/hooks/use-shelf';
import { useSyncSummary } from '@/hooks/use-sync';
import { listConflicts } from '@/services/conflicts/conflicts';
import type { EntryOverview } from '@/services/entries/entry-overview';

function ConflictList({ entries }: { readonly entries: readonly EntryOverview[] }): ReactNode {
	const titleOf = useJournalTitles();
	// Those of locked journals are counted, but not listed.
	const total = Math.max(entries.length, useSyncSummary()?.conflicts ?? 0);
	if (total === 0)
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
					<EntryPreview entry={item} journalTitle={titleOf(item.journalId)} />
				</Column>
			)}
			ListHeaderComponent={
				<Column className="gap-6 pb-6">
					<View className="gap-2">
						<PageTitle>Conflicts</PageTitle>
						<Text tone="muted">{`${describeConflicts(total)}. Both versions are safe until you choose.`}</Text>
					</View>
					<AwaitingUnlock />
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
