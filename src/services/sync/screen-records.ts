import { type PulledRecord, pulledRecordSchema } from '@clasp/contract';
import { getTableColumns } from 'drizzle-orm';
import { once } from 'es-toolkit';
import { z } from 'zod';

import type { Queries } from '@/db/database';
import { unreadableRecords } from '@/db/schema';
import { builtOnce, IDS, isAmong, newValues, placeholders } from '@/db/statements';

export interface Screened {
	readonly valid: readonly PulledRecord[];
	/** The ids of all the records, valid or not. */
	readonly ids: readonly string[];
}

// Compiling takes `eval`, which the web app forbids itself.
const recordSchema = once(() =>
	z.config().jitless ? pulledRecordSchema : z.compile(pulledRecordSchema),
);
const namedSchema = z.object({ id: z.string() }).catch({ id: 'unnamed' });
const COLUMNS = getTableColumns(unreadableRecords);

const forget = builtOnce((queries) =>
	queries.delete(unreadableRecords).where(isAmong(unreadableRecords.id, IDS)).prepare(),
);
const setAside = builtOnce((queries) =>
	queries
		.insert(unreadableRecords)
		.values(placeholders(COLUMNS))
		.onConflictDoUpdate({ target: unreadableRecords.id, set: newValues(COLUMNS) }),
);

/** Sets aside each record that fails validation, until the server sends a good copy of it. */
export async function screenRecords(queries: Queries, raw: readonly unknown[]): Promise<Screened> {
	const valid: PulledRecord[] = [];
	const unreadable: (typeof unreadableRecords.$inferInsert)[] = [];
	for (const record of raw) {
		const result = recordSchema().safeParse(record);
		if (result.success) valid.push(result.data);
		else unreadable.push({ id: namedSchema.parse(record).id, record });
	}
	const validIds = valid.map((record) => record.id);
	if (valid.length > 0) await forget(queries).run({ ids: validIds });
	await queries.runEach(setAside(queries), unreadable);
	return { valid, ids: [...validIds, ...unreadable.map((row) => row.id)] };
}
