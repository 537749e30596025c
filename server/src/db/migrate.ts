import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { MIGRATIONS_DIR } from '../paths';
import { CONNECT_TIMEOUT_MS } from './database';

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

/** Instances that start together take turns. The lock ends with the connection. */
export async function migrateDatabase(url: string): Promise<void> {
	const client = await connect(url);
	try {
		await client.query(`select pg_advisory_lock(hashtext('clasp migrations'))`);
		await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
	} finally {
		await client.end();
	}
}
