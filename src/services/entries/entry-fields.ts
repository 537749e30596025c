import { type EntryData, entryContentSchema, timeSchema } from '@clasp/contract';
import { isEqual } from 'es-toolkit';
import type { z } from 'zod';

import type { Clock } from '@/ports/clock';

import type { Keyring } from '../crypto/journal-key';
import { type Unreadable, unsealEntry } from '../encryption/entry-seal';
import { currentMoment } from './entry-date';

export const entryFieldsSchema = entryContentSchema.extend({
	entryDate: timeSchema,
	utcOffsetMinutes: entryContentSchema.shape.utcOffsetMinutes.unwrap(),
});

/** All of an entry that the writer sees and can change. */
export type EntryFields = Readonly<z.infer<typeof entryFieldsSchema>>;

/** Null stands for an entry that is deleted or not yet written. */
export type ReadFields = EntryFields | Unreadable | null;

export async function readFields(
	id: string,
	data: EntryData | null,
	keys: Keyring,
): Promise<ReadFields> {
	const unsealed = data && (await unsealEntry(id, data, keys));
	if (!unsealed || typeof unsealed === 'string') return unsealed;
	const { title, body, tags, photos, entryDate, utcOffsetMinutes } = unsealed;
	return { title, body, tags, photos, entryDate, utcOffsetMinutes: utcOffsetMinutes ?? 0 };
}

/** A photo is the same photo whichever blobs hold it. */
function meaningOf(fields: EntryFields | null): unknown {
	return fields && { ...fields, photos: fields.photos.map((photo) => photo.id) };
}

export function sameFields(one: ReadFields, other: EntryFields | null): boolean {
	return typeof one !== 'string' && isEqual(meaningOf(one), meaningOf(other));
}

export function blankFields(clock: Clock): EntryFields {
	return { title: '', body: '', tags: [], photos: [], ...currentMoment(clock) };
}

export function isBlank({ title, body, tags, photos }: EntryFields): boolean {
	return !/\S/.test(title) && !/\S/.test(body) && tags.length === 0 && photos.length === 0;
}
