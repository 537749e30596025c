import type { AuthRequest } from 'expo-auth-session';

import type { ProviderAnswer } from '@/ports/provider-pages';

export async function openProviderPage(
	url: string,
	request: AuthRequest,
): Promise<ProviderAnswer | null> {
	// Without Safari's cookies, so that holding an iPhone isn't enough to sign in after "Forgot PIN".
	const result = await request.promptAsync({}, { url, preferEphemeralSession: true });
	return 'params' in result ? result.params : null;
}
