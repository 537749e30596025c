import { pickBy } from 'es-toolkit';
import { z } from 'zod';

import { providerListSchema } from './auth/social/provider-settings';

const PORT_MESSAGE = 'must be a port number, from 0 to 65535';
const SECRET_MESSAGE = 'must be at least 32 random characters: try `openssl rand -hex 32`';
const COUNT_MESSAGE = 'must be a whole number above 0';

function matching(pattern: RegExp, message: string): z.ZodString {
	return z.string(message).trim().regex(pattern, message);
}

const countSchema = z.coerce.number(COUNT_MESSAGE).int(COUNT_MESSAGE).positive(COUNT_MESSAGE);

const proxySchema = z.union(
	[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
	'must be IP addresses or CIDR ranges, separated by commas',
);

const settingsSchema = z.object({
	DATABASE_URL: matching(
		/^postgres(ql)?:\/\//,
		'must be a PostgreSQL address, such as postgres://clasp@localhost/clasp',
	),
	SMTP_URL: z.url({
		protocol: /^smtps?$/,
		error: 'must be a mail server address, such as smtps://user:password@mail.example.com',
	}),
	MAIL_FROM: matching(/^.*\S@\S+$/, 'must be a sender, such as Clasp <hello@example.com>'),
	AUTH_SECRET: z.string(SECRET_MESSAGE).min(32, SECRET_MESSAGE),
	PUBLIC_URL: z.url({
		protocol: /^https?$/,
		error: 'must be the address that people open, such as https://clasp.example.com',
	}),
	MEDIA_DIR: z
		.string('must be the folder that keeps photos, such as /var/lib/clasp/media')
		.trim(),
	HOST: z.string().trim().default('127.0.0.1'),
	PORT: z.coerce
		.number(PORT_MESSAGE)
		.int(PORT_MESSAGE)
		.min(0, PORT_MESSAGE)
		.max(65535, PORT_MESSAGE)
		.default(3000),
	TRUSTED_PROXIES: z
		.string()
		.transform((list) => list.split(/[\s,]+/).filter(Boolean))
		.pipe(z.array(proxySchema))
		.default([]),
	OPENID_PROVIDERS: providerListSchema.default([]),
	CODES_PER_ADDRESS: countSchema.default(5),
	CODES_PER_CLIENT: countSchema.default(100),
	GUESSES_PER_ADDRESS: countSchema.default(15),
	GUESSES_PER_CLIENT: countSchema.default(100),
});

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {
	override readonly name = 'SettingsError';
}

/** Throws a `SettingsError` with one line for each bad setting. An empty value counts as unset. */
export function readSettings(env: Readonly<Record<string, string | undefined>>): Settings {
	const result = settingsSchema.safeParse(pickBy(env, (value) => Boolean(value?.trim())));
	if (result.success) return result.data;

	const lines = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
	throw new SettingsError([...new Set(lines)].join('\n'));
}
