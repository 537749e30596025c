import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const INSTANT = { withTimezone: true } as const;
export const NUMBER = { mode: 'number' } as const;

export const users = pgTable('users', {
	id: uuid().primaryKey().defaultRandom(),
	email: text().notNull().unique(),
	plan: text({ enum: ['free', 'pro'] })
		.notNull()
		.default('free'),
	planRenewsAt: timestamp(INSTANT),
	createdAt: timestamp(INSTANT).notNull(),
});

export const owned = {
	userId: uuid()
		.notNull()
		.references(() => users.id, { onDelete: 'cascade' }),
};
