import { getTableColumns } from 'drizzle-orm';
import { omit, range } from 'es-toolkit';

import type { Queries } from './database';
import { blobsNamedBy } from './named-blobs';
import { type AnyRecord, isWaiting, shownData, syncStateOf } from './record-types';
import { outbox, records, UNSEALED } from './schema';
import { builtOnce, bulkInsert, IDS, isAmong, newValues, placeholders } from './statements';

const RECORD_COLUMNS = getTableColumns(records);
const OUTBOX_COLUMNS = omit(getTableColumns(outbox), ['position']);

const upsertRecords = bulkInsert((queries, rows) =>
	queries
		.insert(records)
		.values(range(rows).map(() => placeholders(RECORD_COLUMNS)))
		.onConflictDoUpdate({ target: records.id, set: newValues(omit(RECORD_COLUMNS, ['id'])) }),
);
const upsertOutboxRows = bulkInsert((queries, rows) =>
	queries
		.insert(outbox)
		.values(range(rows).map(() => placeholders(OUTBOX_COLUMNS)))
		.onConflictDoUpdate({ target: outbox.id, set: newValues(omit(OUTBOX_COLUMNS, ['id'])) }),
);
const deleteOutboxRows = builtOnce((queries) =>
	queries.delete(outbox).where(isAmong(outbox.id, IDS)).prepare(),
);

function recordRow(record: AnyRecord): Record<keyof typeof RECORD_COLUMNS, unknown> {
	const shown = record.kind === 'entry' ? shownData(record) : null;
	const named = blobsNamedBy(record);
	return {
		sequence: null,
		purgeAt: null,
		keyId: shown?.keyId ?? UNSEALED,
		journalId: shown?.journalId ?? null,
		entryTime: shown && Date.parse(shown.entryDate),
		tags: shown?.tags ?? [],
		namedBlobs: named.length > 0 ? JSON.stringify(named) : null,
		// Last, because adding fields to a spread copy is many times slower.
		...record,
	};
}

function stageOf({ kind, deletedAt }: AnyRecord): number {
	if (kind === 'entry') return 1;
	return deletedAt === null ? 0 : 2;
}

function outboxRows(record: AnyRecord): (typeof outbox.$inferInsert)[] {
	const state = isWaiting(record) ? 'waiting' : syncStateOf(record);
	if (!record.unsynced || state === 'synced') return [];
	const { isSent, rejection, base, ...others } = record.unsynced;
	const copies = { base: base?.data === record.data ? omit(base, ['data']) : base, ...others };
	return [{ id: record.id, stage: stageOf(record), state, isSent, rejection, copies }];
}

/** Writes each record whole, in a few statements however many there are. */
export async function storeRecords(queries: Queries, list: readonly AnyRecord[]): Promise<void> {
	await upsertRecords(queries, list.map(recordRow));
	await upsertOutboxRows(queries, list.flatMap(outboxRows));
	const syncedIds = list.filter((record) => !record.unsynced).map((record) => record.id);
	if (syncedIds.length > 0) await deleteOutboxRows(queries).run({ ids: syncedIds });
}
