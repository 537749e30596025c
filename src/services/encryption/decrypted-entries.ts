import { and, asc, gt, sql } from 'drizzle-orm';

import { loadEntries } from '@/db/load-records';
import { shownData } from '@/db/record-types';
import { records, UNSEALED } from '@/db/schema';
import { isAmong } from '@/db/statements';

import type { Context } from '../account/context';
import { type EntryFields, readFields } from '../entries/entry-fields';
import type { Pass } from '../locks/gate';
import { coalesce, createTurns } from '../turns';

export type DecryptedEntries = ReadonlyMap<string, EntryFields>;

const ENTRIES_AT_ONCE = 200;
const NONE: DecryptedEntries = new Map();

/** Held by the pass, so that locking lets go of the text with the keys. */
const readers = new WeakMap<Pass, () => Promise<DecryptedEntries>>();

function createReader({ database, gate }: Context, pass: Pass): () => Promise<DecryptedEntries> {
	const entries = new Map<string, EntryFields>();
	let readUpTo = 0;

	async function readMore(): Promise<boolean> {
		const { id, journalId, keyId, sequence } = records;
		const [rows, sealed] = await database.read(async (queries) => {
			// A deleted entry has no journal, and has to leave the map too.
			const isRelevant = sql`ifnull(${journalId}, ${pass.journalId}) = ${pass.journalId}`;
			const next = await queries
				.select({ id, keyId, sequence })
				.from(records)
				.where(and(gt(sequence, readUpTo), isRelevant))
				.orderBy(asc(sequence))
				.limit(ENTRIES_AT_ONCE);
			const ids = next.filter((row) => row.keyId !== UNSEALED).map((row) => row.id);
			return [next, await loadEntries(queries, { where: isAmong(id, ids) })] as const;
		});
		const opened = await Promise.all(
			sealed.map(
				async (entry) =>
					[entry.id, await readFields(entry.id, shownData(entry), pass.keys)] as const,
			),
		);
		for (const row of rows) entries.delete(row.id);
		for (const [entryId, fields] of opened)
			if (fields && typeof fields !== 'string') entries.set(entryId, fields);
		readUpTo = rows.at(-1)?.sequence ?? readUpTo;
		return rows.length === ENTRIES_AT_ONCE;
	}

	return coalesce(createTurns(), async () => {
		let hasMore = true;
		while (hasMore && gate.unlocked.getState().get(pass.journalId) === pass)
			hasMore = await readMore();
		return entries;
	});
}

/** A journal's sealed entries, decrypted in memory. Only what changed since the last call is read. */
export function decryptedEntries(context: Context, pass: Pass): Promise<DecryptedEntries> {
	if (pass.keys.size === 0) return Promise.resolve(NONE);
	const read = readers.get(pass) ?? createReader(context, pass);
	readers.set(pass, read);
	return read();
}
