import { entryContentSchema } from '@clasp/contract';

import { describeError } from '../errors';
import { tidyLine } from '../text';

export interface AddedTags {
	readonly tags: string[];
	/** What couldn't be added, to stay in the field. */
	readonly leftOver: string;
	readonly error: string | null;
}

/** Commas of any script and line breaks part tags, as does the space in "#one #two". */
const SEPARATOR = /[,，、،\r\n]|\s(?=#)/;

export function tagName(typed: string): string {
	return tidyLine(typed.toLowerCase().replace(/^[\s#＃]+/, ''));
}

/** Adds the tags in typed or pasted text. One that the entry already has is passed over. */
export function addTags(current: readonly string[], typed: string): AddedTags {
	let tags = [...current];
	let error: string | null = null;
	const refused: string[] = [];
	for (const name of typed.split(SEPARATOR).map(tagName)) {
		if (name === '' || tags.includes(name)) continue;
		const result = entryContentSchema.shape.tags.safeParse([...tags, name]);
		if (result.success) {
			tags = result.data;
		} else {
			refused.push(name);
			error ??= describeError(result.error);
		}
	}
	return { tags, leftOver: refused.join(', '), error };
}
