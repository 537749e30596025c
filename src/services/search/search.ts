import { orderBy } from 'es-toolkit';

import { loadEntries } from '@/db/load-records';
import { records } from '@/db/schema';
import { indexedUpTo } from '@/db/search-index';
import { isAmong } from '@/db/statements';

import type { Context } from '../account/context';
import { type EntryOverview, summarizeWithBodies } from '../entries/entry-overview';
import type { Pass } from '../locks/gate';
import { readOpenJournals } from '../locks/gated-reads';
import { type Run, tidyLine } from '../text';
import { criteriaOf, type SearchRequest } from './criteria';
import { highlight } from './highlight';
import { gather, type Hunt, type Matches } from './hunt';
import type { Place } from './place';
import { sourcesFor } from './sources';

export interface Hit {
	readonly entry: EntryOverview;
	readonly title: readonly Run[];
	readonly excerpt: readonly Run[];
}

export interface HitPage {
	readonly hits: readonly Hit[];
	/** Where the next page starts, or null on the last. */
	readonly next: Place | null;
	/** How many journals weren't searched because they are locked. */
	readonly excluded: number;
}

type PageOptions = Partial<Pick<Hunt, 'after' | 'limit' | 'patience' | 'signal'>>;

export const HITS_A_PAGE = 20;

async function find(hunt: Hunt, passes: readonly Pass[]): Promise<Matches> {
	const { sources, upTo } = await sourcesFor(hunt, passes);
	const matches = await gather(hunt, sources);
	const wasEmptied = (await hunt.context.database.read(indexedUpTo)) < upTo;
	return wasEmptied ? find(hunt, passes) : matches;
}

async function hitsOf(
	{ context, criteria }: Hunt,
	passes: readonly Pass[],
	{ places }: Matches,
): Promise<Hit[]> {
	const ids = places.map(({ id }) => id);
	const where = isAmong(records.id, ids);
	const entries = await context.database.read(async (queries) =>
		summarizeWithBodies(queries, await loadEntries(queries, { where }), passes),
	);
	const hits = entries.map(({ overview, body }) => ({
		entry: overview,
		title: highlight(overview.title, criteria.terms),
		excerpt: highlight(body, criteria.terms),
	}));
	return orderBy(
		hits,
		[({ entry }) => Date.parse(entry.entryDate), ({ entry }) => entry.id],
		['desc', 'desc'],
	);
}

/** Searches the journals that aren't locked, newest entries first. */
export function findEntries(
	context: Context,
	request: SearchRequest,
	{ after = null, limit = HITS_A_PAGE, ...options }: PageOptions = {},
): Promise<HitPage> {
	return readOpenJournals(context, async (open, locks) => {
		const criteria = criteriaOf(request);
		const chosen = locks
			.map(({ journal }) => journal)
			.filter(({ id, deletedAt }) => deletedAt === null && id === (request.journalId ?? id));
		const passes = open.filter((pass) => chosen.some(({ id }) => id === pass.journalId));
		const excluded = chosen.length - passes.length;
		const isOnlyPunctuation = criteria.terms.length === 0 && tidyLine(request.query) !== '';
		if (passes.length === 0 || isOnlyPunctuation) return { hits: [], next: null, excluded };

		const hunt = { context, criteria, after, limit, ...options };
		const matches = await find(hunt, passes);
		return { hits: await hitsOf(hunt, passes, matches), next: matches.next, excluded };
	});
}
