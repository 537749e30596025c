import type { WrappedKey } from '@clasp/contract';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
