import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { loadRecordsById } from '@/db/load-records';
import { shownData } from '@/db/record-types';
import { records, UNSEALED } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import type { Context } from '../account/context';
import { wallClockOf } from '../entries/entry-date';
import { type EntryFields, readFields } from '../entries/entry-fields';
import type { Pass } from '../locks/gate';
import { fold } from './fold';
import { type Dated, minuteOf, type Placed } from './place';

/** All of an entry that a search goes by. */
export interface Searchable extends Placed, Dated {
	readonly folded: string;
	readonly tags: readonly string[];
	/** Milliseconds on the writer's wall clock. */
	readonly wallTime: number;
}

/** Some of a journal's entries, newest first. */
export interface Stretch {
	readonly entries: readonly Searchable[];
	/** Where the next stretch starts, or null at the journal's end. */
	readonly reached: Dated | null;
}

interface StretchRequest {
	readonly before: Dated;
	readonly limit: number;
	readonly isSealed: boolean;
	readonly afterSequence?: number;
}

const selectOlder = builtOnce((queries) => {
	const { id, sequence, keyId, entryTime, journalId } = records;
	return queries
		.select({ id, sequence, keyId, entryTime: sql<number>`${entryTime}` })
		.from(records)
		.where(
			and(
				eq(journalId, sql.placeholder('journalId')),
				sql`(${entryTime}, ${id}) < (${sql.placeholder('entryTime')}, ${sql.placeholder('id')})`,
				gt(sequence, sql.placeholder('afterSequence')),
			),
		)
		.orderBy(desc(entryTime), desc(id))
		.limit(sql.placeholder('limit'))
		.prepare();
});

export function foldedText({ title, body }: Pick<EntryFields, 'title' | 'body'>): string {
	return fold(`${title}\n${body}`);
}

/** Leaves out what is deleted, and what no pass opens. */
export async function readSearchable(
	{ database }: Context,
	passes: readonly Pass[],
	rows: readonly Pick<Placed, 'id' | 'sequence'>[],
): Promise<Searchable[]> {
	if (rows.length === 0) return [];
	const ids = rows.map(({ id }) => id);
	const stored = await database.read((queries) => loadRecordsById(queries, ids));
	const entries = rows.map(async ({ id, sequence }): Promise<Searchable | null> => {
		const record = stored.get(id);
		const data = record?.kind === 'entry' ? shownData(record) : null;
		const pass = passes.find(({ journalId }) => journalId === data?.journalId);
		const fields = pass && (await readFields(id, data, pass.keys));
		if (!fields || typeof fields === 'string') return null;
		const entryTime = Date.parse(fields.entryDate);
		return {
			id,
			sequence,
			entryTime,
			minute: minuteOf(entryTime),
			folded: foldedText(fields),
			tags: fields.tags,
			wallTime: wallClockOf(fields).getTime(),
		};
	});
	return compact(await Promise.all(entries));
}

export async function readStretch(
	context: Context,
	pass: Pass,
	{ before: { entryTime, id }, limit, isSealed, afterSequence = 0 }: StretchRequest,
): Promise<Stretch> {
	const values = { journalId: pass.journalId, entryTime, id, afterSequence, limit };
	const rows = await context.database.read((queries) => selectOlder(queries).all(values));
	const wanted = rows.filter(({ keyId }) => (keyId !== UNSEALED) === isSealed);
	return {
		entries: await readSearchable(context, [pass], wanted),
		reached: rows[limit - 1] ?? null,
	};
}
