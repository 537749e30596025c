import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The `keyId` of a blob in a sealed entry that this device hasn't opened yet. */
export const UNKNOWN_KEY = '?';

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
