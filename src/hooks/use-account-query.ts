import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';

import type { Account } from '@/services/account/account';

import { useAccount } from './use-account';

interface Options {
	/** Goes on showing the last key's result while a new key is read. */
	readonly keepsPrevious?: boolean;
	/** Keeps its result when a journal locks: it holds no writing, or unmounts with its own journal. */
	readonly outlastsLocks?: boolean;
}

/** Reads from the device and follows its changes. A hidden screen catches up when it is shown. */
export function useAccountQuery<Value>(
	key: QueryKey,
	read: (account: Account, previous: Value | undefined) => Promise<Value>,
	{ keepsPrevious = false, outlastsLocks = false }: Options = {},
): UseQueryResult<Value> {
	const account = useAccount();
	// As part of the key, it takes a result off every screen, hidden ones too, as a journal locks.
	const lockings = useStore(account.gate.locked, (state) => (outlastsLocks ? 0 : state.lockings));
	const queryKey = [...key, lockings];
	return useQuery({
		queryKey,
		queryFn({ client }) {
			const previous = client.getQueryData<Value>(queryKey);
			const reading = read(account, previous);
			return previous === undefined ? account.precedence.claim(reading) : reading;
		},
		enabled: useIsFocused(),
		placeholderData: (previous, query) =>
			keepsPrevious && query?.queryKey.at(-1) === lockings ? previous : undefined,
	});
}
