import { FlashList } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {
	type ComponentRef,
	type PropsWithChildren,
	type ReactNode,
	useEffect,
	useRef,
} from 'react';
import { Platform } from 'react-native';

import { EntryPreview } from '@/components/entries/entry-preview';
import { Column } from '@/components/layout/column';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Loading } from '@/components/ui/loading';
import { Notice } from '@/components/ui/notice';
import { Signpost } from '@/components/ui/signpost';
import { counted } from '@/components/ui/wording';
import { useSearch } from '@/hooks/use-search';
import { useJournalTitles } from '@/hooks/use-shelf';
import { isEmptyRequest, type SearchRequest } from '@/services/search/criteria';
import type { Hit } from '@/services/search/search';

const FROM_THE_TOP = { disabled: true };

interface Props extends PropsWithChildren {
	readonly request: SearchRequest;
}

function NoHits({ request }: Pick<Props, 'request'>): ReactNode {
	return isEmptyRequest(request) ? (
		<Signpost
			icon={Search}
			title="Find an entry"
			detail="Type a word that you wrote, or choose a filter."
		/>
	) : (
		<Signpost
			icon={SearchX}
			title="No entries match"
			detail="Try other words, or fewer filters."
		/>
	);
}

/** Its children head the list, and scroll away with it. */
export function HitList({ request, children }: Props): ReactNode {
	const { hits, excluded, isSearching, error, loadMore } = useSearch(request);
	const titleOf = useJournalTitles();
	const list = useRef<ComponentRef<typeof FlashList<Hit>>>(null);
	useEffect(() => list.current?.scrollToTop({ animated: false }), [request]);
	return (
		<FlashList
			ref={list}
			data={hits}
			keyExtractor={(hit) => hit.entry.id}
			renderItem={({ item }) => (
				<Column className="pb-3">
					<EntryPreview
						entry={item.entry}
						marked={item}
						journalTitle={titleOf(item.entry.journalId)}
					/>
				</Column>
			)}
			ListHeaderComponent={
				<Column className="gap-2 pt-1 pb-3">
					{children}
					<ErrorNotice error={error} />
					{excluded > 0 && (
						<Notice
							icon={Lock}
							message={`${counted(excluded, 'journal')} excluded (locked)`}
						/>
					)}
				</Column>
			}
			ListEmptyComponent={
				<Column aria-live="polite" className="pt-6">
					{!error && (isSearching ? <Loading /> : <NoHits request={request} />)}
				</Column>
			}
			ListFooterComponent={
				<Column className="pb-5">{isSearching && hits.length > 0 && <Loading />}</Column>
			}
			maintainVisibleContentPosition={FROM_THE_TOP}
			onEndReached={loadMore}
			onEndReachedThreshold={1}
			keyboardShouldPersistTaps="handled"
			// A browser takes any scroll for a drag, and the field would lose its focus.
			keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
		/>
	);
}
