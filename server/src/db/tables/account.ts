import { pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { INSTANT, owned } from './users';

/** All that is left of deleted accounts: enough to tell their devices so. */
export const deletedTokens = pgTable('deleted_tokens', {
	hash: text().primaryKey(),
	deletedAt: timestamp(INSTANT).notNull(),
});

/** Deleted accounts whose blobs are still to be removed. */
export const photoRemovals = pgTable('photo_removals', { userId: uuid().primaryKey() });

/** The latest "Forgot password" request for each journal. */
export const resets = pgTable(
	'resets',
	{
		...owned,
		journalId: uuid().notNull(),
		id: uuid().notNull(),
		kdfSalt: text().notNull(),
		requestedAt: timestamp(INSTANT).notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.journalId] })],
);
