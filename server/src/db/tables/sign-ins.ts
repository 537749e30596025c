import type { SocialStart } from '@clasp/contract';
import {
	bigint,
	foreignKey,
	integer,
	json,
	pgTable,
	primaryKey,
	text,
	timestamp,
	unique,
	uuid,
} from 'drizzle-orm/pg-core';

import { INSTANT, NUMBER, owned } from './users';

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

/** The columns, in the order, that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
	key: text().primaryKey(),
	points: integer().notNull().default(0),
	expire: bigint(NUMBER),
});
