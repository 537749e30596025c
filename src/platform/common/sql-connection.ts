import type { SqlConnection, SqlRow, SqlValue } from '@/ports/sql';

const CACHED_STATEMENTS = 128;

/** What a SQLite library must offer for one open database. */
export interface SqlDriver<Statement> {
	prepare(sql: string): Promise<Statement>;
	/** Steps to the end, so that the statement holds no lock and can run again. */
	run(statement: Statement, params: SqlRow): Promise<SqlValue[][]>;
	finalize(statement: Statement): Promise<unknown>;
	close(): Promise<unknown>;
}

/** A connection that keeps its most recently used statements prepared. */
export function createSqlConnection<Statement>(driver: SqlDriver<Statement>): SqlConnection {
	const prepared = new Map<string, Statement>();

	async function trimTo(size: number): Promise<void> {
		for (const [sql, statement] of prepared) {
			if (prepared.size <= size) return;
			prepared.delete(sql);
			await driver.finalize(statement);
		}
	}

	async function runAll(sql: string, paramLists: readonly SqlRow[]): Promise<SqlValue[][]> {
		await trimTo(CACHED_STATEMENTS);
		const statement = prepared.get(sql) ?? (await driver.prepare(sql));
		prepared.delete(sql);
		let rows: SqlValue[][] = [];
		try {
			for (const params of paramLists) rows = await driver.run(statement, params);
		} catch (error) {
			await driver.finalize(statement);
			throw error;
		}
		prepared.set(sql, statement);
		return rows;
	}

	return {
		query: (sql, params) => runAll(sql, [params]),
		async runEach(sql, paramLists) {
			await runAll(sql, paramLists);
		},
		async close() {
			await trimTo(0);
			await driver.close();
		},
	};
}
