import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase, localDatabaseUrl } from '../../dev/database';

/** An empty database on the server that DATABASE_URL names, or else on the local one. */
export async function createTestDatabase() {
	const name = `clasp_test_${randomBytes(8).toString('hex')}`;
	const url = localDatabaseUrl(name);
	await ensureDatabase(url);
	return { name, url, drop: () => dropDatabase(url) };
}
