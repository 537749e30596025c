import { isEqual, omit, xor } from 'es-toolkit';

import { listNotices } from '@/services/sync/notices';

import type { Machine } from './machine';
import { checkPhotos } from './photo-checks';
import { checkPrivacy } from './privacy-checks';
import type { World } from './world';

type View = Awaited<ReturnType<typeof viewOf>>;

/** All that a writer can reach from the shelf. */
async function viewOf({ tabs: [{ device }] }: Machine) {
	const journals = await device.journals();
	return Promise.all(
		journals.map(async (journal) => ({
			...journal,
			// Each device judges for itself which entries are suspect.
			entries: (await device.entries(journal.id)).map((entry) => omit(entry, ['isSuspect'])),
		})),
	);
}

function textsOf(view: View) {
	return view.flatMap(({ entries }) => entries.map(({ excerpt }) => excerpt));
}

function describe(view: View) {
	return (
		view.map((journal) => `${journal.title} [${textsOf([journal])}]`).join(', ') || 'nothing'
	);
}

async function checkAgreement({ machines }: World) {
	const views = await Promise.all(machines.map(viewOf));
	if (views.every((view) => isEqual(view, views[0]))) return views[0];
	const lines = views.map((view, index) => `${machines[index].name} has ${describe(view)}`);
	throw new Error(`The devices disagree: ${lines.join('; ')}`);
}

/** Journals never conflict: a title that gives way is put before its writer in a notice. */
async function overruledTitles({ machines }: World) {
	const notices = await Promise.all(
		machines.map(({ tabs }) => listNotices(tabs[0].device.account)),
	);
	return notices
		.flat()
		.flatMap(({ message }) => /^“(\w+)” was also renamed/.exec(message)?.[1] ?? []);
}

async function checkNothingLost(world: World, view: View) {
	const titles = [...view.map(({ title }) => title), ...(await overruledTitles(world))];
	const lost = world.oracle.lost([...textsOf(view), ...titles]);
	if (lost.length > 0) throw new Error(`Saved and then lost: ${lost.join(', ')}`);
}

function checkOneWriter({ conflictsRaised, oracle }: World, view: View) {
	if (conflictsRaised > 0) throw new Error('One writer at a time raised a conflict');
	const latest = [...oracle.latest].filter((text) => text.startsWith('text'));
	const wrong = xor(textsOf(view), latest);
	if (wrong.length > 0) throw new Error(`Not as the last writer left it: ${wrong.join(', ')}`);
}

export async function check(world: World) {
	const view = await checkAgreement(world);
	await checkNothingLost(world, view);
	if (world.history.hasOneWriter) checkOneWriter(world, view);
	await checkPrivacy(world);
	for (const { id, coverPhoto, entries } of view) {
		if (entries.some(({ unreadable }) => unreadable)) throw new Error('An entry can’t be read');
		await checkPhotos(
			world,
			id,
			[coverPhoto ?? [], ...entries.map(({ photos }) => photos)].flat(),
		);
	}
}
