import { type WrappedKey, wrappedKeySchema } from '@clasp/contract';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import type { Ports } from '@/ports';

import { type SecretSlot, secretSlot } from '../secret-slot';

// Secure storage has a copy of each wrapped key that this device has opened. It outlasts the database,
// so a device that has to pull everything again still knows which journals are encrypted.

const rememberedSchema = z.object({ journalId: z.string(), key: wrappedKeySchema.nullable() });
type Remembered = z.infer<typeof rememberedSchema>;

interface Owner {
	readonly ports: Ports;
	readonly storageId: string;
}

/** Numbered, because secure storage can't be listed and holds only small values. */
function slotAt({ ports, storageId }: Owner, index: number): SecretSlot<Remembered> {
	return secretSlot(ports.secrets, `wrapped-key.${storageId}.${index}`, rememberedSchema);
}

async function readAll(owner: Owner): Promise<Remembered[]> {
	const all: Remembered[] = [];
	for (;;) {
		const next = await slotAt(owner, all.length).read();
		if (!next) return all;
		all.push(next);
	}
}

export async function rememberedKey(owner: Owner, journalId: string): Promise<WrappedKey | null> {
	return (await readAll(owner)).find((item) => item.journalId === journalId)?.key ?? null;
}

export function rememberKey(
	owner: Owner,
	journalId: string,
	key: WrappedKey | null,
): Promise<void> {
	return owner.ports.tabs.exclusively('wrapped-keys', async () => {
		const all = await readAll(owner);
		const index = all.findIndex((item) => item.journalId === journalId);
		if (isEqual(all[index]?.key ?? null, key)) return;
		await slotAt(owner, index === -1 ? all.length : index).write({ journalId, key });
	});
}

export async function forgetKeys(owner: Owner): Promise<void> {
	// From the end, so that being cut short leaves no gap to hide the rest behind.
	for (let index = (await readAll(owner)).length - 1; index >= 0; index -= 1) {
		await slotAt(owner, index).clear();
	}
}
