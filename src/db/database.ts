import { fillPlaceholders, is, Param, Placeholder, type Query } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { chunk } from 'es-toolkit';

import type { SqlConnection, SqlRow } from '@/ports/sql';

/** The database, for the length of one turn in its queue. */
export interface Queries extends SqliteRemoteDatabase {
	/**
	 * Runs a statement built with placeholders once for each set of values. One whose placeholders
	 * come `rows` times over takes that many sets at each run.
	 */
	runEach(
		statement: { toSQL(): Query },
		values: readonly Record<string, unknown>[],
		rows?: number,
	): Promise<void>;
}

export type Work<Result> = (queries: Queries) => Promise<Result>;

export interface Database {
	/** Runs `work` with no write in between its queries. */
	read<Result>(work: Work<Result>): Promise<Result>;
	/** Runs `work` as one durable transaction. */
	write<Result>(work: Work<Result>): Promise<Result>;
	close(): Promise<void>;
}

export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

export class DatabaseClosedError extends Error {
	override readonly name = 'DatabaseClosedError';
}

/** Encoding a whole page at once would hold up the screen, and keep a second copy of it in memory. */
export const ROWS_AT_ONCE = 250;

type Filler = (values: Record<string, unknown>) => unknown;

/** Tells once that a parameter is a column's value, where `fillPlaceholders` asks in every row. */
function fillerFor(param: unknown): Filler {
	if (!is(param, Param) || !is(param.value, Placeholder)) {
		return (values) => fillPlaceholders([param], values)[0];
	}
	const { name } = param.value;
	return (values) => param.encoder.mapToDriverValue(values[name]);
}

function queriesOn(connection: SqlConnection): Queries {
	const orm = drizzle(async (sql, params: SqlRow) => ({
		rows: await connection.query(sql, params),
	}));
	const runEach: Queries['runEach'] = async (statement, values, rows = 1) => {
		if (values.length === 0) return;
		const { sql, params } = statement.toSQL();
		const fillers = params.slice(0, params.length / rows).map(fillerFor);
		for (const some of chunk(values, ROWS_AT_ONCE)) {
			const filled = some.flatMap((value) => fillers.map((fill) => fill(value))) as SqlRow;
			await connection.runEach(sql, chunk(filled, params.length));
		}
	};
	return Object.assign(orm, { runEach });
}

async function inTransaction<Result>(
	connection: SqlConnection,
	work: () => Promise<Result>,
): Promise<Result> {
	await connection.query('BEGIN IMMEDIATE', []);
	try {
		const result = await work();
		await connection.query('COMMIT', []);
		return result;
	} catch (error) {
		// On a full disk SQLite has already rolled back, and saying so again would hide the cause.
		await Promise.allSettled([connection.query('ROLLBACK', [])]);
		throw error;
	}
}

/** Transactions on one connection corrupt each other if they overlap, so all work takes turns. */
export function wrapConnection(connection: SqlConnection, queue: Queue): Database {
	const queries = queriesOn(connection);
	let isClosed = false;

	const inTurn: Queue = (work) =>
		queue(() => (isClosed ? Promise.reject(new DatabaseClosedError()) : work()));

	return {
		read: (work) => inTurn(() => work(queries)),
		write: (work) => inTurn(() => inTransaction(connection, () => work(queries))),
		close: () =>
			inTurn(() => {
				isClosed = true;
				return connection.close();
			}),
	};
}
