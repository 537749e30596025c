import './worker-scope';

import { Factory, SQLITE_NOTADB, SQLITE_ROW, SQLiteError } from '@journeyapps/wa-sqlite';
import loadModule from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import wasmUrl from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm';
import { expose, proxy, type ProxyMarked } from 'comlink';

import type { SqlConnection, SqlValue } from '@/ports/sql';

import { createSqlConnection, type SqlDriver } from '../common/sql-connection';
import { createDurableVfs } from './durable-vfs';

const VFS_NAME = 'opfs';

// Each page costs a call out of WebAssembly, so pages are large and 32 MiB of them stay cached.
// Temporary files would not be encrypted, so they stay in memory.
const SETTINGS = `
	PRAGMA page_size = 16384;
	PRAGMA cache_size = -32768;
	PRAGMA temp_store = MEMORY;
	PRAGMA synchronous = EXTRA;
	SELECT count(*) FROM sqlite_schema;
`;

interface WasmModule {
	ccall(name: string, returns: string, types: string[], values: unknown[]): number;
}

function loadWasm(): Promise<WasmModule> {
	return loadModule({ locateFile: () => wasmUrl }) as Promise<WasmModule>;
}

/** If this fails, the network may be back by the time there is a database to open. */
const loadedEarly = loadWasm().catch(() => null);

async function loadSqlite(): Promise<SQLiteAPI> {
	const wasm = (await loadedEarly) ?? (await loadWasm());
	const sqlite = Factory(wasm);
	sqlite.vfs_register(await createDurableVfs(VFS_NAME, wasm), true);
	const code = wasm.ccall('sqlite3mc_vfs_create', 'number', ['string', 'number'], [VFS_NAME, 1]);
	if (code !== 0) throw new SQLiteError('Encryption could not be set up', code);
	return sqlite;
}

function createDriver(sqlite: SQLiteAPI, database: number): SqlDriver<number> {
	return {
		async prepare(sql) {
			for await (const statement of sqlite.statements(database, sql, { unscoped: true })) {
				return statement;
			}
			throw new Error('The SQL holds no statement');
		},
		async run(statement, params) {
			sqlite.bind_collection(statement, [...params]);
			const rows: SqlValue[][] = [];
			while ((await sqlite.step(statement)) === SQLITE_ROW) {
				// A bigint comes only for an integer past 2^53, which no parameter can carry.
				rows.push(sqlite.row(statement) as SqlValue[]);
			}
			await sqlite.reset(statement);
			sqlite.clear_bindings(statement);
			return rows;
		},
		finalize: (statement) => sqlite.finalize(statement),
		close: () => sqlite.close(database),
	};
}

/** Gives null if the key doesn't open the file, since an error loses its class between threads. */
async function open(file: string, hexKey: string): Promise<(SqlConnection & ProxyMarked) | null> {
	const sqlite = await loadSqlite();
	const database = await sqlite.open_v2(file);
	try {
		await sqlite.exec(database, `PRAGMA key = 'raw:${hexKey}'; ${SETTINGS}`);
	} catch (error) {
		await sqlite.close(database);
		if (error instanceof SQLiteError && error.code === SQLITE_NOTADB) return null;
		throw error;
	}
	return proxy(createSqlConnection(createDriver(sqlite, database)));
}

export type OpenInWorker = typeof open;

expose(open);
