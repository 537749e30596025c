import { type Column, type Placeholder, type Query, type SQL, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { type Queries, ROWS_AT_ONCE } from './database';

/** Builds a statement once for each connection. Building costs more than running a small one. */
export function builtOnce<Statement>(
	build: (queries: Queries) => Statement,
): (queries: Queries) => Statement {
	const built = new WeakMap<Queries, Statement>();
	return (queries) => {
		const statement = built.get(queries) ?? build(queries);
		built.set(queries, statement);
		return statement;
	};
}

/** SQLite opens its indexes and a statement journal once for all the rows of an insert. */
const ROWS_PER_INSERT = ROWS_AT_ONCE / 5;

/** An insert of any number of rows. `build` gives it with placeholders for `rows` of them. */
export function bulkInsert(
	build: (queries: Queries, rows: number) => { toSQL(): Query },
): (queries: Queries, values: readonly Record<string, unknown>[]) => Promise<void> {
	const many = builtOnce((queries) => build(queries, ROWS_PER_INSERT).toSQL());
	const one = builtOnce((queries) => build(queries, 1).toSQL());
	return async (queries, values) => {
		const end = values.length - (values.length % ROWS_PER_INSERT);
		await queries.runEach(
			{ toSQL: () => many(queries) },
			values.slice(0, end),
			ROWS_PER_INSERT,
		);
		await queries.runEach({ toSQL: () => one(queries) }, values.slice(end));
	};
}

const AS_JSON = { mapToDriverValue: (value: unknown): string => JSON.stringify(value) };

/** For `isAmong` in a statement that is built once, and then run with `{ ids }`. */
export const IDS = sql.placeholder('ids');

/** `column IN (…)` with one parameter, however many values there are. */
export function isAmong(column: Column | SQL, values: readonly string[] | Placeholder): SQL {
	return sql`${column} in (select value from json_each(${sql.param(values, AS_JSON)}))`;
}

/** Values for an insert that `runEach` fills in by field name. */
export function placeholders<Field extends string>(
	columns: Record<Field, Column>,
): Record<Field, Placeholder> {
	return mapValues(columns, (_column, field) => sql.placeholder(field));
}

/** The `set` of an upsert that takes every given column from the new row. */
export function newValues<Field extends string>(
	columns: Record<Field, Column>,
): Record<Field, SQL> {
	return mapValues(columns, (column) => sql`excluded.${sql.identifier(column.name)}`);
}
