import type { Bytes } from './cryptography';

/** Private files that the system doesn't clear. Folders and names match `[\w-]+`. */
export interface Files {
	/** Null if there is no such file. */
	read(folder: string, name: string): Promise<Bytes | null>;
	/** Creates or replaces. A write that is cut short may leave part of the file. */
	write(folder: string, name: string, bytes: Bytes): Promise<void>;
	remove(folder: string, name: string): Promise<void>;
	list(folder: string): Promise<string[]>;
	removeFolder(folder: string): Promise<void>;
}
