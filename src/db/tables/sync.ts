import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StoredCopies } from '../record-types';

/** A row for each record that is pending or in conflict. */
export const outbox = sqliteTable(
	'outbox',
	{
		position: integer('position').primaryKey(),
		id: text('id').notNull().unique(),
		/** The server needs live journals first, then entries, then deleted journals. */
		stage: integer('stage').notNull(),
		/** A record is `waiting` when only a key can tell whether it is in conflict. */
		state: text('state', { enum: ['pending', 'waiting', 'conflict'] }).notNull(),
		isSent: integer('is_sent', { mode: 'boolean' }).notNull(),
		rejection: text('rejection'),
		copies: text('copies', { mode: 'json' }).$type<StoredCopies>().notNull(),
	},
	(table) => [index('outbox_in_order').on(table.state, table.stage, table.position)],
);

/** One row. */
export const syncCursor = sqliteTable('sync_cursor', {
	id: integer('id').primaryKey(),
	cursor: text('cursor'),
	/** Set while everything is being pulled again because the server refused the cursor. */
	recovery: text('recovery', { enum: ['cursor_expired', 'cursor_unknown'] }),
	lastSyncedAt: integer('last_synced_at'),
});

/** The ids that the current recovery has found on the server. */
export const seenInRecovery = sqliteTable('seen_in_recovery', { id: text('id').primaryKey() });

/** Pulled records that failed validation, as they came. */
export const unreadableRecords = sqliteTable('unreadable_records', {
	id: text('id').primaryKey(),
	record: text('record', { mode: 'json' }),
});

/** What sync decided on the writer's behalf, until they dismiss it. */
export const notices = sqliteTable('notices', {
	id: integer('id').primaryKey(),
	message: text('message', { mode: 'json' }).$type<string>().notNull().unique(),
});
