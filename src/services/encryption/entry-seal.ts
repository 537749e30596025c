import { type EntryContent, entryContentSchema, type EntryData } from '@clasp/contract';
import { attempt } from 'es-toolkit';

import { fromBase64, toBase64 } from '../crypto/base64';
import type { JournalKey, Keyring } from '../crypto/journal-key';
import { type Label, padded } from '../crypto/sealed';
import type { Pass } from '../locks/gate';

/** Why an entry can't be read: its key isn't open, or its bytes aren't what was sealed. */
export type Unreadable = 'sealed' | 'damaged';

const PADDING_BYTES = 256;
const SPACE = 0x20;

function labelOf(id: string, { journalId }: EntryData): Label {
	return { purpose: 'entry', journalId, itemId: id };
}

/** Puts an unsealed entry's content into its body, under the key. With no key it stays as it is. */
export async function sealEntry(
	id: string,
	data: EntryData,
	key: JournalKey | null,
): Promise<EntryData> {
	if (!key) return data;
	const { title, body, tags, photos, utcOffsetMinutes } = data;
	const json = JSON.stringify({
		title,
		body,
		tags,
		photos,
		utcOffsetMinutes,
	} satisfies EntryContent);
	const sealed = await key.seal(
		labelOf(id, data),
		padded(new TextEncoder().encode(json), PADDING_BYTES, SPACE),
	);
	return {
		...data,
		keyId: key.keyId,
		title: '',
		body: toBase64(sealed),
		tags: [],
		photos: [],
		utcOffsetMinutes: null,
	};
}

export async function unsealEntry(
	id: string,
	data: EntryData,
	keys: Keyring,
): Promise<EntryData | Unreadable> {
	if (data.keyId === null) return data;
	const key = keys.get(data.keyId);
	if (!key) return 'sealed';
	const json = await key.open(labelOf(id, data), fromBase64(data.body));
	const [, content] = attempt(
		() => json && entryContentSchema.parse(JSON.parse(new TextDecoder().decode(json))),
	);
	return content ? { ...data, ...content, keyId: null } : 'damaged';
}

/** An entry's data under its journal's key. It is the same object if it is already, or can't be opened. */
export async function resealEntry(
	id: string,
	data: EntryData | null,
	{ keys, sealingKey }: Pass,
): Promise<EntryData | null> {
	if (!data || data.keyId === (sealingKey?.keyId ?? null)) return data;
	const unsealed = await unsealEntry(id, data, keys);
	return typeof unsealed === 'string' ? data : sealEntry(id, unsealed, sealingKey);
}
