import type { Databases } from '@/ports/sql';

/** The folder in which a platform's SQLite keeps its files. */
export interface DatabaseFolder {
	list(): Promise<string[]> | string[];
	rename(file: string, newName: string): Promise<void> | void;
	remove(file: string): Promise<void> | void;
}

export function databaseFileName(name: string): string {
	return `${name}.db`;
}

export function manageDatabaseFiles(folder: DatabaseFolder): Omit<Databases, 'open'> {
	/** Sorted, so the database goes before its journal: SQLite discards a journal left alone. */
	async function filesStartingWith(prefix: string): Promise<string[]> {
		return (await folder.list()).filter((file) => file.startsWith(prefix)).sort();
	}

	return {
		async setAside(name) {
			const asideName = `${name}.aside-${Date.now()}`;
			for (const file of await filesStartingWith(databaseFileName(name))) {
				await folder.rename(file, asideName + file.slice(name.length));
			}
		},
		async remove(name) {
			for (const file of await filesStartingWith(`${name}.`)) await folder.remove(file);
		},
	};
}
