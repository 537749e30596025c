import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Account } from '@/services/account/account';
import type { EntryOverview } from '@/services/entries/entry-overview';
import { listEntries } from '@/services/entries/list-entries';

import { useAccountQuery } from './use-account-query';
import { useFirstEntries } from './use-first-entries';
import type { Loadable } from './use-opened';

/** The reader's place is tracked in steps of this many entries, so that scrolling seldom renders. */
const STEP = 10;
const BEHIND = 2 * STEP;
const AHEAD = 6 * STEP;
const LEAST_AHEAD = AHEAD / 2;

interface Listing {
	readonly entries: readonly EntryOverview[];
	/** Entries above this index are from earlier reads. */
	readonly freshFrom: number;
	readonly hasMore: boolean;
}

export interface ListedEntries extends Loadable<readonly EntryOverview[]> {
	readonly isNearTop: boolean;
	readonly setFirstVisible: (index: number) => void;
}

async function readAround(
	account: Account,
	journalId: string,
	known: readonly EntryOverview[],
	place: number,
): Promise<Listing> {
	const above = known.slice(0, Math.max(0, place - BEHIND));
	const limit = Math.min(place, BEHIND) + (place === 0 ? LEAST_AHEAD : AHEAD);
	const page = await listEntries(account, journalId, { after: above.at(-1), limit });
	// A new date can have moved an entry from above into this page.
	const ids = new Set(page.entries.map((entry) => entry.id));
	const kept = above.filter((entry) => !ids.has(entry.id));
	return {
		entries: [...kept, ...page.entries],
		freshFrom: kept.length,
		hasMore: page.next !== null,
	};
}

function isNearEdge({ entries, freshFrom, hasMore }: Listing, place: number): boolean {
	return (
		Math.max(0, place - STEP) < freshFrom || (hasMore && place + LEAST_AHEAD > entries.length)
	);
}

/**
 * Every read, for a change or for scrolling, is one page around the reader's place. What lies above
 * is kept to hold that place, and is read again on the way back up.
 */
export function useEntryList(journalId: string): ListedEntries {
	const [place, setPlace] = useState(0);
	const { data, error, isFetching, refetch } = useAccountQuery<Listing>(
		['entries', journalId],
		(account, previous) => readAround(account, journalId, previous?.entries ?? [], place),
		{ outlastsLocks: true },
	);

	const isReadDue = data !== undefined && !isFetching && !error && isNearEdge(data, place);
	useEffect(() => {
		if (isReadDue) void refetch();
	}, [isReadDue, data, refetch]);

	const setFirstVisible = useCallback((index: number) => setPlace(index - (index % STEP)), []);
	const first = useFirstEntries(journalId);
	const entries = data?.entries ?? first;
	const isNearTop = place === 0;
	return useMemo(
		() => ({ data: entries, error, refetch, isNearTop, setFirstVisible }),
		[entries, error, refetch, isNearTop, setFirstVisible],
	);
}
