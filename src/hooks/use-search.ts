import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { noop, uniqBy } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { isEmptyRequest, type SearchRequest } from '@/services/search/criteria';
import type { Place } from '@/services/search/place';
import { type Hit, type HitPage, HITS_A_PAGE, findEntries } from '@/services/search/search';

import { useAccount } from './use-account';
import { useDecryptingAhead } from './use-decrypting-ahead';
import { useLockings } from './use-locks';

/** A slow search shows what it has after this long, and then adds to that now and then. */
const PATIENCE_MS = { first: 30, later: 300 };

/** About what a phone shows. A whole page follows once these are drawn. */
const FIRST_HITS = 6;

interface Search {
	/** Those of the last request, until this one's arrive. */
	readonly hits: readonly Hit[];
	readonly excluded: number;
	readonly isSearching: boolean;
	readonly error: Error | null;
	readonly loadMore: () => void;
}

/** A search takes many turns at the database, so unlike other reads it can miss a change. */
function useRepeatIfOvertaken(isFetching: boolean): void {
	const { changes } = useAccount();
	const queries = useQueryClient();
	useEffect(() => {
		if (!isFetching) return undefined;
		let isOvertaken = false;
		const stop = changes.subscribe(() => (isOvertaken = true));
		return (): void => {
			stop();
			if (isOvertaken) void queries.invalidateQueries({ queryKey: ['search'] });
		};
	}, [isFetching, changes, queries]);
}

/** Code and patterns are slow at their first use, so that comes before the writer's first word. */
function useRehearsal(): void {
	const account = useAccount();
	useEffect(() => {
		account.precedence
			.giveWay()
			.then(() => findEntries(account, { query: '' }, { limit: FIRST_HITS, patience: 0 }))
			.catch(noop);
	}, [account]);
}

/** Goes up each time that the search is emptied, or begun again. */
function useAttempt(isAsked: boolean): number {
	const [attempt, setAttempt] = useState({ isAsked, count: 0 });
	if (attempt.isAsked !== isAsked) setAttempt({ isAsked, count: attempt.count + 1 });
	return attempt.count;
}

export function useSearch(request: SearchRequest): Search {
	const account = useAccount();
	const isFocused = useIsFocused();
	const isAsked = !isEmptyRequest(request);
	const attempt = useAttempt(isAsked);
	const { data, error, isPending, isPlaceholderData, isFetching, hasNextPage, fetchNextPage } =
		useInfiniteQuery({
			queryKey: ['search', useLockings(), request, attempt],
			queryFn({ client, queryKey, pageParam: after, signal }) {
				const limit = after ? HITS_A_PAGE : FIRST_HITS;
				const search = (patience?: number): Promise<HitPage> =>
					findEntries(account, request, { after, limit, signal, patience });
				const shown = client.getQueryData<InfiniteData<HitPage>>(queryKey);
				if (!shown) return account.precedence.claim(search(PATIENCE_MS.first));
				// A page that is read again is read in full, or the list would shrink.
				const isNew = after !== null && after === shown.pages.at(-1)?.next;
				return search(isNew ? PATIENCE_MS.later : undefined);
			},
			initialPageParam: null as Place | null,
			getNextPageParam: (page) => page.next,
			enabled: isFocused && isAsked,
			placeholderData: (previous, query) =>
				query?.queryKey.at(-1) === attempt ? previous : undefined,
		});
	useRepeatIfOvertaken(isFetching);
	useRehearsal();
	useDecryptingAhead();
	const hits = useMemo(
		() => uniqBy(data?.pages.flatMap((page) => page.hits) ?? [], (hit) => hit.entry.id),
		[data],
	);
	const canLoadMore = hasNextPage && !isFetching;
	const isShort = hasNextPage && !error && hits.length < HITS_A_PAGE;
	useEffect(() => {
		if (isShort && canLoadMore && isFocused) void fetchNextPage();
	}, [isShort, canLoadMore, isFocused, data, fetchNextPage]);
	return {
		hits,
		excluded: data?.pages[0]?.excluded ?? 0,
		isSearching: isAsked && (isPending || isPlaceholderData || isShort),
		error,
		loadMore() {
			if (canLoadMore) void fetchNextPage();
		},
	};
}
