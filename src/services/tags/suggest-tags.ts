import { orderBy } from 'es-toolkit';

import { tags } from '@/db/schema';
import { isAmong } from '@/db/statements';

import type { Context } from '../account/context';
import { newestDecrypted } from '../encryption/decrypted-entries';
import { readOpenJournals } from '../locks/gated-reads';
import { tagName } from './add-tags';

const SUGGESTIONS = 6;

/**
 * How many entries carry each tag, in the journals that aren't locked. It doesn't wait for a long
 * encrypted journal, whose older entries count as `decryptAhead` reaches them.
 */
export function countTags(context: Context): Promise<ReadonlyMap<string, number>> {
	return readOpenJournals(context, async (passes) => {
		const counts = new Map<string, number>();
		const add = (name: string, uses: number): unknown =>
			counts.set(name, (counts.get(name) ?? 0) + uses);
		const isOpen = isAmong(
			tags.journalId,
			passes.map((pass) => pass.journalId),
		);
		const stored = await context.database.read((queries) =>
			queries.select().from(tags).where(isOpen),
		);
		for (const { name, uses } of stored) add(name, uses);
		for (const pass of passes) {
			for (const entry of (await newestDecrypted(context, pass)).entries) {
				for (const name of entry.tags) add(name, 1);
			}
		}
		return counts;
	});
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
