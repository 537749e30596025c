import { SQLITE_OK, SQLITE_OPEN_MAIN_JOURNAL, SQLITE_SYNC_FULL } from '@journeyapps/wa-sqlite';
import { OPFSCoopSyncVFS } from '@journeyapps/wa-sqlite/src/examples/OPFSCoopSyncVFS.js';

/** SQLite's own file ids are addresses, so none is negative. */
const OWN_FILE_ID = -1;

/**
 * The library's file system, with deletes flushed when SQLite asks for that. Deleting the journal
 * is what commits a transaction: unflushed, a power cut could bring it back and undo a save.
 */
export async function createDurableVfs(name: string, wasm: unknown): Promise<SQLiteVFS> {
	const vfs = await OPFSCoopSyncVFS.create(name, wasm);
	const deleteFile = vfs.jDelete.bind(vfs);
	const outFlags = new DataView(new ArrayBuffer(4));

	function emptyDurably(path: string): number {
		const opened = vfs.jOpen(path, OWN_FILE_ID, SQLITE_OPEN_MAIN_JOURNAL, outFlags);
		if (opened !== SQLITE_OK) return opened;
		const code = vfs.jTruncate(OWN_FILE_ID, 0) || vfs.jSync(OWN_FILE_ID, SQLITE_SYNC_FULL);
		return vfs.jClose(OWN_FILE_ID) || code;
	}

	vfs.jDelete = (path, mustSync) => {
		const code = mustSync ? emptyDurably(path) : SQLITE_OK;
		return code === SQLITE_OK ? deleteFile(path, mustSync) : code;
	};
	return vfs;
}
