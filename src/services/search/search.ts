import { omit, orderBy, uniqBy } from 'es-toolkit';

import { loadEntries } from '@/db/load-records';
import { records } from '@/db/schema';
import { indexedUpTo } from '@/db/search-index';
import { isAmong } from '@/db/statements';

import type { Context } from '../account/context';
import { type EntryOverview, summarize } from '../entries/entry-overview';
import { readShelf } from '../journals/journals';
import { readOpenJournals } from '../locks/gated-reads';
import { type Run, tidyLine } from '../text';
import { criteriaOf, type SearchRequest } from './criteria';
import { findIndexed } from './find-indexed';
import { findSealed } from './find-sealed';
import { findUnindexed } from './find-unindexed';
import { highlight } from './highlight';
import type { Found, Hunt } from './hunt';
import { newestFirst, type Place } from './place';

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

interface PageOptions {
	readonly after?: Place | null;
	readonly limit?: number;
	readonly signal?: AbortSignal;
}

async function find(hunt: Hunt): Promise<Found[]> {
	// Read first: an entry that is indexed meanwhile is then found twice, instead of not at all.
	const upTo = await hunt.context.database.read(indexedUpTo);
	const found = await Promise.all([
		findIndexed(hunt),
		findUnindexed(hunt, upTo),
		...hunt.passes.map((pass) => findSealed(hunt, pass)),
	]);
	const wasEmptied = (await hunt.context.database.read(indexedUpTo)) < upTo;
	if (wasEmptied) return find(hunt);
	return uniqBy(found.flat(), ({ id }) => id).sort(newestFirst);
}

async function hitsOf(
	{ context, passes, criteria }: Hunt,
	found: readonly Found[],
): Promise<Hit[]> {
	const bodies = new Map(found.map(({ id, fields }) => [id, fields.body]));
	const where = isAmong(records.id, [...bodies.keys()]);
	const entries = await context.database.read(async (queries) =>
		summarize(queries, await loadEntries(queries, { where }), passes),
	);
	return orderBy(entries, [({ entryDate }) => Date.parse(entryDate), 'id'], ['desc', 'desc']).map(
		(entry) => ({
			entry,
			title: highlight(entry.title, criteria.terms),
			excerpt: highlight(bodies.get(entry.id) ?? '', criteria.terms),
		}),
	);
}

/** Searches the journals that aren't locked, newest entries first. */
export function findEntries(
	context: Context,
	request: SearchRequest,
	{ after = null, limit = 20, signal }: PageOptions = {},
): Promise<HitPage> {
	return readOpenJournals(context, async (open) => {
		const criteria = criteriaOf(request);
		const journals = (await readShelf(context)).filter(
			({ id }) => id === (request.journalId ?? id),
		);
		const passes = open.filter((pass) => journals.some(({ id }) => id === pass.journalId));
		const excluded = journals.filter(({ isLocked }) => isLocked).length;
		const isOnlyPunctuation = criteria.terms.length === 0 && tidyLine(request.query) !== '';
		if (passes.length === 0 || isOnlyPunctuation) return { hits: [], next: null, excluded };

		const hunt = { context, passes, criteria, after, wanted: limit + 1, signal };
		const found = await find(hunt);
		const last = found.length > limit ? found[limit - 1] : undefined;
		const hits = await hitsOf(hunt, found.slice(0, limit));
		return { hits, next: last ? omit(last, ['fields']) : null, excluded };
	});
}
