import type { Reset } from '@clasp/contract';
import { eq, inArray } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { unlocks, records } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import { commitEdit, type Context } from '../account/context';
import { loadLocks } from '../locks/journal-lock';
import { readNews, type StoredNews } from '../news/stored-news';
import { addNotice } from '../sync/notices';

export type Unlock = typeof unlocks.$inferSelect;

/** Noted even if no reset is known here: one may have been asked for since the last sync. */
export function noteUnlock(context: Context, journalId: string): Promise<void> {
	const enteredAt = context.ports.clock.now();
	return commitEdit(context, async (queries) => {
		const known = (await readNews(queries))?.news.resets ?? [];
		const resetId = known.find((reset) => reset.journalId === journalId)?.id;
		await queries.delete(unlocks).where(eq(unlocks.journalId, journalId));
		await queries.insert(unlocks).values({ journalId, enteredAt, resetId });
	});
}

const allUnlocks = builtOnce((queries) => queries.select().from(unlocks).prepare());

export function listUnlocks(queries: Queries): Promise<Unlock[]> {
	return allUnlocks(queries).all();
}

export async function forgetUnlocks(queries: Queries, entered: readonly Unlock[]): Promise<void> {
	const ids = entered.map(({ id }) => id);
	await queries.delete(unlocks).where(inArray(unlocks.id, ids));
}

/** The resets whose journal's secret was entered after they were asked for. */
export function overruledResets(
	{ news, serverLead }: StoredNews,
	entered: readonly Unlock[],
): Reset[] {
	return news.resets.filter(({ id, journalId, requestedAt }) => {
		const unlock = entered.find((candidate) => candidate.journalId === journalId);
		if (!unlock) return false;
		return unlock.resetId === id || unlock.enteredAt + serverLead >= Date.parse(requestedAt);
	});
}

/** Tells the server, and the writer, who may never have seen the request. Gives whether there were any. */
export async function cancelResets(
	{ api, database }: Context,
	entered: readonly Unlock[],
): Promise<boolean> {
	const stored = await database.read(readNews);
	const overruled = stored ? overruledResets(stored, entered) : [];
	for (const { id, journalId } of overruled) {
		await api.resets.cancel(id);
		await database.write(async (queries) => {
			for (const { journal } of await loadLocks(queries, eq(records.id, journalId))) {
				await addNotice(
					queries,
					`“Forgot password” was used on “${journal.data.title}”. Unlocking the journal has cancelled that request.`,
				);
			}
		});
	}
	return overruled.length > 0;
}
