import { z } from 'zod';

import { idSchema, photoSchema, timeSchema } from './fields';
import { LIMITS } from './limits';

const shortBase64 = z.base64().max(256);

const kdfSchema = z.object({
	name: z.literal('argon2id'),
	memoryKiB: z.int().positive(),
	passes: z.int().positive(),
	lanes: z.int().positive(),
});
export type Kdf = z.infer<typeof kdfSchema>;

export const wrappedKeySchema = z.object({
	keyId: idSchema,
	kdf: kdfSchema,
	kdfSalt: shortBase64,
	wrappedKey: shortBase64,
});
export type WrappedKey = z.infer<typeof wrappedKeySchema>;

const retiredKeySchema = wrappedKeySchema.extend({
	offProof: shortBase64.nullable(),
	/** This key sealed under the key that replaced it, and proof that its holder replaced it. */
	link: z
		.object({ keyId: idSchema, wrappedKey: shortBase64, proof: shortBase64.optional() })
		.optional(),
});
export type RetiredKey = z.infer<typeof retiredKeySchema>;

const keyListSchema = z.array(retiredKeySchema).max(1000);

/** `validate` stops at the first fault, where parsing would describe thousands for each record. */
const retiredKeysSchema = z
	.custom<RetiredKey[]>(
		(keys) => z.validate(keyListSchema, keys),
		'Expected up to 1,000 retired keys',
	)
	.pipe(keyListSchema);

export const protectionSchema = z.object({
	protection: z.enum(['none', 'password', 'encrypted']),
	passwordVerifier: shortBase64.nullable(),
	keyId: idSchema.nullable(),
	kdf: kdfSchema.nullable(),
	kdfSalt: shortBase64.nullable(),
	wrappedKey: shortBase64.nullable(),
	retiredKeys: retiredKeysSchema,
});
export type Protection = z.infer<typeof protectionSchema>;

function isWhole(data: Protection): boolean {
	const isEncrypted = data.protection === 'encrypted';
	return (
		(data.kdfSalt !== null) === (data.protection !== 'none') &&
		(data.passwordVerifier !== null) === (data.protection === 'password') &&
		[data.keyId, data.kdf, data.wrappedKey].every((part) => (part !== null) === isEncrypted)
	);
}

export const journalTitleSchema = z
	.string()
	.max(
		LIMITS.journalTitleCharacters,
		`A title can have up to ${LIMITS.journalTitleCharacters} characters`,
	)
	.min(1, 'Give the journal a title');

export const journalDataSchema = z
	.object({
		title: journalTitleSchema,
		coverType: z.enum(['preset', 'photo']),
		coverPreset: z
			.int()
			.min(0)
			.max(LIMITS.coverPresets - 1)
			.nullable(),
		coverPhoto: photoSchema.nullable(),
		...protectionSchema.shape,
		mediaKeys: z.array(idSchema).max(2),
		createdAt: timeSchema,
		updatedAt: timeSchema,
	})
	.refine(isWhole, 'The protection fields do not fit the kind of protection');
export type JournalData = z.infer<typeof journalDataSchema>;
