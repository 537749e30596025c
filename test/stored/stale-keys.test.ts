import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import { wrapConnection } from '@/db/database';
import { migrate } from '@/db/migrate';
import { eraseStale } from '@/db/search-index';
import { createTurns } from '@/services/turns';

import bundle from '../../drizzle/migrations';
import { connectionTo } from '../support/node-databases';

test('words that 0.2.0 had marked for erasing still leave the index, and no others', async () => {
	const sqlite = new Sqlite(':memory:');
	const { m0000, m0001, m0002 } = bundle.migrations;
	sqlite.exec(`${m0000};${m0001};${m0002};
		pragma user_version = 3;
		insert into search_keys values (1, 0, false, 'kept'), (2, 0, true, 'deleted');
		insert into search_index (rowid, keys) select sequence, keys from search_keys`);
	const database = wrapConnection(connectionTo(sqlite), createTurns());

	await migrate(database);
	expect(await database.write(eraseStale)).toBe(true);
	expect(await database.write(eraseStale)).toBe(false);

	const column = (query: string) => sqlite.prepare(query).pluck().all();
	expect(column('select keys from search_keys')).toEqual(['kept']);
	expect(column(`select rowid from search_index('kept OR deleted')`)).toEqual([1]);
	await database.close();
});
