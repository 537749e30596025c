import { type Column, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

/** `column IN (…)` with one parameter, however many values there are. */
export function isAmong(column: Column | SQL, values: readonly string[]): SQL {
	return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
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
