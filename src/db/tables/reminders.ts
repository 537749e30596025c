import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** They belong to this device, and don't sync. */
export const reminders = sqliteTable('reminders', {
	id: text('id').primaryKey(),
	time: text('time').notNull(),
	weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
	message: text('message', { mode: 'json' }).$type<string>().notNull(),
	enabled: integer('enabled', { mode: 'boolean' }).notNull(),
	notificationIds: text('notification_ids', { mode: 'json' }).$type<string[]>().notNull(),
});

/** One row: where a tap on a reminder starts its entry. */
export const lastUsedJournal = sqliteTable('last_used_journal', {
	id: integer('id').primaryKey(),
	journalId: text('journal_id').notNull(),
});
