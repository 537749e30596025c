import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useClient } from './use-client';

const ASK_AGAIN_MS = 5000;

interface SocialChoices {
	readonly providers: readonly string[];
	readonly begin: (provider: string) => void;
	/** The provider whose page is opening or open. */
	readonly openProvider: string | null;
	readonly isFinishing: boolean;
	readonly error: unknown;
}

/** Also finishes a sign-in whose answer is in the link that opened the screen. */
export function useSocialSignIn(): SocialChoices {
	const { social } = useClient();
	const router = useRouter();
	const { state, code, error } = useLocalSearchParams<{
		state?: string;
		code?: string;
		error?: string;
	}>();
	const providers = useQuery({
		queryKey: ['providers'],
		queryFn: social.listProviders,
		refetchInterval: (query) => query.state.status === 'error' && ASK_AGAIN_MS,
	});
	const beginning = useMutation({ mutationFn: social.begin });
	const { mutate: finish, ...finishing } = useMutation({
		mutationFn: social.finish,
		onError: () => router.setParams({ state: undefined, code: undefined, error: undefined }),
	});

	useEffect(() => {
		if (code ?? error) finish({ state, code, error });
	}, [finish, state, code, error]);

	return {
		providers: providers.data ?? [],
		begin(provider) {
			finishing.reset();
			beginning.mutate(provider);
		},
		openProvider: beginning.isPending ? beginning.variables : null,
		isFinishing: finishing.isPending,
		error: beginning.error ?? finishing.error,
	};
}
