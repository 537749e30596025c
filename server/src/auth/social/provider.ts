import { emailSchema } from '@clasp/contract';
import * as openid from 'openid-client';
import { z } from 'zod';

import type { ProviderSettings } from './provider-settings';

const TIMEOUT_SECONDS = 10;

/** What ties a provider's answer to the request that this server made. */
export interface Checks {
	readonly state: string;
	readonly nonce: string;
	readonly verifier: string;
}

export interface Identity {
	readonly issuer: string;
	readonly subject: string;
	readonly verifiedEmail: string | null;
}

export interface Provider {
	authorizationUrl(checks: Checks): Promise<string>;
	/** Rejects unless the ID token's signature, issuer, audience, nonce and times are all right. */
	identify(callbackQuery: string, checks: Checks): Promise<Identity>;
}

const verifiedSchema = z.object({
	// Checked before it is tidied, which could turn a look-alike into someone else's address.
	email: z.string().regex(z.regexes.html5Email).pipe(emailSchema),
	email_verified: z.literal([true, 'true']),
});

function discover(settings: ProviderSettings): Promise<openid.Configuration> {
	const issuer = new URL(settings.issuer);
	const execute = [openid.enableNonRepudiationChecks];
	// The settings allow plain HTTP only on loopback.
	if (issuer.protocol === 'http:') execute.push(openid.allowInsecureRequests);
	const options = { execute, timeout: TIMEOUT_SECONDS };
	return openid.discovery(issuer, settings.clientId, settings.clientSecret, undefined, options);
}

/** Contacts the provider only when someone signs in, so that its outage stops nothing else. */
export function createProvider(settings: ProviderSettings, callbackUrl: string): Provider {
	let discovered: openid.Configuration | undefined;

	return {
		async authorizationUrl({ state, nonce, verifier }) {
			discovered ??= await discover(settings);
			return openid.buildAuthorizationUrl(discovered, {
				redirect_uri: callbackUrl,
				scope: 'openid email',
				// A link alone must never be enough to sign someone in.
				prompt: 'select_account',
				state,
				nonce,
				code_challenge: await openid.calculatePKCECodeChallenge(verifier),
				code_challenge_method: 'S256',
			}).href;
		},
		async identify(callbackQuery, { state, nonce, verifier }) {
			discovered ??= await discover(settings);
			const tokens = await openid.authorizationCodeGrant(
				discovered,
				new URL(callbackQuery, callbackUrl),
				{ expectedState: state, expectedNonce: nonce, pkceCodeVerifier: verifier },
			);
			const claims = tokens.claims();
			if (!claims) throw new Error('The provider sent no ID token');
			const profile =
				claims.email === undefined
					? await openid.fetchUserInfo(discovered, tokens.access_token, claims.sub)
					: claims;
			const verifiedEmail = verifiedSchema.safeParse(profile).data?.email ?? null;
			return { issuer: claims.iss, subject: claims.sub, verifiedEmail };
		},
	};
}
