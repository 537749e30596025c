import { listConflicts } from '@/services/conflicts/conflicts';

import type { Tab } from '../tab';
import { choose, type Operations } from './operation';

async function openNew(tab: Tab, choice: number) {
	const journal = choose(await tab.device.journals(), choice);
	if (journal) await tab.enterEditor(() => tab.device.openNew(journal.id));
}

async function openAny(tab: Tab, choice: number) {
	const { device } = tab;
	const lists = await Promise.all((await device.journals()).map(({ id }) => device.entries(id)));
	const entry = choose(lists.flat(), choice);
	if (!entry) return openNew(tab, choice);
	await tab.enterEditor(() => device.open({ journalId: entry.journalId, entryId: entry.id }));
}

export async function type(tab: Tab, choice: number) {
	if (!tab.editor) await openAny(tab, choice);
	if (!tab.editor) return;
	tab.editor.type(tab.world.freshText('text'));
	tab.tell('types', tab.editor.text);
}

async function write(tab: Tab, choice: number) {
	await type(tab, choice);
	await tab.save();
}

export async function writeNew(tab: Tab, choice: number) {
	await openNew(tab, choice);
	await write(tab, choice);
}

async function typeBack(tab: Tab) {
	if (!tab.editor?.typeBack()) return;
	tab.tell('types the earlier text again');
	await tab.save();
}

async function deleteEntry(tab: Tab, choice: number) {
	if (!tab.editor) await openAny(tab, choice);
	if (!tab.editor?.canRemove) return;
	tab.tell('deletes the entry', `showing ${tab.editor.text}`);
	tab.world.giveUp(tab.editor.photos);
	tab.undo = await tab.editor.remove();
	await tab.leaveEditor();
}

async function undoDelete(tab: Tab) {
	const { undo } = tab;
	if (!undo) return;
	tab.undo = null;
	tab.tell('undoes the delete');
	await undo();
}

export async function openResolver(tab: Tab, choice: number) {
	const entry = choose(await listConflicts(tab.device.account), choice);
	tab.resolver = entry ? await tab.device.conflict({ ...entry, entryId: entry.id }) : null;
	if (entry) tab.tell('opens the resolver', `on ${tab.world.nameOf(entry.id)}`);
	return tab.resolver;
}

async function resolve(tab: Tab, choice: number) {
	const conflict = tab.resolver ?? (await openResolver(tab, choice));
	tab.resolver = null;
	if (conflict) await tab.resolve(conflict, (['both', 'mine', 'other'] as const)[choice % 3]);
}

export const ENTRY_OPERATIONS: Operations = {
	write: { weight: 16, isWriting: true, run: write },
	writeNew: { weight: 2, isWriting: true, run: writeNew },
	type: { weight: 6, isWriting: true, run: type },
	typeBack: { weight: 5, isWriting: true, run: typeBack },
	openEntry: { weight: 3, run: openAny },
	leaveEditor: { weight: 2, run: (tab) => tab.leaveEditor() },
	deleteEntry: { weight: 4, isWriting: true, run: deleteEntry },
	undoDelete: { weight: 5, isWriting: true, run: undoDelete },
	openResolver: { weight: 3, run: openResolver },
	resolve: { weight: 8, run: resolve },
};
