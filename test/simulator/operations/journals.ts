import { eq } from 'drizzle-orm';

import { loadEntries } from '@/db/load-records';
import { rivalsOf } from '@/db/record-types';
import { records } from '@/db/schema';
import { readFields } from '@/services/entries/entry-fields';
import { discardJournal } from '@/services/journals/discard-journal';
import { amendJournal } from '@/services/journals/journals';
import { requirePass } from '@/services/locks/gated-reads';

import type { Tab } from '../tab';
import { passphraseOf, unlockAll } from './encryption';
import { choose, type Operations } from './operation';

export async function addJournal(tab: Tab) {
	const title = tab.world.freshText('title');
	const id = await tab.device.startJournal(title);
	tab.tell('creates a journal', `${tab.world.nameOf(id)}, ${title}`);
	tab.world.oracle.save(title);
}

async function rename(tab: Tab, choice: number) {
	const journal = choose(await tab.device.journals(), choice);
	if (!journal) return;
	const title = tab.world.freshText('title');
	tab.tell('renames a journal', `from ${journal.title} to ${title}`);
	await amendJournal(tab.device.account, journal.id, { title });
	tab.world.oracle.replace(journal.title, title);
}

/** A writer who deletes a journal gives up all that it holds here, each side of a conflict too. */
async function copiesIn({ device }: Tab, journalId: string) {
	const entries = await device.account.database.read((queries) =>
		loadEntries(queries, { where: eq(records.journalId, journalId) }),
	);
	const { keys } = await requirePass(device.account, journalId);
	const copies = entries.flatMap((entry) =>
		[entry, ...rivalsOf(entry)].map(({ data }) => readFields(entry.id, data, keys)),
	);
	return (await Promise.all(copies)).filter((copy) => copy?.body);
}

async function remove(tab: Tab, choice: number) {
	// Going from the editor to the journal's menu saves. Other tabs and devices keep their typing.
	await tab.save();
	const journal = choose(await tab.device.journals(), choice);
	if (!journal) return;
	await unlockAll(tab);
	const copies = await copiesIn(tab, journal.id);
	const texts = [journal.title, ...copies.map(({ body }) => body)];
	tab.world.giveUp([journal.coverPhoto ?? [], ...copies.map(({ photos }) => photos)].flat());
	tab.tell('deletes a journal', `${tab.world.nameOf(journal.id)}, with ${texts.join(', ')}`);
	await discardJournal(tab.device.account, journal.id, {
		secret: await passphraseOf(tab, journal.id),
	});
	for (const text of texts) tab.world.oracle.replace(text, null);
}

export const JOURNAL_OPERATIONS: Operations = {
	addJournal: { weight: 1, isWriting: true, run: addJournal },
	renameJournal: { weight: 3, isWriting: true, run: rename },
	discardJournal: { weight: 1, isWriting: true, run: remove },
};
