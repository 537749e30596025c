import { type EntryData, entryContentSchema, timeSchema } from '@clasp/contract';
import { isEqual } from 'es-toolkit';
import type { z } from 'zod';

import type { Clock } from '@/ports/clock';

import { currentMoment } from './entry-date';

export const entryFieldsSchema = entryContentSchema.extend({
	entryDate: timeSchema,
	utcOffsetMinutes: entryContentSchema.shape.utcOffsetMinutes.unwrap(),
});

/** All of an entry that the writer sees and can change. */
export type EntryFields = Readonly<z.infer<typeof entryFieldsSchema>>;

export function fieldsOf(data: EntryData): EntryFields {
	const { title, body, tags, photos, entryDate, utcOffsetMinutes } = data;
	return { title, body, tags, photos, entryDate, utcOffsetMinutes: utcOffsetMinutes ?? 0 };
}

/** A photo is the same photo whichever blobs hold it. */
function meaningOf(fields: EntryFields | null): unknown {
	return fields && { ...fields, photos: fields.photos.map((photo) => photo.id) };
}

/** Null stands for an entry that is deleted or not yet written. */
export function sameFields(one: EntryFields | null, other: EntryFields | null): boolean {
	return isEqual(meaningOf(one), meaningOf(other));
}

export function blankFields(clock: Clock): EntryFields {
	return { title: '', body: '', tags: [], photos: [], ...currentMoment(clock) };
}

export function isBlank({ title, body, tags, photos }: EntryFields): boolean {
	return !/\S/.test(title) && !/\S/.test(body) && tags.length === 0 && photos.length === 0;
}
