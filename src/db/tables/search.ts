import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What the FTS5 table `search_index` was given for each entry, which it needs again to forget it. */
export const searchKeys = sqliteTable(
	'search_keys',
	{
		/** Of the record, when it was indexed. */
		sequence: integer('sequence').primaryKey(),
		minute: integer('minute').notNull(),
		/** Set by a trigger when the record is written again. */
		isStale: integer('is_stale', { mode: 'boolean' }).notNull().default(false),
		keys: text('keys').notNull(),
	},
	(table) => [
		index('stale_search_keys')
			.on(table.sequence)
			.where(sql`is_stale`),
	],
);

/** One row. The search index has seen every record up to this sequence. */
export const searchProgress = sqliteTable('search_progress', {
	id: integer('id').primaryKey(),
	sequence: integer('sequence').notNull(),
});
