import { z } from 'zod';

/** Lowercase only: devices compare ids as text, and ids are part of what is sealed. */
export const idSchema = z
	.string()
	.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lowercase UUID');

export const timeSchema = z.iso.datetime().max(40);

export const photoSchema = z.object({
	id: idSchema,
	keyId: idSchema.nullable(),
	remoteKey: idSchema,
	thumbnailKey: idSchema,
	width: z.int().positive(),
	height: z.int().positive(),
	bytes: z.int().nonnegative(),
});
export type Photo = z.infer<typeof photoSchema>;
