import { eq } from 'drizzle-orm';

import { loadEntries } from '@/db/load-records';
import { rivalsOf } from '@/db/record-types';
import { records } from '@/db/schema';
import { deleteJournal } from '@/services/journals/delete-journal';
import { updateJournal } from '@/services/journals/journals';

import type { Tab } from '../tab';
import { choose, type Operations } from './operation';

export async function addJournal(tab: Tab) {
	const title = tab.world.freshText('title');
	const id = await tab.device.createJournal(title);
	tab.tell('creates a journal', `${tab.world.nameOf(id)}, ${title}`);
	tab.world.oracle.save(title);
}

async function rename(tab: Tab, choice: number) {
	const journal = choose(await tab.device.journals(), choice);
	if (!journal) return;
	const title = tab.world.freshText('title');
	tab.tell('renames a journal', `from ${journal.title} to ${title}`);
	await updateJournal(tab.device.account, journal.id, { title });
	tab.world.oracle.replace(journal.title, title);
}

/** A writer who deletes a journal gives up all that it holds here, each side of a conflict too. */
async function textsIn({ device }: Tab, journalId: string) {
	const entries = await device.account.database.read((queries) =>
		loadEntries(queries, { where: eq(records.journalId, journalId) }),
	);
	return entries
		.flatMap((entry) => [entry, ...rivalsOf(entry)])
		.flatMap(({ data }) => data?.body ?? []);
}

async function remove(tab: Tab, choice: number) {
	// Going from the editor to the journal's menu saves. Only a writer in two places skips that.
	if (tab.world.history.hasOneWriter) await tab.save();
	const journal = choose(await tab.device.journals(), choice);
	if (!journal) return;
	const texts = [journal.title, ...(await textsIn(tab, journal.id))];
	tab.tell('deletes a journal', `${tab.world.nameOf(journal.id)}, with ${texts.join(', ')}`);
	await deleteJournal(tab.device.account, journal.id);
	for (const text of texts) tab.world.oracle.replace(text, null);
}

export const JOURNAL_OPERATIONS: Operations = {
	addJournal: { weight: 1, isWriting: true, run: addJournal },
	renameJournal: { weight: 3, isWriting: true, run: rename },
	deleteJournal: { weight: 1, isWriting: true, run: remove },
};
