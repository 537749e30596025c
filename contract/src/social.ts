import { z } from 'zod';

import { deviceNameSchema } from './auth';

export const providersReplySchema = z.object({ providers: z.array(z.string()) });

/** An OAuth authorization request with PKCE, from the app to its own server. */
export const socialStartSchema = z.object({
	provider: z.string(),
	redirect_uri: z.string(),
	state: z.string().regex(/^[\w.~-]{1,128}$/),
	code_challenge: z.base64url().length(43),
	code_challenge_method: z.literal('S256'),
});
export type SocialStart = z.infer<typeof socialStartSchema>;

/** The `error` that the app is sent back with, in place of a code. */
export const socialErrorSchema = z.enum(['access_denied', 'email_unverified', 'server_error']);
export type SocialError = z.infer<typeof socialErrorSchema>;

export const socialSignInSchema = z.object({
	code: z.string().min(1).max(256),
	codeVerifier: z.string().min(43).max(128),
	deviceName: deviceNameSchema,
});
export type SocialSignIn = z.infer<typeof socialSignInSchema>;
