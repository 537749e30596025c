import type { AccountNews, RecordKind, WrappedKey } from '@clasp/contract';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { DataOf, Unsynced } from './record-types';

/** The `keyId` column's value for an entry that isn't sealed. */
export const UNSEALED = '';

/** The `keyId` of a blob in a sealed entry that this device hasn't opened yet. */
export const UNKNOWN_KEY = '?';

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
		copies: text('copies', { mode: 'json' })
			.$type<Omit<Unsynced<RecordKind>, 'isSent' | 'rejection'>>()
			.notNull(),
	},
	(table) => [index('outbox_in_order').on(table.state, table.stage, table.position)],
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

export interface TryCount {
	readonly failures: number;
	/** Of the current lockout. */
	readonly secondsLeft: number;
}

/** What this device alone knows about a journal's protection. None of it syncs. */
export const journalGuards = sqliteTable('journal_guards', {
	journalId: text('journal_id').primaryKey(),
	/** The key that the device still goes by, although the server says that it is out of use. */
	heldKey: text('held_key', { mode: 'json' }).$type<WrappedKey>(),
	/** The key under which every entry was last found sealed, here and on the server. */
	sealedKeyId: text('sealed_key_id'),
	/** Entries have left a key, or plaintext, and may have left traces in the file. */
	isScrubDue: integer('is_scrub_due', { mode: 'boolean' }).notNull().default(false),
	/** Photos have been converted, and the server may not have heard that their old blobs can go. */
	hasUnsyncedPhotoKeys: integer('has_unsynced_photo_keys', { mode: 'boolean' })
		.notNull()
		.default(false),
	tries: text('tries', { mode: 'json' }).$type<TryCount>(),
});

/** Entries that arrived unsealed in an encrypted journal, until the writer vouches for them. */
export const unsealedArrivals = sqliteTable('unsealed_arrivals', { id: text('id').primaryKey() });

const blobColumns = {
	key: text('key').notNull(),
	journalId: text('journal_id').notNull(),
	photoId: text('photo_id').notNull(),
	size: text('size', { enum: ['full', 'thumbnail'] }).notNull(),
	keyId: text('key_id').notNull(),
	bytes: integer('bytes').notNull(),
};

/** The blobs that each record names. Kept by triggers on `records`. */
export const blobUses = sqliteTable(
	'blob_uses',
	{ recordId: text('record_id').notNull(), ...blobColumns },
	(table) => [
		primaryKey({ columns: [table.recordId, table.key] }),
		index('uses_by_blob').on(table.key),
		index('uses_by_photo').on(table.photoId),
		index('uses_by_key').on(table.journalId, table.keyId),
	],
);

/** The blobs that this device holds, each as a file named by its key. */
export const blobs = sqliteTable(
	'blobs',
	{
		...blobColumns,
		/** `doubted`: the photo has been uploaded before, but the server may lack this blob of it. */
		state: text('state', { enum: ['pending', 'failed', 'doubted', 'uploaded'] }).notNull(),
		tries: integer('tries').notNull().default(0),
		usedAt: integer('used_at').notNull(),
		/** When a launch first found that no record shows its photo. */
		unshownSince: integer('unshown_since'),
	},
	(table) => [
		primaryKey({ columns: [table.key] }),
		index('blobs_by_photo').on(table.photoId),
		index('blobs_by_key').on(table.journalId, table.keyId),
		index('blobs_by_state').on(table.state, table.size, table.bytes),
	],
);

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
