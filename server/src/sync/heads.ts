import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import type { PoolClient } from 'pg';

import { signInOver } from '../auth/rules';
import { type Database, type Transaction, withConnection } from '../db/database';
import { commits, heads } from '../db/schema';
import type { Head } from './rules/cursor';

const LOCK_HEAD = `
	select seq, token, purged_seq as "purgedSeq" from heads where user_id = $1 for update`;

/** Each step must send all of its statements before it first waits. */
interface Turn<Read, Result> {
	read(client: PoolClient): Promise<Read>;
	write(client: PoolClient, head: Head, read: Read): Promise<Result>;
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

/**
 * A transaction that has a user's records to itself, in two round trips: the reads travel with the
 * lock and run once it is held, and the writes travel with the commit, which a failed write turns
 * into a rollback.
 */
export function takeTurn<Read, Result>(
	db: Database,
	userId: string,
	turn: Turn<Read, Result>,
): Promise<Result> {
	return withConnection(db, async (client) => {
		try {
			const [, locked, read] = await Promise.all([
				client.query('begin isolation level read committed'),
				client.query<Head>({ name: 'lock-head', text: LOCK_HEAD, values: [userId] }),
				turn.read(client),
			]);
			const [head] = locked.rows;
			if (!head) throw signInOver();
			const [result] = await Promise.all([
				turn.write(client, head, read),
				client.query('commit'),
			]);
			return result;
		} catch (error) {
			await client.query('rollback');
			throw error;
		}
	});
}
