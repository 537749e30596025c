import { setCoverPhoto } from '@/services/photos/cover-photo';

import { addPhoto, look } from '../../support/photos';
import type { Tab } from '../tab';
import { type } from './entries';
import { choose, type Operations } from './operation';

async function takePhoto(tab: Tab, journalId: string) {
	const name = tab.world.freshText('photo');
	const photo = await addPhoto(tab.device, journalId, `${name} of ${journalId}`);
	tab.world.photoNames.set(photo.id, name);
	tab.tell('adds a photo', name);
	return photo;
}

async function attach(tab: Tab, choice: number) {
	await type(tab, choice);
	const { editor } = tab;
	if (!editor || editor.photos.length > 2) return;
	const photo = await takePhoto(tab, editor.draft.journalId);
	editor.draft.edit({ photos: [...editor.photos, photo] });
	if (choice % 4 > 0) await tab.save();
}

async function detach(tab: Tab, choice: number) {
	await type(tab, choice);
	const { editor, world } = tab;
	const photo = choose(editor?.photos ?? [], choice);
	if (!photo) return;
	tab.tell('removes a photo', world.photoNames.get(photo.id));
	world.giveUp([photo]);
	editor.draft.edit({ photos: editor.photos.filter((other) => other !== photo) });
	await tab.save();
}

/** The download moves only when later steps move it. */
function view(tab: Tab, choice: number) {
	const photo = choose(tab.editor?.photos ?? [], choice);
	if (!photo) return;
	tab.tell('opens a photo', tab.world.photoNames.get(photo.id));
	void Promise.allSettled([look(tab.device, tab.editor.draft.journalId, photo)]);
}

async function setCover(tab: Tab, choice: number) {
	const journal = choose(await tab.device.journals(), choice);
	if (!journal) return;
	const photo = await takePhoto(tab, journal.id);
	tab.tell('makes it a cover');
	tab.world.giveUp(journal.coverPhoto ? [journal.coverPhoto] : []);
	await setCoverPhoto(tab.device.account, journal.id, photo);
}

export const PHOTO_OPERATIONS: Operations = {
	addPhoto: { weight: 8, isWriting: true, run: attach },
	removePhoto: { weight: 3, isWriting: true, run: detach },
	viewPhoto: { weight: 2, run: view },
	setCover: { weight: 1, isWriting: true, run: setCover },
};
