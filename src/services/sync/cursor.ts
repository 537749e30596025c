import type { Queries } from '@/db/database';
import { syncCursor } from '@/db/schema';

export type SyncCursor = Omit<typeof syncCursor.$inferSelect, 'id'>;
export type Recovery = NonNullable<SyncCursor['recovery']>;

export async function readCursor(queries: Queries): Promise<SyncCursor> {
	const [row] = await queries.select().from(syncCursor);
	return row ?? { cursor: null, recovery: null, lastSyncedAt: null };
}

export async function writeCursor(queries: Queries, changes: Partial<SyncCursor>): Promise<void> {
	await queries
		.insert(syncCursor)
		.values({ id: 1, ...changes })
		.onConflictDoUpdate({ target: syncCursor.id, set: changes });
}
