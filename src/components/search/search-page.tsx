import { type ReactNode, useState } from 'react';

import { Column } from '@/components/layout/column';
import { Page } from '@/components/layout/page';
import { PageTitle } from '@/components/layout/page-title';
import { useLockings } from '@/hooks/use-locks';
import type { SearchRequest } from '@/services/search/criteria';

import { HitList } from './hit-list';
import { QueryField } from './query-field';
import { SearchFilters } from './search-filters';

export function SearchPage(): ReactNode {
	const [request, setRequest] = useState<SearchRequest>({ query: '' });
	const change = (changes: Partial<SearchRequest>): void =>
		setRequest((current) => ({ ...current, ...changes }));

	// When a journal locks, all that may have come from it goes: hits, sheets and the chosen tag.
	const lockings = useLockings();
	const [seenLockings, setSeenLockings] = useState(lockings);
	if (seenLockings !== lockings) {
		setSeenLockings(lockings);
		change({ tag: undefined });
	}

	return (
		<Page>
			<Column className="gap-3 pt-6 pb-1">
				<PageTitle>Search</PageTitle>
				<QueryField value={request.query} onChange={(query) => change({ query })} />
			</Column>
			<HitList key={lockings} request={request}>
				<SearchFilters request={request} onChange={change} />
			</HitList>
		</Page>
	);
}
