import type { Protection, SocialStart } from '@clasp/contract';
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
	unique,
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

export const emailCodes = pgTable(
	'email_codes',
	{
		emailHash: text().notNull(),
		purpose: text({ enum: ['sign-in', 'reset'] }).notNull(),
		codeHash: text().notNull(),
		tries: integer().notNull(),
		sentAt: timestamp(INSTANT).notNull(),
	},
	(table) => [primaryKey({ columns: [table.emailHash, table.purpose] })],
);

/** Who a user is to each OpenID provider that they have signed in with. */
export const identities = pgTable(
	'identities',
	{ ...owned, issuer: text().notNull(), subject: text().notNull() },
	(table) => [
		primaryKey({ columns: [table.userId, table.issuer, table.subject] }),
		unique('identities_subject').on(table.issuer, table.subject),
	],
);

/** A social sign-in, while the writer is at the provider. */
export const providerVisits = pgTable('provider_visits', {
	stateHash: text().primaryKey(),
	request: json().$type<SocialStart>().notNull(),
	startedAt: timestamp(INSTANT).notNull(),
});

/** A social sign-in that the provider has vouched for, until the app collects it. */
export const socialCodes = pgTable('social_codes', {
	...owned,
	codeHash: text().primaryKey(),
	issuedAt: timestamp(INSTANT).notNull(),
});

/** One for each sign-in. One that has ended has no grants. */
export const sessions = pgTable(
	'sessions',
	{
		...owned,
		id: uuid().notNull(),
		deviceName: text().notNull(),
		createdAt: timestamp(INSTANT).notNull(),
		seenAt: timestamp(INSTANT).notNull(),
		endedAt: timestamp(INSTANT),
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
