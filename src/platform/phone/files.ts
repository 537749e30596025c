import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '@/ports/files';

/** Most of expo-file-system is synchronous, and throws where the port must reject. */
function later<Result>(work: () => Result | Promise<Result>): Promise<Result> {
	return Promise.resolve().then(work);
}

function removeIfThere(item: File | Directory): void {
	if (item.exists) item.delete();
}

export const files: Files = {
	async read(folder, name) {
		const file = new File(Paths.document, folder, name);
		return file.exists ? file.bytes() : null;
	},
	write: (folder, name, bytes) =>
		later(() => {
			new Directory(Paths.document, folder).create({ idempotent: true, intermediates: true });
			const file = new File(Paths.document, folder, name);
			file.create({ overwrite: true });
			file.write(bytes);
			// Android writes as much as there is room for, and says nothing of the rest.
			if (file.size !== bytes.length) throw new Error('No space left on device');
		}),
	remove: (folder, name) => later(() => removeIfThere(new File(Paths.document, folder, name))),
	list: (folder) =>
		later(() => {
			const directory = new Directory(Paths.document, folder);
			return directory.exists ? directory.list().map(({ name }) => name) : [];
		}),
	removeFolder: (folder) => later(() => removeIfThere(new Directory(Paths.document, folder))),
};
