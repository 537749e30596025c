import { sql } from 'drizzle-orm';

import bundle from '../../drizzle/migrations';
import type { Database, Queries } from './database';

const MIGRATIONS: readonly string[] = Object.values(bundle.migrations);

export class NewerDatabaseError extends Error {
	override readonly name = 'NewerDatabaseError';
}

async function unappliedMigrations(queries: Queries): Promise<readonly string[]> {
	const [row] = await queries.values<[number]>(sql`PRAGMA user_version`);
	const applied = row?.[0] ?? 0;
	if (applied > MIGRATIONS.length) throw new NewerDatabaseError();
	return MIGRATIONS.slice(applied);
}

/** Brings a database up to date, and leaves one from a later release untouched. */
export async function migrate(database: Database): Promise<void> {
	await database.write(async (queries) => {
		const migrations = await unappliedMigrations(queries);
		if (migrations.length === 0) return;
		for (const statement of migrations.flatMap((text) =>
			text.split('--> statement-breakpoint'),
		)) {
			await queries.run(sql.raw(statement));
		}
		await queries.run(sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`));
	});
}
