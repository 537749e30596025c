import { maxBy } from 'es-toolkit';

import { lastUsedJournal } from '@/db/schema';

import type { Context } from '../account/context';
import { type Journal, readShelf } from './journals';

export async function noteJournalUsed(
	{ database, precedence }: Context,
	journalId: string,
): Promise<void> {
	await precedence.giveWay();
	await database.write((queries) =>
		queries
			.insert(lastUsedJournal)
			.values({ id: 1, journalId })
			.onConflictDoUpdate({ target: lastUsedJournal.id, set: { journalId } }),
	);
}

/** The journal that was last opened on this device. If there is none, the fullest. */
export async function findLastUsedJournal(context: Context): Promise<Journal | undefined> {
	const [last] = await context.database.read((queries) => queries.select().from(lastUsedJournal));
	const journals = await readShelf(context);
	return (
		journals.find(({ id }) => id === last?.journalId) ??
		maxBy(journals, (journal) => journal.entryCount)
	);
}
