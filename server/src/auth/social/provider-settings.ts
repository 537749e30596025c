import { attempt, uniqBy } from 'es-toolkit';
import { z } from 'zod';

const SHAPE = 'must be a JSON list of { "name", "issuer", "clientId", "clientSecret" }';
const ISSUER = 'must have issuers that start with https://, unless they are on this computer';
const SECURE_OR_LOOPBACK = /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/;

const textSchema = z.string(SHAPE).trim().min(1, SHAPE);

const providerSchema = z.object(
	{
		name: textSchema,
		issuer: z.url(ISSUER).regex(SECURE_OR_LOOPBACK, ISSUER),
		clientId: textSchema,
		clientSecret: textSchema,
	},
	SHAPE,
);
export type ProviderSettings = z.infer<typeof providerSchema>;

export const providerListSchema = z
	.string()
	.transform((json) => attempt((): unknown => JSON.parse(json))[1])
	.pipe(z.array(providerSchema, SHAPE))
	.refine(
		(providers) => uniqBy(providers, ({ name }) => name).length === providers.length,
		'must give each provider a name of its own',
	);
