import type { Queries } from '@/db/database';
import { accountNews } from '@/db/schema';

export type StoredNews = Omit<typeof accountNews.$inferSelect, 'id'>;

/** Null until the first sync. */
export async function readNews(queries: Queries): Promise<StoredNews | null> {
	const [row] = await queries.select().from(accountNews);
	return row ?? null;
}

export async function writeNews(queries: Queries, stored: StoredNews | null): Promise<void> {
	await queries.delete(accountNews);
	if (stored) await queries.insert(accountNews).values(stored);
}
