import { getTableColumns } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { syncCursor } from '@/db/schema';
import { builtOnce, newValues, placeholders } from '@/db/statements';

export type SyncCursor = Omit<typeof syncCursor.$inferSelect, 'id'>;
export type Recovery = NonNullable<SyncCursor['recovery']>;

const COLUMNS = getTableColumns(syncCursor);

const selectRow = builtOnce((queries) => queries.select().from(syncCursor).prepare());
const upsertRow = builtOnce((queries) =>
	queries
		.insert(syncCursor)
		.values(placeholders(COLUMNS))
		.onConflictDoUpdate({ target: syncCursor.id, set: newValues(COLUMNS) })
		.prepare(),
);

export async function readCursor(queries: Queries): Promise<SyncCursor> {
	const [row] = await selectRow(queries).all();
	return row ?? { cursor: null, recovery: null, lastSyncedAt: null };
}

export async function writeCursor(queries: Queries, changes: Partial<SyncCursor>): Promise<void> {
	await upsertRow(queries).run({ id: 1, ...(await readCursor(queries)), ...changes });
}
