import { orderBy } from 'es-toolkit';

import { tags } from '@/db/schema';

import type { Context } from '../account/context';
import { tagName } from './add-tags';

const SUGGESTIONS = 6;

/** How many entries carry each tag. */
export async function countTags({ database }: Context): Promise<ReadonlyMap<string, number>> {
	const counts = new Map<string, number>();
	for (const { name, uses } of await database.read((queries) => queries.select().from(tags))) {
		counts.set(name, (counts.get(name) ?? 0) + uses);
	}
	return counts;
}

/** Tags that hold the typed text: those that start with it first, then the most used. */
export async function suggestTags(
	context: Context,
	typed: string,
	except: readonly string[] = [],
): Promise<string[]> {
	const text = tagName(typed);
	const matches = [...(await countTags(context))]
		.filter(([name]) => name.includes(text) && !except.includes(name))
		.map(([name, uses]) => ({ name, uses, isPrefix: name.startsWith(text) }));
	return orderBy(matches, ['isPrefix', 'uses', 'name'], ['desc', 'desc', 'asc'])
		.slice(0, SUGGESTIONS)
		.map((match) => match.name);
}
