import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import { Pool, type PoolClient, TypeOverrides, types } from 'pg';

export const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;
const CASING = 'snake_case';

export type Database = NodePgDatabase & { readonly $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function openDatabase(url: string): Database {
	const parsers = new TypeOverrides();
	parsers.setTypeParser(types.builtins.INT8, Number);

	const pool = new Pool({
		connectionString: url,
		types: parsers,
		// Statements that are sent together share a round trip.
		pipeline: true,
		keepAlive: true,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		query_timeout: QUERY_TIMEOUT_MS,
		// Frees the locks of an instance that has vanished.
		idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
	});
	// A lost connection fails its queries and is replaced. Unheard, its event would end the process.
	pool.on('error', noop).on('connect', (client) => client.on('error', noop));
	return drizzle({ client: pool, casing: CASING });
}

export async function withConnection<Result>(
	db: Database,
	work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
	const client = await db.$client.connect();
	try {
		return await work(client);
	} finally {
		client.release();
	}
}

/** Use this, not `db.transaction`, which never gives its connection back if `begin` fails. */
export function inTransaction<Result>(
	db: Database,
	work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
	return withConnection(db, (client) => drizzle({ client, casing: CASING }).transaction(work));
}
