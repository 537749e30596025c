import {
	type QueryKey,
	useQuery,
	useQueryClient,
	type UseQueryResult,
} from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import type { Account } from '@/services/account/account';

import { useAccount } from './use-account';

interface Options<Value> {
	/** What another screen has read already, to show until this read ends. */
	readonly meanwhile?: Value;
	/** Goes on showing the last key's result while a new key is read. */
	readonly keepsPrevious?: boolean;
	/** Keeps its result when a journal locks: it holds no writing, or unmounts with its own journal. */
	readonly outlastsLocks?: boolean;
	/** Reads take turns, and this one lets the screen's main content go first. */
	readonly isAside?: boolean;
}

function useQueryKey(key: QueryKey, outlastsLocks: boolean): QueryKey {
	const { gate } = useAccount();
	// As part of the key, it takes a result off every screen, hidden ones too, as a journal locks.
	return [...key, useStore(gate.locked, (state) => (outlastsLocks ? 0 : state.lockings))];
}

/** What another screen's query holds at this moment. It reads nothing, and follows nothing. */
export function useLastRead<Value>(
	key: QueryKey,
	{ outlastsLocks = false }: Pick<Options<Value>, 'outlastsLocks'> = {},
): Value | undefined {
	return useQueryClient().getQueryData<Value>(useQueryKey(key, outlastsLocks));
}

/** Reads from the device and follows its changes. A hidden screen catches up when it is shown. */
export function useAccountQuery<Value>(
	key: QueryKey,
	read: (account: Account, previous: Value | undefined) => Promise<Value>,
	{ meanwhile, keepsPrevious = false, outlastsLocks = false, isAside }: Options<Value> = {},
): UseQueryResult<Value> {
	const account = useAccount();
	const queryKey = useQueryKey(key, outlastsLocks);
	return useQuery({
		queryKey,
		async queryFn({ client }) {
			if (isAside) await delay(0);
			const previous = client.getQueryData<Value>(queryKey);
			const reading = read(account, previous);
			return previous === undefined ? account.precedence.claim(reading) : reading;
		},
		enabled: useIsFocused(),
		placeholderData: (previous, query) =>
			keepsPrevious && query?.queryKey.at(-1) === queryKey.at(-1)
				? previous
				: (meanwhile as typeof previous),
	});
}
