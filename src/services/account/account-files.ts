import { once } from 'es-toolkit';

import type { Queue } from '@/db/database';
import type { Ports } from '@/ports';
import type { Bytes } from '@/ports/cryptography';

import { createCipher, type Label } from '../crypto/sealed';

/** One account's files, each encrypted with a key that never leaves the device. */
export interface AccountFiles {
	/** Null if the file is absent or damaged. */
	read(name: string): Promise<Bytes | null>;
	write(name: string, bytes: Bytes): Promise<void>;
	remove(name: string): Promise<void>;
	list(): Promise<string[]>;
	/** For work that changes files together with the rows about them. It holds across tabs. */
	readonly inTurn: Queue;
}

function folderOf(storageId: string): string {
	return `photos-${storageId}`;
}

function labelOf(name: string): Label {
	return { purpose: 'file', journalId: '', itemId: name };
}

export function createAccountFiles(ports: Ports, storageId: string, key: Bytes): AccountFiles {
	const { files, tabs } = ports;
	const folder = folderOf(storageId);
	const cipher = once(() => createCipher(ports, key));
	return {
		async read(name) {
			const sealed = await files.read(folder, name);
			return sealed && (await cipher()).open(labelOf(name), sealed);
		},
		write: async (name, bytes) =>
			files.write(folder, name, await (await cipher()).seal(labelOf(name), bytes)),
		remove: (name) => files.remove(folder, name),
		list: () => files.list(folder),
		inTurn: (work) => tabs.exclusively(folder, work),
	};
}

export function removeAccountFiles({ files, tabs }: Ports, storageId: string): Promise<void> {
	const folder = folderOf(storageId);
	return tabs.exclusively(folder, () => files.removeFolder(folder));
}
