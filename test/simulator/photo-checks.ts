import type { Photo } from '@clasp/contract';

import { look } from '../support/photos';
import type { World } from './world';

/** Opens each of a journal's photos, in both sizes, on every device. */
export async function checkPhotos(world: World, journalId: string, photos: readonly Photo[]) {
	for (const machine of world.machines) {
		const { device } = machine.tabs[0];
		const sights = photos.map((photo) =>
			Promise.all([
				look(device, journalId, photo),
				look(device, journalId, photo, 'thumbnail'),
			]).then(String, String),
		);
		await world.carry(machine);
		for (const [index, seen] of (await Promise.all(sights)).entries()) {
			const { id } = photos[index];
			const name = `${world.photoNames.get(id)} of ${journalId}`;
			if (seen === `${name},small ${name}`) world.chronicle.count('photo is checked');
			else if (world.mayHaveErased(journalId, id))
				world.chronicle.count('photo was erased before it was brought back');
			else throw new Error(`${machine.name} can’t open ${name}: ${seen}`);
		}
	}
}
