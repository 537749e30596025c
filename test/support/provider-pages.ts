import { createHash, randomBytes } from 'node:crypto';

import type { ProviderPages } from '@/ports/provider-pages';

/** Null for a page that leads nowhere, which the writer closes. */
async function follow(url: string) {
	const reply = await fetch(url, { redirect: 'manual' });
	if (reply.ok) return null;
	if (reply.status !== 302) throw new Error(await reply.text());
	return reply.headers.get('location');
}

export const allow = (email: string) => ({ email, verified: 'on', answer: 'allow' });

/** A browser in which the writer fills in the local provider's page with `form`. */
export function providerPagesAnswering(
	serverUrl: string,
	form: Record<string, string>,
	returnUrl = 'clasp://sign-in',
): ProviderPages {
	return {
		async prepare(provider) {
			const state = randomBytes(8).toString('hex');
			const codeVerifier = randomBytes(32).toString('hex');
			const request = new URLSearchParams({
				provider,
				state,
				redirect_uri: returnUrl,
				code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
				code_challenge_method: 'S256',
			});
			async function open() {
				let url = await follow(`${serverUrl}/auth/social/start?${request}`);
				if (!url) return null;
				if (!url.startsWith(returnUrl)) {
					url = await follow(await follow(`${url}&${new URLSearchParams(form)}`));
				}
				return Object.fromEntries(new URL(url).searchParams);
			}
			return { state, codeVerifier, open };
		},
	};
}
