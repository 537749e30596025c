import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { refreshNews } from '@/services/news/follow-news';

import { useAccount } from './use-account';

/** Asks the server for the account's news as a screen opens, which meanwhile shows what is stored. */
export function useFreshNews(): UseQueryResult<null> {
	const account = useAccount();
	return useQuery({
		queryKey: ['fresh-news'],
		queryFn: () => refreshNews(account).then(() => null),
		// Storing the news is itself a change, which must not fetch them again.
		staleTime: 'static',
	});
}
