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
	foreignKey,
} from 'drizzle-orm/pg-core';

const INSTANT = { withTimezone: true } as const;
const NUMBER = { mode: 'number' } as const;

export const users = pgTable('users', {
	id: uuid().primaryKey().defaultRandom(),
	email: text().notNull().unique(),
	plan: text({ enum: ['free', 'pro'] })
		.notNull()
		.default('free'),
	planRenewsAt: timestamp(INSTANT),
	createdAt: timestamp(INSTANT).notNull(),
});

const owned = {
	userId: uuid()
		.notNull()
		.references(() => users.id, { onDelete: 'cascade' }),
};

export const signInCodes = pgTable('sign_in_codes', {
	emailHash: text().primaryKey(),
	codeHash: text().notNull(),
	tries: integer().notNull(),
	sentAt: timestamp(INSTANT).notNull(),
});

/** One for each signed-in device. */
export const sessions = pgTable(
	'sessions',
	{
		...owned,
		id: uuid().notNull(),
		createdAt: timestamp(INSTANT).notNull(),
		refreshedAt: timestamp(INSTANT).notNull(),
	},
	(table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** A bearer token and the refresh token that was issued with it. */
export const grants = pgTable(
	'grants',
	{
		userId: uuid().notNull(),
		sessionId: uuid().notNull(),
		serial: bigint(NUMBER).generatedAlwaysAsIdentity(),
		/** How many refreshes lie between the sign-in and this grant. */
		generation: integer().notNull(),
		tokenHash: text().notNull().unique('grants_token'),
		refreshHash: text().notNull().unique('grants_refresh'),
		issuedAt: timestamp(INSTANT).notNull(),
	},
	(table) => [
		primaryKey({ columns: [table.userId, table.sessionId, table.serial] }),
		foreignKey({
			columns: [table.userId, table.sessionId],
			foreignColumns: [sessions.userId, sessions.id],
		}).onDelete('cascade'),
	],
);

/** The columns, in the order, that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
	key: text().primaryKey(),
	points: integer().notNull().default(0),
	expire: bigint(NUMBER),
});

/** Each user's newest commit. Whatever changes a user's records locks this row first. */
export const heads = pgTable(
	'heads',
	{
		...owned,
		seq: bigint(NUMBER).notNull(),
		token: uuid().notNull(),
		purgedSeq: bigint(NUMBER).notNull().default(0),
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
		protection: json(),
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
