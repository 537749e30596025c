import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { once } from 'es-toolkit';
import type { PoolClient } from 'pg';

import { signInOver } from '../auth/rules';
import { type Database, type Transaction, withConnection } from '../db/database';
import { commits, heads } from '../db/schema';
import type { Head } from './rules/cursor';

const LOCK_HEAD = `
	select seq, token, purged_seq as "purgedSeq" from heads where user_id = $1 for update`;

/** A connection that holds a user's lock. */
export interface Turn {
	readonly client: PoolClient;
	readonly head: Head;
	/** Commits behind what has been sent, in its round trip. A failed write makes it a rollback. */
	readonly end: () => Promise<unknown>;
}

interface Steps<Read, Result> {
	/** Must send all of its statements before it first waits. */
	read(client: PoolClient): Promise<Read>;
	write(turn: Turn, read: Read): Promise<Result>;
}

/** Even an empty history has a commit of its own, so no cursor fits two accounts. */
export async function startHistory(tx: Transaction, userId: string): Promise<void> {
	const first = { userId, seq: 0, token: randomUUID() };
	await tx.insert(heads).values(first);
	await tx.insert(commits).values(first);
}

/** A commit with no records, so that even a device that has caught up gets a page at its next pull. */
export async function commitNothing(tx: Transaction, userId: string): Promise<void> {
	const moved = await tx
		.update(heads)
		.set({ seq: sql`${heads.seq} + 1`, token: randomUUID() })
		.where(eq(heads.userId, userId))
		.returning({ userId: heads.userId, seq: heads.seq, token: heads.token });
	await tx.insert(commits).values(moved);
}

/** A transaction that has a user's records to itself. The reads travel with the lock. */
export function takeTurn<Read, Result>(
	db: Database,
	userId: string,
	steps: Steps<Read, Result>,
): Promise<Result> {
	return withConnection(db, async (client) => {
		try {
			const [, locked, read] = await Promise.all([
				client.query('begin isolation level read committed'),
				client.query<Head>({ name: 'lock-head', text: LOCK_HEAD, values: [userId] }),
				steps.read(client),
			]);
			const [head] = locked.rows;
			if (!head) throw signInOver();
			const end = once(() => client.query('commit'));
			const result = await steps.write({ client, head, end }, read);
			await end();
			return result;
		} catch (error) {
			await client.query('rollback');
			throw error;
		}
	});
}
