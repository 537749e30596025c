import { eq, inArray, sql } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import type { AnyRecord } from '@/db/record-types';
import { records, UNSEALED, unsealedArrivals } from '@/db/schema';
import { builtOnce, IDS, isAmong } from '@/db/statements';

import type { Account } from '../account/account';
import { commitEdit, type Context } from '../account/context';
import type { Keyring } from '../crypto/journal-key';
import { hasOffProof } from '../crypto/retired-keys';
import { type JournalLock, loadLocks, writeGuard } from '../locks/journal-lock';

/** Sealing one of these, or its photos, would pass it off as the writer's on every other device. */
export const UNSEALED_SUSPECTS = sql`(
	select id from unsealed_arrivals cross join records using (id) where records.key_id = ${UNSEALED})`;

const flag = builtOnce((queries) =>
	queries
		.insert(unsealedArrivals)
		.values({ id: sql.placeholder('id') })
		.onConflictDoNothing(),
);
const unflag = builtOnce((queries) =>
	queries.delete(unsealedArrivals).where(isAmong(unsealedArrivals.id, IDS)).prepare(),
);

/**
 * Anyone who runs the server can write an unsealed entry. Once a journal has been all sealed, one is
 * suspect, until a sealed copy shows that it was vouched for elsewhere.
 */
export async function flagUnsealedArrivals(
	queries: Queries,
	arrived: readonly AnyRecord[],
): Promise<void> {
	const sealedThrough = (await loadLocks(queries))
		.filter(({ guard, protection }) => guard.sealedKeyId !== null && protection.keyId !== null)
		.map(({ journal }) => journal.id);
	if (sealedThrough.length === 0) return;
	const suspects: { id: string }[] = [];
	const sealedIds: string[] = [];
	for (const entry of arrived.filter((record) => record.kind === 'entry')) {
		const theirs = (entry.unsynced ? entry.unsynced.theirs : entry)?.data;
		if (!theirs || !sealedThrough.includes(theirs.journalId)) continue;
		if (theirs.keyId === null) suspects.push({ id: entry.id });
		else if (!entry.unsynced) sealedIds.push(entry.id);
	}
	await unflag(queries).run({ ids: sealedIds });
	await queries.runEach(flag(queries), suspects);
}

/** Unsealed entries are to be expected once a holder of the key has turned encryption off. */
export async function pardonIfTurnedOff(
	queries: Queries,
	{ journal, guard, protection }: JournalLock,
	keys: Keyring,
): Promise<void> {
	if (guard.sealedKeyId === null) return;
	const key = keys.get(guard.sealedKeyId);
	const hasBeenOff =
		protection.keyId === null || (key && (await hasOffProof(key, protection.retiredKeys)));
	if (!hasBeenOff) return;
	const own = queries
		.select({ id: records.id })
		.from(records)
		.where(eq(records.journalId, journal.id));
	await queries.delete(unsealedArrivals).where(inArray(unsealedArrivals.id, own));
	await writeGuard(queries, journal.id, { sealedKeyId: null });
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
export async function trustEntry(account: Account, entryId: string): Promise<void> {
	await commitEdit(account, (queries) =>
		queries.delete(unsealedArrivals).where(eq(unsealedArrivals.id, entryId)),
	);
	await account.converter.now();
}
