import { memoize } from 'es-toolkit';

import type { Bytes } from '@/ports/cryptography';
import type { Files } from '@/ports/files';

export function createMemoryFiles(): Files {
	const filesIn = memoize((_folder: string) => new Map<string, Bytes>());
	return {
		read: async (folder, name) => filesIn(folder).get(name)?.slice() ?? null,
		write: async (folder, name, bytes) => void filesIn(folder).set(name, bytes.slice()),
		remove: async (folder, name) => void filesIn(folder).delete(name),
		list: async (folder) => [...filesIn(folder).keys()],
		removeFolder: async (folder) => filesIn(folder).clear(),
	};
}
