import { and, desc, eq, inArray, notInArray, sql } from 'drizzle-orm';
import { chunk, noop } from 'es-toolkit';

import type { Queries } from '@/db/database';
import { loadEntries } from '@/db/load-records';
import type { LocalEntry } from '@/db/record-types';
import { outbox, records, UNSEALED } from '@/db/schema';
import { builtOnce, isAmong } from '@/db/statements';
import { storeRecords } from '@/db/store-records';

import type { Context } from '../account/context';
import { countByKey } from '../journals/entry-counts';
import type { Pass } from '../locks/gate';
import { requireLock } from '../locks/journal-lock';
import { recast } from '../records/revise';
import { settleAgain } from '../sync/settle-sealed';
import { resealEntry } from './entry-seal';
import { flaggedAmong, UNSEALED_SUSPECTS } from './unsealed-arrivals';

/** Small enough that the screen stays live where AES runs on its thread. */
const SEALED_AT_ONCE = 200;

const selectWaiting = builtOnce((queries) =>
	queries
		.select({ id: outbox.id })
		.from(outbox)
		.crossJoin(records)
		.where(
			and(
				eq(outbox.state, 'waiting'),
				eq(records.id, outbox.id),
				eq(records.journalId, sql.placeholder('journalId')),
			),
		)
		.prepare(),
);

/** The entries under another key than their journal's, newest first, and those that await a key. */
export async function idsToConvert(
	queries: Queries,
	{ journalId, sealingKey, keys }: Pass,
): Promise<string[]> {
	const isInJournal = eq(records.journalId, journalId);
	const waiting = await selectWaiting(queries).all({ journalId });
	const keyIds = (await countByKey(queries, journalId))
		.map((row) => row.keyId)
		.filter(
			(keyId) =>
				keyId !== (sealingKey?.keyId ?? UNSEALED) &&
				(keyId === UNSEALED || keys.has(keyId)),
		);
	const strays =
		keyIds.length === 0
			? []
			: await queries
					.select({ id: records.id })
					.from(records)
					.where(
						and(
							isInJournal,
							inArray(records.keyId, keyIds),
							notInArray(records.id, UNSEALED_SUSPECTS),
						),
					)
					.orderBy(desc(records.entryTime));
	return [...new Set([...waiting, ...strays].map((row) => row.id))];
}

async function convert(
	context: Context,
	pass: Pass,
	found: LocalEntry,
	isSuspect: boolean,
): Promise<LocalEntry> {
	const entry = await settleAgain(found, pass.keys, context.ports.random);
	if (isSuspect && entry.data?.keyId === null) return entry;
	const data = await resealEntry(entry.id, entry.data, pass);
	if (data === entry.data) return entry;
	return recast(entry, data, context.ports.random.uuid());
}

/**
 * Brings entries under their journal's key, or out of encryption. Each call stands alone, so being
 * killed between two loses nothing, and any device that is unlocked can finish what another began.
 * It stops early for a screen's read: `onTaken` is told how many of `ids` it has been through.
 */
export async function convertEntries(
	context: Context,
	journalId: string,
	ids: readonly string[],
	onTaken: (count: number) => void,
): Promise<number> {
	const converted = await context.database.write(async (queries) => {
		const lock = await requireLock(queries, journalId);
		let count = 0;
		let changed: LocalEntry[] = [];
		for (const some of chunk(ids, SEALED_AT_ONCE)) {
			const pass = context.gate.admit(lock);
			const found = await loadEntries(queries, { where: isAmong(records.id, some) });
			const flagged = await flaggedAmong(queries, some);
			// These are sealed while SQLite, on its own thread, stores the last.
			const converting = Promise.all(
				found.map((entry) => convert(context, pass, entry, flagged.has(entry.id))),
			);
			converting.catch(noop);
			await storeRecords(queries, changed);
			changed = (await converting).filter((entry, index) => entry !== found[index]);
			count += changed.length;
			onTaken(some.length);
			if (context.precedence.isClaimed()) break;
		}
		await storeRecords(queries, changed);
		return count;
	});
	if (converted > 0) context.changes.emit('edit');
	return converted;
}
