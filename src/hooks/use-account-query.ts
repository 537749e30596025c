import {
	keepPreviousData,
	type QueryKey,
	useQuery,
	type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Account } from '@/services/account/account';

import { useAccount } from './use-account';

interface Options {
	/** Goes on showing the last key's result while a new key is read. */
	readonly keepsPrevious?: boolean;
}

/** Reads from the device and follows its changes. A hidden screen catches up when it is shown. */
export function useAccountQuery<Value>(
	queryKey: QueryKey,
	read: (account: Account, previous: Value | undefined) => Promise<Value>,
	{ keepsPrevious = false }: Options = {},
): UseQueryResult<Value> {
	const account = useAccount();
	return useQuery({
		queryKey,
		queryFn: ({ client }) => read(account, client.getQueryData(queryKey)),
		enabled: useIsFocused(),
		placeholderData: keepsPrevious ? keepPreviousData : undefined,
	});
}
