import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { idSchema } from '@clasp/contract';

import { HOUR_MS } from '../durations';
import { SettingsError } from '../settings';
import type { BlobStore, Staged } from './blob-store';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 } as const;

function nullIfAbsent(error: NodeJS.ErrnoException): null {
	if (error.code === 'ENOENT') return null;
	throw error;
}

/** A new name is durable only once its folder is. Windows can't sync a folder, and needn't. */
async function syncFolder(path: string): Promise<void> {
	if (process.platform === 'win32') return;
	const folder = await open(path);
	await folder.sync().finally(() => folder.close());
}

function stagedAt(root: string, path: string): Staged {
	return {
		async keepAs(userId, key) {
			const folder = join(root, userId);
			if (await mkdir(folder, PRIVATE_FOLDER)) await syncFolder(root);
			await rename(path, join(folder, key));
			await syncFolder(folder);
		},
		discard: () => rm(path, { force: true }),
	};
}

/** Keeps each blob as `<root>/<user id>/<key>`. */
export async function openFolderStore(root: string): Promise<BlobStore> {
	const incoming = join(root, 'incoming');
	await mkdir(incoming, PRIVATE_FOLDER)
		.then(() => access(root, constants.W_OK))
		.catch(({ code }: NodeJS.ErrnoException) => {
			throw new SettingsError(
				`MEDIA_DIR must be a folder that the server can write to (${code})`,
			);
		});

	return {
		async stage(source) {
			const path = join(incoming, randomUUID());
			const staged = stagedAt(root, path);
			try {
				await pipeline(source, createWriteStream(path, { mode: 0o600, flush: true }));
			} catch (error) {
				await staged.discard();
				throw error;
			}
			return staged;
		},
		async clearStaged() {
			for (const name of await readdir(incoming)) {
				const path = join(incoming, name);
				const stats = await stat(path).catch(nullIfAbsent);
				// A younger one may belong to an upload that another instance is receiving.
				if (stats && Date.now() - stats.mtimeMs > HOUR_MS) await rm(path, { force: true });
			}
		},
		async open(userId, key) {
			const file = await open(join(root, userId, key)).catch(nullIfAbsent);
			return file && { bytes: (await file.stat()).size, stream: file.createReadStream() };
		},
		has: async (userId, key) =>
			(await stat(join(root, userId, key)).catch(nullIfAbsent)) !== null,
		async list(userId) {
			const names = await readdir(join(root, userId)).catch(nullIfAbsent);
			return names?.filter((name) => idSchema.safeParse(name).success) ?? [];
		},
		remove: (userId, key) => rm(join(root, userId, key), { force: true }),
		removeAll: (userId) => rm(join(root, userId), { force: true, recursive: true }),
	};
}
