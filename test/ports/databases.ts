import { assert } from 'chai';

import type { Ports } from '../../src/ports';
import { type SqlConnection, UnreadableDatabaseError } from '../../src/ports/sql';
import { failureOf } from './support/outcomes';
import type { Suite } from './support/world';

type Storage = Pick<Ports, 'databases'>;

export const KEY = new Uint8Array(32).fill(7);
const OTHER_KEY = new Uint8Array(32).fill(8);
export const INSERT = 'INSERT INTO notes (id, body) VALUES (?, ?)';

export async function openNotes({ databases }: Storage, name: string, key = KEY) {
	const connection = await databases.open(name, key);
	await connection.query('CREATE TABLE IF NOT EXISTS notes (id INTEGER PRIMARY KEY, body)', []);
	return connection;
}

export async function valueOf(connection: SqlConnection, sql: string) {
	return (await connection.query(sql, []))[0]?.[0];
}

export const countNotes = (connection: SqlConnection) =>
	valueOf(connection, 'SELECT count(*) FROM notes');

async function writeOneNote(storage: Storage, name: string) {
	const connection = await openNotes(storage, name);
	await connection.query(INSERT, [1, 'kept']);
	await connection.close();
}

async function countOnReopening(storage: Storage, name: string, key = KEY) {
	const connection = await openNotes(storage, name, key);
	return countNotes(connection).finally(() => connection.close());
}

export const databases: Suite = {
	async 'values come back as they were stored'(storage) {
		const values = [
			null,
			0,
			-1.5,
			1_800_000_000_000,
			'',
			'\uFEFF海边 🌊',
			new Uint8Array([0, 255]),
		];
		const connection = await openNotes(storage, 'values');
		await connection.runEach(INSERT, [...values.entries()]);
		const rows = await connection.query('SELECT body FROM notes ORDER BY id', []);
		// Node's bytes are a Buffer, which is a Uint8Array but never equals one.
		const plain = (value) => (value instanceof Uint8Array ? new Uint8Array(value) : value);
		assert.deepEqual(Array.from(rows.flat(), plain), values);
		await connection.close();
	},

	async 'a failed batch rolls back, and its statement can run again'(storage) {
		const connection = await openNotes(storage, 'batch');
		await connection.query('BEGIN IMMEDIATE', []);
		const rows = [1, 2, 1].map((id) => [id, 'text']);
		assert.match(String(await failureOf(connection.runEach(INSERT, rows))), /UNIQUE/);
		await connection.query('ROLLBACK', []);
		await connection.query(INSERT, [1, 'text']);
		assert.strictEqual(await countNotes(connection), 1);
		await connection.close();
	},

	async 'more statements than stay prepared all run'(storage) {
		const connection = await openNotes(storage, 'many');
		for (let turn = 0; turn < 160; turn++) {
			assert.strictEqual(await valueOf(connection, `SELECT ${turn % 150}`), turn % 150);
		}
		await connection.close();
	},

	async 'full-text search is there'(storage) {
		const connection = await openNotes(storage, 'search');
		await connection.query(
			"CREATE VIRTUAL TABLE words USING fts5(body, tokenize='trigram')",
			[],
		);
		await connection.query('INSERT INTO words VALUES (?)', ['a day at the beach']);
		assert.strictEqual(await valueOf(connection, "SELECT count(*) FROM words('beach')"), 1);
		await connection.close();
	},

	async 'JSON, RETURNING and a vacuum work while statements stay prepared'(storage) {
		const connection = await openNotes(storage, 'features');
		const insert = `INSERT INTO notes (body) SELECT value FROM json_each('["海", "sea"]')
			RETURNING octet_length(body)`;
		assert.strictEqual(await valueOf(connection, insert), 3);
		assert.strictEqual(await countNotes(connection), 2);
		await connection.query('VACUUM', []);
		assert.strictEqual(await valueOf(connection, 'PRAGMA wal_checkpoint(TRUNCATE)'), 0);
		await connection.query(insert, []);
		assert.strictEqual(await countNotes(connection), 4);
		await connection.close();
	},

	async 'a database that was set aside starts afresh under a new key'(storage) {
		await writeOneNote(storage, 'aside');
		await storage.databases.setAside('aside');
		assert.strictEqual(await countOnReopening(storage, 'aside', OTHER_KEY), 0);
	},

	async 'removing a database, even twice, spares one with a longer name'(storage) {
		await writeOneNote(storage, 'ann');
		await writeOneNote(storage, 'anna');
		await storage.databases.remove('ann');
		await storage.databases.remove('ann');
		assert.strictEqual(await countOnReopening(storage, 'ann'), 0);
		assert.strictEqual(await countOnReopening(storage, 'anna'), 1);
	},

	async 'another key is refused, and harms nothing'(storage) {
		await writeOneNote(storage, 'keyed');
		const failure = await failureOf(storage.databases.open('keyed', OTHER_KEY));
		assert.instanceOf(failure, UnreadableDatabaseError);
		assert.strictEqual(await countOnReopening(storage, 'keyed'), 1);
	},
};
