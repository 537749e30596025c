import { noop } from 'es-toolkit';
import { z } from 'zod';

import type { ImageSource, PickedFile } from '@/ports/images';

import type { Context } from '../account/context';
import type { EntryAddress } from '../entries/read-entry';
import { ClaspError } from '../errors';
import { type SecretSlot, secretSlot } from '../secret-slot';

export class CameraDeniedError extends ClaspError {
	override readonly name = 'CameraDeniedError';

	constructor() {
		super('Allow camera access in Settings to add photos');
	}
}

export async function pickFiles(
	{ ports, presence }: Context,
	source: ImageSource,
	most: number,
): Promise<PickedFile[]> {
	const picked = await presence.whileAway(() => ports.images.pick(source, most));
	if (picked === 'denied') throw new CameraDeniedError();
	if (picked === 'unavailable')
		throw new ClaspError('There is no camera, or another app is using it.');
	return picked;
}

const pickSchema = z.object({ userId: z.string(), journalId: z.string(), entryId: z.string() });

function pickSlot({ ports }: Context): SecretSlot<z.infer<typeof pickSchema>> {
	return secretSlot(ports.secrets, 'photo-pick', pickSchema);
}

/** Notes which entry the pick is for, because Android may end the app while the camera is open. */
export async function pickForEntry(
	context: Context,
	{ journalId, entryId }: EntryAddress,
	source: ImageSource,
	most: number,
): Promise<PickedFile[]> {
	const slot = pickSlot(context);
	// Not awaited: a browser opens its picker only straight from a tap.
	const noted = slot.write({ userId: context.user.id, journalId, entryId }).catch(noop);
	try {
		return await pickFiles(context, source, most);
	} finally {
		await noted.then(slot.clear).catch(noop);
	}
}

export async function recoverPick(
	context: Context,
): Promise<{ address: EntryAddress; files: PickedFile[] } | null> {
	const slot = pickSlot(context);
	const [noted, files] = await Promise.all([slot.read(), context.ports.images.recover()]);
	if (noted) await slot.clear();
	if (noted?.userId === context.user.id) return { address: noted, files };
	files.forEach((file) => file.discard());
	return null;
}
