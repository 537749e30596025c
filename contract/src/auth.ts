import { z } from 'zod';

import { LIMITS } from './limits';

const EMAIL_MESSAGE = 'Enter an email address, such as you@example.com';

/** Pasted text often carries spaces, invisible marks or full-width forms. */
function tidy(typed: string): string {
	return typed.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');
}

export const emailSchema = z
	.string()
	.max(512, EMAIL_MESSAGE)
	.transform((typed) => tidy(typed).toLowerCase())
	.pipe(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE }).max(254, EMAIL_MESSAGE));

const CODE_MESSAGE = `Enter the ${LIMITS.codeDigits} digits from the email`;

export const codeSchema = z
	.string()
	.max(64, CODE_MESSAGE)
	.transform((typed) => tidy(typed).replaceAll('-', ''))
	.pipe(z.string().length(LIMITS.codeDigits, CODE_MESSAGE).regex(/^\d+$/, CODE_MESSAGE));

/** Only a label, so an odd one is tidied rather than allowed to stop a sign-in. */
export const deviceNameSchema = z
	.string()
	.default('')
	.transform((name) => {
		const characters = [...name.replace(/[\s\p{C}]+/gu, ' ').trim()];
		return characters.slice(0, LIMITS.deviceNameCharacters).join('') || 'Unknown device';
	});

export const emailStartSchema = z.object({ email: emailSchema });
export const emailVerifySchema = z.object({
	email: emailSchema,
	code: codeSchema,
	deviceName: deviceNameSchema,
});
export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(256) });

export const accountCheckSchema = z.object({ userId: z.uuid() });

export const userSchema = z.object({
	id: z.uuid(),
	email: z.string(),
	plan: z.enum(['free', 'pro']),
	planRenewsAt: z.iso.datetime().nullable(),
	createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
	token: z.string(),
	refreshToken: z.string(),
	user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;
