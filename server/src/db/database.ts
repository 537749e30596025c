import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import { Pool, TypeOverrides, types } from 'pg';

export const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;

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
	return drizzle({ client: pool, casing: 'snake_case' });
}
