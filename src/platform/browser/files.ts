import type { Files } from '@/ports/files';

async function openFolder(name: string, create = false): Promise<FileSystemDirectoryHandle> {
	return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create });
}

function nullIfAbsent(error: unknown): null {
	if (error instanceof DOMException && error.name === 'NotFoundError') return null;
	throw error;
}

export const files: Files = {
	async read(folder, name) {
		const handle = await openFolder(folder)
			.then((directory) => directory.getFileHandle(name))
			.catch(nullIfAbsent);
		return handle && new Uint8Array(await (await handle.getFile()).arrayBuffer());
	},
	async write(folder, name, bytes) {
		const handle = await (await openFolder(folder, true)).getFileHandle(name, { create: true });
		await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
	},
	async remove(folder, name) {
		await openFolder(folder)
			.then((directory) => directory.removeEntry(name))
			.catch(nullIfAbsent);
	},
	async list(folder) {
		const directory = await openFolder(folder).catch(nullIfAbsent);
		const names: string[] = [];
		if (directory) for await (const name of directory.keys()) names.push(name);
		return names;
	},
	async removeFolder(folder) {
		const root = await navigator.storage.getDirectory();
		await root.removeEntry(folder, { recursive: true }).catch(nullIfAbsent);
	},
};
