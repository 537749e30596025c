import type { RecordKind } from '@clasp/contract';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DataOf } from '../record-types';

/** The `keyId` column's value for an entry that isn't sealed. */
export const UNSEALED = '';

/** Journals and entries. Writing is stored as JSON, which carries NUL and lone surrogates safely. */
export const records = sqliteTable(
	'records',
	{
		/** Rises with every write, so that a reader can ask for what has changed since. */
		sequence: integer('sequence').primaryKey({ autoIncrement: true }),
		id: text('id').notNull().unique(),
		kind: text('kind').$type<RecordKind>().notNull(),
		version: integer('version').notNull(),
		changeId: text('change_id').notNull(),
		history: text('history', { mode: 'json' }).$type<readonly string[]>().notNull(),
		deletedAt: text('deleted_at'),
		/** When a synced tombstone may be forgotten, on this device's clock. */
		purgeAt: integer('purge_at'),
		// These four repeat parts of an entry for indexes and triggers, while a list shows it.
		journalId: text('journal_id'),
		entryTime: integer('entry_time'),
		keyId: text('key_id').notNull(),
		tags: text('tags', { mode: 'json' }).$type<readonly string[]>().notNull(),
		/** JSON for the triggers that keep `blobUses`, or null if the record has no photos. */
		namedBlobs: text('named_blobs'),
		data: text('data', { mode: 'json' }).$type<DataOf[RecordKind]>(),
	},
	(table) => [
		index('entries_by_date')
			.on(table.journalId, table.entryTime, table.id)
			.where(sql`journal_id is not null`),
		index('journals')
			.on(table.kind)
			.where(sql`kind = 'journal'`),
		index('tombstones')
			.on(table.purgeAt)
			.where(sql`deleted_at is not null`),
	],
);

/** Kept by triggers on `records`, so that counting costs the same at any size. */
export const entryCounts = sqliteTable(
	'entry_counts',
	{
		journalId: text('journal_id').notNull(),
		keyId: text('key_id').notNull(),
		count: integer('count').notNull(),
	},
	(table) => [primaryKey({ columns: [table.journalId, table.keyId] })],
);

/** Kept by triggers on `records`. A tag goes when its last entry does. */
export const tags = sqliteTable(
	'tags',
	{
		journalId: text('journal_id').notNull(),
		name: text('name').notNull(),
		uses: integer('uses').notNull(),
	},
	(table) => [primaryKey({ columns: [table.journalId, table.name] })],
);
