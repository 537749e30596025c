import { eq, sql } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import type { AnyRecord } from '@/db/record-types';
import { unsealedArrivals } from '@/db/schema';
import { isAmong } from '@/db/statements';

import { commitEdit, type Context } from '../account/context';
import { loadLocks } from '../locks/journal-lock';

/** Anyone who runs the server can write an unsealed entry. Once a journal is all sealed, one is suspect. */
export async function flagUnsealedArrivals(
	queries: Queries,
	arrived: readonly AnyRecord[],
): Promise<void> {
	const sealedThrough = (await loadLocks(queries))
		.filter(
			({ journal, guard }) =>
				guard.sealedKeyId !== null && guard.sealedKeyId === journal.data.keyId,
		)
		.map(({ journal }) => journal.id);
	const suspects = arrived.filter(
		({ kind, data, unsynced }) =>
			kind === 'entry' &&
			!unsynced &&
			data?.keyId === null &&
			sealedThrough.includes(data.journalId),
	);
	await queries.runEach(
		queries
			.insert(unsealedArrivals)
			.values({ id: sql.placeholder('id') })
			.onConflictDoNothing(),
		suspects.map(({ id }) => ({ id })),
	);
}

export async function flaggedAmong(queries: Queries, ids: readonly string[]): Promise<Set<string>> {
	const rows = await queries
		.select()
		.from(unsealedArrivals)
		.where(isAmong(unsealedArrivals.id, ids));
	return new Set(rows.map((row) => row.id));
}

export async function isEntrySuspect({ database }: Context, entryId: string): Promise<boolean> {
	return (await database.read((queries) => flaggedAmong(queries, [entryId]))).has(entryId);
}

/** The writer says that a flagged entry is theirs. */
export async function trustEntry(context: Context, entryId: string): Promise<void> {
	await commitEdit(context, (queries) =>
		queries.delete(unsealedArrivals).where(eq(unsealedArrivals.id, entryId)),
	);
}
