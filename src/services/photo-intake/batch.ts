import type { Queue } from '@/db/database';

import type { Context } from '../account/context';
import type { Drafts, OpenDraft } from '../entries/drafts';
import { type EntryAddress, UnreadableEntryError } from '../entries/read-entry';
import { JournalLockedError } from '../locks/gate';
import { storePhoto } from '../photos/store-photo';
import { EntryFullError, placePhoto, roomIn, withDraft } from './entry-photos';
import { type Incoming, park } from './incoming-photos';

/** The files on their way into one entry, in the order that they were picked. */
export interface Batch {
	readonly address: EntryAddress;
	/** More may be pushed while it runs. Emptying it calls the batch off. */
	readonly waiting: Incoming[];
	onSettled(count: number, problem: unknown): void;
}

export interface Workshop {
	readonly context: Context;
	readonly drafts: Drafts;
	/** Shared by all batches, so that one picture is decoded at a time. */
	readonly inTurn: Queue;
	/** Resolves when a lock opens or closes, or a batch is called off. */
	nextWake(): Promise<void>;
}

export function discardFrom({ waiting }: Batch, count = waiting.length): void {
	waiting.splice(0, count).forEach((file) => file.discard());
}

/** Is done with the first file, or with all of them if the entry is full. */
function settle(batch: Batch, problem: unknown): void {
	if (batch.waiting.length === 0) return;
	const count = problem instanceof EntryFullError ? batch.waiting.length : 1;
	discardFrom(batch, count);
	batch.onSettled(count, problem);
}

async function attachAll(
	{ context, inTurn }: Workshop,
	batch: Batch,
	draft: OpenDraft,
): Promise<void> {
	const { waiting } = batch;
	while (waiting[0]) {
		const file = waiting[0];
		if (roomIn(draft) <= 0) throw new EntryFullError(waiting.length);
		const prepared = await inTurn(file.prepare);
		if (waiting.length === 0) return;
		const photo = prepared && (await storePhoto(context, draft.journalId, prepared));
		if (photo && waiting.length > 0) placePhoto(draft, photo);
		await draft.flush();
		settle(batch, null);
	}
}

/** One that can't be parked waits as it is, and any fault in it is told after unlocking. */
async function parkAll({ context, inTurn }: Workshop, { address, waiting }: Batch): Promise<void> {
	for (const [index, file] of waiting.entries()) {
		if (file.isParked) continue;
		const parked = await inTurn(file.prepare)
			.then((prepared) => prepared && park(context, address, prepared))
			.catch(() => null);
		if (!parked) continue;
		if (waiting.length === 0) return parked.discard();
		waiting[index] = parked;
		file.discard();
	}
}

/** Adds files up to the first that fails. At a lock it waits, holding none of the entry's text. */
export async function advance(workshop: Workshop, batch: Batch): Promise<void> {
	const wake = workshop.nextWake();
	const releaseExit = workshop.context.ports.lifecycle.holdExit();
	const problem = await withDraft(workshop.drafts, batch.address, (draft) =>
		attachAll(workshop, batch, draft),
	).catch((error: unknown) => error);
	const isLocked =
		problem instanceof JournalLockedError ||
		(problem instanceof UnreadableEntryError && problem.reason === 'sealed');
	if (isLocked) await parkAll(workshop, batch);
	else if (problem) settle(batch, problem);
	releaseExit();
	if (isLocked) await wake;
}
