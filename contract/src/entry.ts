import { z } from 'zod';

import { idSchema, photoSchema, timeSchema } from './fields';
import { LIMITS } from './limits';

const BODY_MESSAGE = `An entry can have up to ${LIMITS.bodyCharacters.toLocaleString('en')} characters`;
const MINUTES_IN_DAY = 24 * 60;

const bodySchema = z.string().max(LIMITS.bodyCharacters, BODY_MESSAGE);

const tagSchema = z
	.string()
	.max(LIMITS.tagCharacters, `A tag can have up to ${LIMITS.tagCharacters} characters`)
	.min(1);

/** What the writer put in an entry, and what is sealed when its journal is encrypted. */
export const entryContentSchema = z.object({
	title: z
		.string()
		.max(
			LIMITS.entryTitleCharacters,
			`A title can have up to ${LIMITS.entryTitleCharacters} characters`,
		),
	body: bodySchema,
	tags: z
		.array(tagSchema)
		.max(LIMITS.tagsPerEntry, `Maximum ${LIMITS.tagsPerEntry} tags per entry`),
	photos: z
		.array(photoSchema)
		.max(LIMITS.photosPerEntry, `Maximum ${LIMITS.photosPerEntry} photos per entry`),
	utcOffsetMinutes: z.int().min(-MINUTES_IN_DAY).max(MINUTES_IN_DAY).nullable(),
});
export type EntryContent = z.infer<typeof entryContentSchema>;

function holdsOnlyBody({ title, tags, photos, utcOffsetMinutes }: EntryContent): boolean {
	return title === '' && tags.length === 0 && photos.length === 0 && utcOffsetMinutes === null;
}

export const entryDataSchema = z
	.object({
		journalId: idSchema,
		entryDate: timeSchema,
		keyId: idSchema.nullable(),
		mediaKeys: z.array(idSchema).max(2 * LIMITS.photosPerEntry),
		createdAt: timeSchema,
		updatedAt: timeSchema,
		...entryContentSchema.shape,
		body: z.string().max(LIMITS.sealedBodyBytes, BODY_MESSAGE),
	})
	.refine((data) => data.keyId !== null || bodySchema.safeParse(data.body).success, BODY_MESSAGE)
	.refine(
		(data) => data.keyId === null || holdsOnlyBody(data),
		'A sealed entry keeps all of its content in its body',
	);
export type EntryData = z.infer<typeof entryDataSchema>;
