import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import Feather from 'lucide-react-native/icons/feather';
import { memo, type ReactNode } from 'react';

import { Column } from '@/components/layout/column';
import { Loaded } from '@/components/ui/loaded';
import { Signpost } from '@/components/ui/signpost';
import { Text } from '@/components/ui/text';
import type { ListedEntries } from '@/hooks/use-entry-list';
import { useSyncNow } from '@/hooks/use-sync';
import { wallClockOf } from '@/services/entries/entry-date';
import type { EntryOverview } from '@/services/entries/entry-overview';
import type { Journal } from '@/services/journals/journals';

import { EntryPreview } from './entry-preview';
import { JournalHeading } from './journal-heading';

/** By default a row must rest in view before it counts, which none does in a long fling. */
const AT_ONCE = { minimumViewTime: 0 };

function monthOf(entry: EntryOverview | undefined): string | undefined {
	return entry && format(wallClockOf(entry), 'MMMM yyyy');
}

interface Props {
	readonly journal: Journal;
	readonly list: ListedEntries;
	readonly onWrite: () => void;
}

export const EntryList = memo(function EntryList({ journal, list, onWrite }: Props): ReactNode {
	const sync = useSyncNow();
	const entries = list.error ? undefined : list.data;
	return (
		<FlashList
			data={entries}
			keyExtractor={(entry) => entry.id}
			renderItem={({ item, index }) => (
				<Column className="pb-3">
					{monthOf(item) !== monthOf(entries?.[index - 1]) && (
						<Text
							role="heading"
							aria-level={2}
							variant="capitals"
							tone="muted"
							className="px-1 pt-5 pb-3"
						>
							{monthOf(item)}
						</Text>
					)}
					<EntryPreview entry={item} />
				</Column>
			)}
			ListHeaderComponent={<JournalHeading journal={journal} />}
			ListEmptyComponent={
				<Column className="pt-12">
					<Loaded from={list}>
						{() => (
							<Signpost
								icon={Feather}
								title="Start writing"
								action={{ label: 'Write the first entry', onPress: onWrite }}
							/>
						)}
					</Loaded>
				</Column>
			}
			ListFooterComponent={<Column className="mb-safe h-24" />}
			viewabilityConfig={AT_ONCE}
			onViewableItemsChanged={({ viewableItems: [first] }) =>
				first && list.setFirstVisible(first.index ?? 0)
			}
			// At the top, a new entry should come into view instead of being added above it.
			maintainVisibleContentPosition={{ disabled: list.isNearTop }}
			refreshing={sync.isRunning}
			onRefresh={sync.start}
		/>
	);
});
