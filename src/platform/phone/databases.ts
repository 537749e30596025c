import { hex } from '@scure/base';
import { noop } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import {
	type Databases,
	type SqlConnection,
	type SqlValue,
	UnreadableDatabaseError,
} from '@/ports/sql';

import {
	databaseFileName,
	type DatabaseFolder,
	manageDatabaseFiles,
} from '../common/database-files';
import { createSqlConnection, type SqlDriver } from '../common/sql-connection';

/** Where expo-sqlite keeps databases, inside the app's documents. */
const FOLDER_NAME = 'SQLite';

const OPEN_OPTIONS = {
	// A shared connection would already be keyed, and so would accept any key.
	useNewConnection: true,
	// The library's sweep also finalizes FTS5's own statements, which FTS5 then frees again.
	finalizeUnusedStatementsBeforeClosing: false,
};

// Without `fullfsync`, a commit on iOS may still be in the drive's cache when the battery dies.
const SETTINGS = `
	PRAGMA journal_mode = WAL;
	PRAGMA synchronous = FULL;
	PRAGMA fullfsync = ON;
	PRAGMA cache_size = -16384;
	PRAGMA temp_store = MEMORY;
`;

const folder: DatabaseFolder = {
	list() {
		const directory = new Directory(Paths.document, FOLDER_NAME);
		return directory.exists ? directory.list().map(({ name }) => name) : [];
	},
	rename: (file, newName) => new File(Paths.document, FOLDER_NAME, file).rename(newName),
	remove: (file) => new File(Paths.document, FOLDER_NAME, file).delete(),
};

function createDriver(database: SQLiteDatabase): SqlDriver<SQLiteStatement> {
	return {
		prepare: (sql) => database.prepareAsync(sql),
		async run(statement, params) {
			const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>([
				...params,
			]);
			return result.getAllAsync();
		},
		// Finalizing a statement that failed only reports that failure a second time.
		finalize: (statement) => statement.finalizeAsync().catch(noop),
		close: () => database.closeAsync(),
	};
}

async function unlock(database: SQLiteDatabase, key: Uint8Array): Promise<void> {
	await database.execAsync(`PRAGMA key = "x'${hex.encode(key)}'"`);
	// Plain SQLite ignores the key, and would store the writing unencrypted.
	if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
		throw new Error('This build lacks SQLCipher. Use a development build, not Expo Go.');
	}
	await database.execAsync(SETTINGS);
}

async function open(name: string, key: Uint8Array): Promise<SqlConnection> {
	const database = await openDatabaseAsync(databaseFileName(name), OPEN_OPTIONS);
	try {
		await unlock(database, key);
	} catch (cause) {
		await database.closeAsync();
		// expo-sqlite passes on SQLite's message, but not its code.
		if (!String(cause).includes('file is not a database')) throw cause;
		throw new UnreadableDatabaseError('The key does not open this database', { cause });
	}
	return createSqlConnection(createDriver(database));
}

export const databases: Databases = { open, ...manageDatabaseFiles(folder) };
