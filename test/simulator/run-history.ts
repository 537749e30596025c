import { UnreadableEntryError } from '@/services/entries/read-entry';
import { NotFoundError } from '@/services/errors';
import { JournalLockedError } from '@/services/locks/gate';
import { BACKOFF_MS } from '@/services/photos/upload-queue';

import { check } from './checks';
import { handOver } from './hand-over';
import { OPERATIONS } from './operations';
import { unlockAll, vouchForAll } from './operations/encryption';
import { openResolver, writeNew } from './operations/entries';
import { addJournal } from './operations/journals';
import { backUp } from './operations/server';
import type { Tab } from './tab';
import type { World } from './world';

const MOST_ROUNDS = 20;

/** Every device starts with the same journal and entry, so that writers soon collide. */
async function begin(world: World) {
	const [first] = (await world.addMachine()).tabs;
	await addJournal(first);
	await writeNew(first, 0);
	await world.carry(first.machine);
	while (world.machines.length < world.history.machines)
		await world.carry(await world.addMachine());
	await backUp(first);
}

/** A writer who meets a locked journal unlocks it, and does no more in that step. */
async function runUnlocking(tab: Tab, act: () => unknown) {
	try {
		await act();
	} catch (error) {
		if (!(error instanceof JournalLockedError || error instanceof UnreadableEntryError))
			throw error;
		await unlockAll(tab);
	}
}

async function play(world: World) {
	let writer: Tab | undefined;
	for (const step of world.history.steps) {
		const operation = OPERATIONS[step.operation];
		const machine = world.machines[step.machine % world.machines.length];
		const tab = machine.tabs[step.tab % machine.tabs.length];
		if (world.history.hasOneWriter && operation.isWriting) {
			if (writer && writer !== tab) await handOver(writer, tab, step.choice % 2 === 1);
			writer = tab;
		}
		try {
			await tab.followLock();
			await runUnlocking(tab, () => operation.run(tab, step.choice));
		} catch (error) {
			if (error instanceof NotFoundError) tab.tell('is told that it is gone');
			else if (!machine.isKilled) throw error;
		}
		await world.rest(machine);
	}
}

/** Resolves to whether the device had nothing of its own left to tell the server. */
async function catchUp(world: World, machine: Tab['machine']) {
	let hasPushed = false;
	function notePush({ name }) {
		hasPushed ||= name === 'push' || name === 'upload';
		return false;
	}
	await world.sync(machine, notePush);
	// An upload that failed is tried again only once time has passed.
	if (machine.hasUploadToRetry()) {
		machine.hardware.clock.advance(Math.max(...BACKOFF_MS));
		await world.carry(machine, notePush);
	}
	const [tab] = machine.tabs;
	if ((await unlockAll(tab)) || (await vouchForAll(tab))) return false;
	const conflicts = machine.unsynced('conflict').length;
	for (let left = conflicts; left > 0; left -= 1) {
		// Keeping both gives up no text, so it can't hide a loss.
		const conflict = await openResolver(tab, 0);
		if (conflict) await tab.resolve(conflict, 'both');
	}
	const unsynced =
		conflicts + machine.unsynced('pending').length + machine.unsynced('waiting').length;
	return !hasPushed && unsynced === 0 && tab.device.status.phase === 'idle';
}

async function calmDown(world: World) {
	world.chronicle.lines.push('The faults stop.');
	for (const machine of world.machines) {
		machine.callsLeft = Infinity;
		for (const tab of machine.tabs) await tab.save();
		for (const stray of [...machine.link.strays]) await machine.link.land(stray);
		await world.rest(machine);
	}
	const { machines } = world;
	for (let turn = 0, quiet = 0; quiet < machines.length; turn += 1) {
		if (turn > MOST_ROUNDS * machines.length) throw new Error('The devices never come to rest');
		quiet = (await catchUp(world, machines[turn % machines.length])) ? quiet + 1 : 0;
	}
	// A new device shows what the server holds.
	const newcomer = await world.addMachine();
	await world.carry(newcomer);
	if (await unlockAll(newcomer.tabs[0])) await world.sync(newcomer);
}

/** Throws if the history breaks a promise. */
export async function runHistory(world: World) {
	try {
		await begin(world);
		await play(world);
		await calmDown(world);
		await check(world);
	} finally {
		for (const machine of world.machines) machine.discard();
	}
}
