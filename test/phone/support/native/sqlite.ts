import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { documentsPath } from './file-system';

/** Doesn't encrypt. As SQLCipher does, it takes any key, and fails at the first use of a wrong one. */
class NativeDatabase {
	private readonly sqlite;
	private isReadable = true;

	constructor(path: string) {
		this.sqlite = new Sqlite(path);
		// SQLite's own default, which better-sqlite3 changes.
		this.sqlite.pragma('foreign_keys = OFF');
	}

	private applyKey(pragma: string) {
		const mark = createHash('sha256').update(pragma).digest().readInt32BE();
		const stored = this.sqlite.pragma('application_id', { simple: true });
		if (stored === 0) this.sqlite.pragma(`application_id = ${mark}`);
		else this.isReadable = stored === mark;
	}

	private use() {
		if (!this.isReadable) throw new Error('Error code 26: file is not a database');
		return this.sqlite;
	}

	async initAsync() {}

	async execAsync(sql: string) {
		if (sql.startsWith('PRAGMA key')) this.applyKey(sql);
		else this.use().exec(sql);
	}

	async prepareAsync(statement: NativeStatement, sql: string) {
		statement.prepared =
			sql === 'PRAGMA cipher_version'
				? this.sqlite.prepare("SELECT '4'")
				: this.use().prepare(sql);
	}

	async closeAsync() {
		this.sqlite.close();
	}
}

/** On iOS, expo-sqlite binds text as a C string, which ends at the first NUL. */
function toBinding(value: unknown) {
	return typeof value === 'string' && process.env.EXPO_OS === 'ios'
		? value.split('\0')[0]
		: value;
}

function toColumn(value: unknown) {
	return Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value;
}

class NativeStatement {
	prepared: Sqlite.Statement<unknown[], unknown[]>;
	private rows: unknown[][] = [];

	async runAsync(_database: NativeDatabase, primitives: object, blobs: object) {
		const params = Object.values({ ...primitives, ...blobs }).map(toBinding);
		if (!this.prepared.reader) return { ...this.prepared.run(params), firstRowValues: [] };
		this.rows = Array.from(this.prepared.raw().all(params), (row) => Array.from(row, toColumn));
		return { firstRowValues: this.rows.shift() ?? [] };
	}

	async getAllAsync() {
		return this.rows.splice(0);
	}

	async getColumnNamesAsync() {
		return this.prepared.columns().map(({ name }) => name);
	}

	async finalizeAsync() {}
}

export const ExpoSQLite = {
	defaultDatabaseDirectory: join(documentsPath, 'SQLite'),
	ensureDatabasePathExistsAsync: async (path: string) =>
		mkdirSync(dirname(path), { recursive: true }),
	NativeDatabase,
	NativeStatement,
};
