declare module '*.wasm' {
	const url: string;
	export default url;
}

declare module '@journeyapps/wa-sqlite/src/examples/OPFSCoopSyncVFS.js' {
	export const OPFSCoopSyncVFS: {
		create(name: string, module: unknown): Promise<SQLiteVFS>;
	};
}

/** Every browser has it for origin-private files, but TypeScript's DOM types don't yet. */
interface FileSystemFileHandle {
	move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}
