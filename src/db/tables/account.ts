import type { AccountNews } from '@clasp/contract';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row: the account's devices and pending resets, as the server last gave them. */
export const accountNews = sqliteTable('account_news', {
	id: integer('id').primaryKey(),
	news: text('news', { mode: 'json' }).$type<AccountNews>().notNull(),
	/** How far the server's clock was ahead of this device's, in milliseconds. */
	serverLead: integer('server_lead').notNull(),
});

/** The journals whose password or passphrase has been entered since the last sync. */
export const unlocks = sqliteTable('unlocks', {
	id: integer('id').primaryKey({ autoIncrement: true }),
	journalId: text('journal_id').notNull(),
	enteredAt: integer('entered_at').notNull(),
	/** The reset that the device knew to be pending at the time. */
	resetId: text('reset_id'),
});
