import type { Queue } from '@/db/database';
import type { PickedFile } from '@/ports/images';

import type { Context } from '../account/context';
import type { Drafts, OpenDraft } from '../entries/drafts';
import type { EntryAddress } from '../entries/read-entry';
import { JournalLockedError } from '../locks/gate';
import { storePhoto } from '../photos/store-photo';
import { EntryFullError, placePhoto, roomIn, withDraft } from './entry-photos';
import { preparePhoto } from './prepare-photo';

/** The files on their way into one entry, in the order that they were picked. */
export interface Batch {
	readonly address: EntryAddress;
	/** More may be pushed while it runs. Emptying it calls the batch off. */
	readonly waiting: PickedFile[];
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
		const prepared = await inTurn(() => preparePhoto(file));
		if (waiting.length === 0) return;
		const photo = await storePhoto(context, draft.journalId, prepared);
		if (waiting.length > 0) placePhoto(draft, photo);
		settle(batch, null);
	}
}

/** Adds files up to the first that fails. At a lock it waits, holding none of the entry's text. */
export async function advance(workshop: Workshop, batch: Batch): Promise<void> {
	const wake = workshop.nextWake();
	try {
		await withDraft(workshop.drafts, batch.address, (draft) =>
			attachAll(workshop, batch, draft),
		);
	} catch (error) {
		if (error instanceof JournalLockedError) await wake;
		else settle(batch, error);
	}
}
