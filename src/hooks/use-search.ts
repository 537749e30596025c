import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { noop, uniqBy } from 'es-toolkit';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';

import { isEmptyRequest, type SearchRequest } from '@/services/search/criteria';
import { prepareSealed } from '@/services/search/find-sealed';
import type { Place } from '@/services/search/place';
import { type Hit, findEntries } from '@/services/search/search';

import { useAccount } from './use-account';
import { useLockings } from './use-locks';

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

function usePreparation(): void {
	const account = useAccount();
	useFocusEffect(
		useCallback(() => {
			const leaving = new AbortController();
			// A search does whatever this left undone, and shows the error if there is one.
			prepareSealed(account, leaving.signal).catch(noop);
			return () => leaving.abort();
		}, [account]),
	);
}

export function useSearch(request: SearchRequest): Search {
	const account = useAccount();
	const isAsked = !isEmptyRequest(request);
	const { data, error, isPending, isPlaceholderData, isFetching, hasNextPage, fetchNextPage } =
		useInfiniteQuery({
			queryKey: ['search', useLockings(), request],
			queryFn({ client, queryKey, pageParam: after, signal }) {
				const searching = findEntries(account, request, { after, signal });
				return client.getQueryData(queryKey)
					? searching
					: account.precedence.claim(searching);
			},
			initialPageParam: null as Place | null,
			getNextPageParam: (page) => page.next,
			enabled: useIsFocused() && isAsked,
			placeholderData: isAsked ? keepPreviousData : undefined,
		});
	useRepeatIfOvertaken(isFetching);
	usePreparation();
	const hits = useMemo(
		() => uniqBy(data?.pages.flatMap((page) => page.hits) ?? [], (hit) => hit.entry.id),
		[data],
	);
	return {
		hits,
		excluded: data?.pages[0]?.excluded ?? 0,
		isSearching: isAsked && (isPending || isPlaceholderData),
		error,
		loadMore() {
			if (hasNextPage && !isFetching) void fetchNextPage();
		},
	};
}
