import { type Column, type Placeholder, type Query, type SQL, sql } from 'drizzle-orm';
import { mapValues, once } from 'es-toolkit';

import type { Queries } from './database';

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

/** For `runEach`: the same statement, with its SQL written out just once. */
export function asText(statement: { toSQL(): Query }): { toSQL(): Query } {
	return { toSQL: once(() => statement.toSQL()) };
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
