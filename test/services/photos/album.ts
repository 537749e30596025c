import { expect } from 'vitest';

import { getConversionStatus } from '@/services/encryption/conversion-status';

import {
	countJpegs,
	openedFiles,
	photosIn,
	syncPhotos,
	writeWithPhoto,
} from '../../support/photos';
import { beginStory } from '../../support/story';

export const WORDS = 'first words';

/** A story in which A has added the photo “pier”, and B has only its thumbnail. */
export async function beginAlbum(begin = beginStory) {
	const story = await begin();
	const { a, b, backend, email, journalId } = story;
	const entry = await writeWithPhoto(a, journalId, 'pier');
	await syncPhotos(a, b);

	/** Every photo in the journal, as a new device finds it once the server has dropped all it may. */
	async function photosAMonthOn(passphrase?: string) {
		await backend.advanceDays(31);
		const c = await story.addDevice();
		await c.sync();
		if (passphrase) await c.unlock(journalId, passphrase);
		const entries = await c.entries(journalId);
		const names = entries.map(({ id }) => photosIn(c, { journalId, entryId: id }));
		return (await Promise.all(names)).flat().sort();
	}

	async function expectAllSealed(unlocked, names = ['pier'], passphrase = WORDS) {
		await syncPhotos(unlocked, a, b);
		const places = [
			(await backend.blobs(email)).values(),
			await openedFiles(a.account),
			await openedFiles(b.account),
		];
		expect(places.map(countJpegs)).toEqual([0, 0, 0]);
		expect(await getConversionStatus(unlocked.account, journalId)).toBeNull();
		for (const device of [a, b]) expect(await device.summary()).toMatchObject({ unsynced: 0 });
		expect(await photosAMonthOn(passphrase)).toEqual(names);
	}

	return { ...story, entry, photosAMonthOn, expectAllSealed };
}
