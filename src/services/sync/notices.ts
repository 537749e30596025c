import { eq } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { notices } from '@/db/schema';

import { commitEdit, type Context } from '../account/context';

export type Notice = typeof notices.$inferSelect;

export async function addNotice(queries: Queries, message: string): Promise<void> {
	await queries.insert(notices).values({ message }).onConflictDoNothing();
}

export function listNotices({ database }: Context): Promise<Notice[]> {
	return database.read((queries) => queries.select().from(notices).orderBy(notices.id));
}

export async function dismissNotice(context: Context, id: number): Promise<void> {
	await commitEdit(context, (queries) => queries.delete(notices).where(eq(notices.id, id)));
}
