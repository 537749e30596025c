import { readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { databaseFileName, manageDatabaseFiles } from '@/platform/common/database-files';
import { createSqlConnection } from '@/platform/common/sql-connection';
import { type Databases, type SqlValue, UnreadableDatabaseError } from '@/ports/sql';

export function connectionTo(sqlite: Sqlite.Database, close: () => unknown = () => sqlite.close()) {
	return createSqlConnection<Sqlite.Statement>({
		prepare: async (sql) => sqlite.prepare(sql),
		async run(statement, params) {
			if (statement.reader) return statement.raw().all(params) as SqlValue[][];
			statement.run(params);
			return [];
		},
		finalize: async () => undefined,
		close: async () => close(),
	});
}

/** Real SQLite files with no device key, so that tests can search what lies beneath it. */
export function createNodeDatabases(folder: string): Databases {
	return {
		async open(name) {
			const sqlite = new Sqlite(join(folder, databaseFileName(name)));
			try {
				sqlite.pragma('journal_mode = WAL');
				sqlite.pragma('synchronous = FULL');
			} catch (cause) {
				sqlite.close();
				throw new UnreadableDatabaseError('Not a database', { cause });
			}
			return connectionTo(sqlite);
		},
		...manageDatabaseFiles({
			list: () => readdirSync(folder),
			rename: (file, newName) => renameSync(join(folder, file), join(folder, newName)),
			remove: (file) => rmSync(join(folder, file), { force: true }),
		}),
	};
}
