import { and, desc, eq, sql } from 'drizzle-orm';

import { loadEntries } from '@/db/load-records';
import { records } from '@/db/schema';

import type { Context } from '../account/context';
import { readShelf } from '../journals/journals';
import { readJournal } from '../locks/gated-reads';
import { type EntryOverview, summarize } from './entry-overview';

/** A place in a journal's list. It holds while entries come and go above it. */
export interface EntryKey {
	readonly entryDate: string;
	readonly id: string;
}

export interface EntryPage {
	readonly entries: readonly EntryOverview[];
	/** Where the next page starts, or null on the last. */
	readonly next: EntryKey | null;
}

export interface PageRequest {
	readonly after?: EntryKey | null;
	readonly limit?: number;
}

/** By journal id. One that is protected or empty is left out. */
export type FirstEntries = Partial<Record<string, readonly EntryOverview[]>>;

/** About as many as the shelf and a list show without scrolling. */
const IN_SIGHT = { journals: 6, entries: 8 };

/** Newest first. A page costs the same wherever it is in the journal. */
export function listEntries(
	context: Context,
	journalId: string,
	{ after, limit = 40 }: PageRequest = {},
): Promise<EntryPage> {
	const isAfterKey = after
		? sql`(${records.entryTime}, ${records.id}) < (${Date.parse(after.entryDate)}, ${after.id})`
		: undefined;
	return readJournal(context, journalId, async (queries, pass) => {
		const found = await loadEntries(queries, {
			where: and(eq(records.journalId, journalId), isAfterKey),
			orderBy: [desc(records.entryTime), desc(records.id)],
			limit: limit + 1,
		});
		const entries = await summarize(queries, found.slice(0, limit), [pass]);
		const last = found.length > limit ? entries.at(-1) : undefined;
		return { entries, next: last ? { entryDate: last.entryDate, id: last.id } : null };
	});
}

export async function listFirstEntries(context: Context): Promise<FirstEntries> {
	const first: FirstEntries = {};
	const shelf = (await readShelf(context)).slice(0, IN_SIGHT.journals);
	for (const { id } of shelf.filter(
		({ protection, entryCount }) => protection === 'none' && entryCount > 0,
	))
		first[id] = (await listEntries(context, id, { limit: IN_SIGHT.entries })).entries;
	return first;
}
