import type { Protection } from '@clasp/contract';
import { sql } from 'drizzle-orm';
import {
	bigint,
	boolean,
	index,
	integer,
	json,
	pgTable,
	primaryKey,
	text,
	timestamp,
	uuid,
} from 'drizzle-orm/pg-core';

import { INSTANT, NUMBER, owned } from './users';

/** Each user's newest commit. Whatever changes a user's records locks this row first. */
export const heads = pgTable(
	'heads',
	{
		...owned,
		seq: bigint(NUMBER).notNull(),
		token: uuid().notNull(),
		purgedSeq: bigint(NUMBER).notNull().default(0),
		/** Changes with the user's sessions and resets. */
		news: uuid().notNull().defaultRandom(),
	},
	(table) => [primaryKey({ columns: [table.userId] })],
);

/** Never purged: only this tells a cursor that is old from one that a restore has undone. */
export const commits = pgTable(
	'commits',
	{ ...owned, seq: bigint(NUMBER).notNull(), token: uuid().notNull() },
	(table) => [primaryKey({ columns: [table.userId, table.seq] })],
);

/** `StoredRecord` explains the columns. */
export const records = pgTable(
	'records',
	{
		// No foreign key, since a push would check it once a row. Delete these with their user.
		userId: uuid().notNull(),
		id: uuid().notNull(),
		kind: text().notNull(),
		seq: bigint(NUMBER).notNull(),
		version: bigint(NUMBER).notNull(),
		changeIds: json().notNull(),
		writers: json().notNull(),
		journalId: uuid(),
		keyId: uuid(),
		protection: json().$type<Protection>(),
		mediaKeys: json(),
		buriedAt: timestamp(INSTANT),
		bytes: integer().notNull(),
		json: text().notNull(),
	},
	// Partial indexes leave each query one good plan, even while statistics lag behind a big push.
	(table) => [
		primaryKey({ columns: [table.userId, table.id] }),
		index('journals_by_seq')
			.on(table.userId, table.seq)
			.where(sql`kind = 'journal'`),
		index('entries_by_seq')
			.on(table.userId, table.seq)
			.where(sql`kind = 'entry'`),
		index('live_entries')
			.on(table.userId, table.journalId)
			.where(sql`journal_id is not null`),
		index('tombstones')
			.on(table.userId, table.buriedAt)
			.where(sql`buried_at is not null`),
	],
);

/** Each blob that has been uploaded, or that a record has named. */
export const blobs = pgTable(
	'blobs',
	{
		...owned,
		key: uuid().notNull(),
		/** Null for a blob that was found in the store, until a record names it. */
		journalId: uuid(),
		isStored: boolean().notNull().default(false),
		isSealed: boolean().notNull().default(false),
		/** How many live records name it. */
		uses: integer().notNull().default(0),
		/** When it was last uploaded, named or let go of. */
		touchedAt: timestamp(INSTANT).notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.userId, table.key] }),
		index('missing_blobs')
			.on(table.userId, table.touchedAt)
			.where(sql`uses > 0 and not is_stored`),
		index('unnamed_blobs')
			.on(table.userId)
			.where(sql`uses = 0`),
	],
);
