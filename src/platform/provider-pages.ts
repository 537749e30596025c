import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import type { ProviderAnswer, ProviderPages } from '@/ports/provider-pages';

type OpenPage = (url: string, request: AuthRequest) => Promise<ProviderAnswer | null>;

/** The app is an OAuth client of its own server, which in turn is the provider's. */
export function createProviderPages(serverUrl: string, openPage: OpenPage): ProviderPages {
	const authorizationEndpoint = new URL('/auth/social/start', serverUrl).href;
	return {
		async prepare(provider) {
			const request = new AuthRequest({
				clientId: 'clasp',
				redirectUri: makeRedirectUri({ native: 'clasp://sign-in', path: 'sign-in' }),
				extraParams: { provider },
			});
			const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
			const { state, codeVerifier } = request;
			if (!codeVerifier) throw new Error('The request has no PKCE verifier');
			return { state, codeVerifier, open: () => openPage(url, request) };
		},
	};
}
