import { sql } from 'drizzle-orm';

import type { SearchRequest } from '@/services/search/criteria';
import { indexSlice } from '@/services/search/indexer';
import { findEntries } from '@/services/search/search';

import type { Device } from './device';

export async function buildIndex({ account }: Device) {
	while (await indexSlice(account));
}

/** The words that FTS5 itself holds, without the keys for journals and tags. */
export function indexedWords({ account }: Device) {
	return account.database.read(async (queries) => {
		await queries.run(
			sql`create virtual table if not exists temp.words using fts5vocab(main, search_index, row)`,
		);
		const rows = await queries.values<[string]>(sql`select term from temp.words`);
		return rows.flat().filter((word) => !/^[#@]/.test(word));
	});
}

/** The hits of every page. */
export async function allHits({ account }: Device, request: SearchRequest, limit = 20) {
	const hits = [];
	let after = null;
	do {
		const page = await findEntries(account, request, { after, limit });
		hits.push(...page.hits);
		after = page.next;
	} while (after);
	return hits;
}

/** Each hit's excerpt, with what is highlighted in brackets. */
export async function excerpts(device: Device, request: SearchRequest, limit?: number) {
	return (await allHits(device, request, limit)).map(({ excerpt }) =>
		excerpt.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join(''),
	);
}
