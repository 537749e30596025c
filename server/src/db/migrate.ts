import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { MIGRATIONS_DIR } from '../paths';
import { CONNECT_TIMEOUT_MS } from './database';

const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

async function connect(url: string): Promise<Client> {
	try {
		const client = new Client({
			connectionString: url,
			connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		});
		await client.connect();
		return client;
	} catch (cause) {
		const reason = (cause instanceof Error && cause.message) || 'no answer';
		throw new Error(`Can't connect to the PostgreSQL at DATABASE_URL: ${reason}`, { cause });
	}
}

async function refuseNewerDatabase(client: Client): Promise<void> {
	const { rowCount } = await client.query(
		'select from drizzle.__drizzle_migrations where created_at > $1',
		[readMigrationFiles(MIGRATIONS).at(-1)?.folderMillis],
	);
	if (rowCount) throw new Error('A newer Clasp has migrated this database. Update the server.');
}

/** Instances that start together take turns. The lock ends with the connection. */
export async function migrateDatabase(url: string): Promise<void> {
	const client = await connect(url);
	try {
		await client.query(`select pg_advisory_lock(hashtext('clasp migrations'))`);
		await migrate(drizzle({ client }), MIGRATIONS);
		await refuseNewerDatabase(client);
	} finally {
		await client.end();
	}
}
