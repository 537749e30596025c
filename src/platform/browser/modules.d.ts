declare module '*.wasm' {
	const url: string;
	export default url;
}

declare module '@journeyapps/wa-sqlite/src/examples/OPFSCoopSyncVFS.js' {
	interface Vfs extends SQLiteVFS {
		jOpen(path: string, fileId: number, flags: number, outFlags: DataView): number;
		jTruncate(fileId: number, size: number): number;
		jSync(fileId: number, flags: number): number;
		jClose(fileId: number): number;
		jDelete(path: string, mustSync: number): number;
	}

	export const OPFSCoopSyncVFS: {
		create(name: string, module: unknown): Promise<Vfs>;
	};
}

/** Every browser has it for origin-private files, but TypeScript's DOM types don't yet. */
interface FileSystemFileHandle {
	move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}
