import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What the FTS5 table `search_index` was given for each entry, which it needs again to forget it. */
export const searchKeys = sqliteTable('search_keys', {
	/** Of the record, when it was indexed. */
	sequence: integer('sequence').primaryKey(),
	minute: integer('minute').notNull(),
	keys: text('keys').notNull(),
});

/** Keys whose record has been written again, noted by a trigger. A flag would rewrite their pages. */
export const staleKeys = sqliteTable('stale_keys', { sequence: integer('sequence').primaryKey() });

/** One row. The search index has seen every record up to this sequence. */
export const searchProgress = sqliteTable('search_progress', {
	id: integer('id').primaryKey(),
	sequence: integer('sequence').notNull(),
});
