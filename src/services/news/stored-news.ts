import type { Queries } from '@/db/database';
import { accountNews } from '@/db/schema';
import { builtOnce } from '@/db/statements';

export type StoredNews = Omit<typeof accountNews.$inferSelect, 'id'>;

const selectRow = builtOnce((queries) => queries.select().from(accountNews).prepare());

/** Null until the first sync. */
export async function readNews(queries: Queries): Promise<StoredNews | null> {
	const [row] = await selectRow(queries).all();
	return row ?? null;
}

export async function writeNews(queries: Queries, stored: StoredNews | null): Promise<void> {
	await queries.delete(accountNews);
	if (stored) await queries.insert(accountNews).values(stored);
}
