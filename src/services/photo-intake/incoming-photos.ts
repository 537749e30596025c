import { noop } from 'es-toolkit';
import { z } from 'zod';

import type { PickedFile, Rendering } from '@/ports/images';

import type { Context } from '../account/context';
import { fromBase64, toBase64 } from '../crypto/base64';
import type { EntryAddress } from '../entries/read-entry';
import { PARKED_PREFIX } from '../photos/cache';
import { preparePhoto } from './prepare-photo';

/** A picture on its way into an entry. */
export interface Incoming {
	/** It is among the account's files, where it outlasts the app being ended. */
	readonly isParked: boolean;
	/** Null if another tab has added it meanwhile. */
	prepare(): Promise<Rendering | null>;
	discard(): void;
}

const bytesSchema = z.string().transform(fromBase64);
const parkedSchema = z.object({
	jpeg: bytesSchema,
	thumbnail: bytesSchema,
	width: z.number(),
	height: z.number(),
});

export function fromPicker(file: PickedFile): Incoming {
	return { isParked: false, prepare: () => preparePhoto(file), discard: file.discard };
}

function parkedAs({ files }: Context, name: string): Incoming {
	return {
		isParked: true,
		async prepare() {
			const bytes = await files.inTurn(() => files.read(name));
			return bytes && parkedSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
		},
		discard: () => void files.inTurn(() => files.remove(name)).catch(noop),
	};
}

/** Keeps a picture under the device's key, until its journal is unlocked. */
export async function park(
	context: Context,
	{ journalId, entryId }: EntryAddress,
	{ jpeg, thumbnail, ...size }: Rendering,
): Promise<Incoming> {
	const { files, ports } = context;
	const name = [PARKED_PREFIX, journalId, entryId, ports.clock.now(), ports.random.uuid()].join(
		'_',
	);
	const json = JSON.stringify({ ...size, jpeg: toBase64(jpeg), thumbnail: toBase64(thumbnail) });
	await files.inTurn(() => files.write(name, new TextEncoder().encode(json)));
	return parkedAs(context, name);
}

/** Each entry's, in the order that they were picked. */
export async function listParked(
	context: Context,
): Promise<{ address: EntryAddress; photo: Incoming }[]> {
	const names = (await context.files.list()).filter((name) => name.startsWith(PARKED_PREFIX));
	return names.sort().map((name) => {
		const [, journalId = '', entryId = ''] = name.split('_');
		return { address: { journalId, entryId }, photo: parkedAs(context, name) };
	});
}
