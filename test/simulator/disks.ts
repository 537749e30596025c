import Sqlite from 'better-sqlite3';

import type { Databases, SqlConnection } from '@/ports/sql';

import { connectionTo } from '../support/node-databases';

/** Migrating and preparing statements anew for each device would take a good part of a run. */
const spare: ReturnType<typeof createDisk>[] = [];

function createDisk() {
	const sqlite = new Sqlite(':memory:');
	return { sqlite, connection: connectionTo(sqlite) };
}

function wipe(sqlite: Sqlite.Database) {
	if (sqlite.inTransaction) sqlite.exec('rollback');
	for (const { name, type } of sqlite.pragma('table_list')) {
		if (type === 'virtual') sqlite.exec(`insert into ${name} (${name}) values ('delete-all')`);
		if (type === 'table' && !name.endsWith('_schema')) sqlite.exec(`delete from ${name}`);
	}
	// A trigger writes here as the counts go.
	sqlite.exec('delete from journal_guards');
}

/** One empty database, which outlasts each run of the app until it is given back. */
export function borrowDisk() {
	let disk = spare.pop() ?? createDisk();
	const connection: SqlConnection = {
		query: (sql, params) => disk.connection.query(sql, params),
		runEach: (sql, rows) => disk.connection.runEach(sql, rows),
		close: async () => undefined,
	};
	const refuse = () => Promise.reject(new Error('No history gives up a database'));
	const databases: Databases = { open: async () => connection, setAside: refuse, remove: refuse };
	return {
		sqlite: disk.sqlite,
		databases,
		giveBack() {
			wipe(disk.sqlite);
			spare.push(disk);
			disk = null;
		},
	};
}
