import { and, eq, isNotNull, ne, not, or } from 'drizzle-orm';

import type { Queries } from '@/db/database';
import { outbox, records, unreadableRecords } from '@/db/schema';

import type { Context } from '../account/context';
import { loadLocks } from '../locks/journal-lock';
import { isPushable } from './pushable';

export interface SyncSummary {
	/** Changes that signing out would lose: `pending` and `conflicts` together. */
	readonly unsynced: number;
	readonly pending: number;
	readonly conflicts: number;
	/** Those of `pending` that the server refused when they were last sent. */
	readonly rejected: number;
	/** Records from the server that this version of the app can't read. */
	readonly unreadable: number;
	/** Locked journals with changes or conflicts that can go no further until they are unlocked. */
	readonly awaitingUnlock: readonly { readonly id: string; readonly title: string }[];
}

async function awaitingUnlock(
	{ gate }: Context,
	queries: Queries,
): Promise<SyncSummary['awaitingUnlock']> {
	const locks = await loadLocks(queries);
	const locked = locks
		.filter((lock) => !gate.passFor(lock))
		.map(({ journal }) => ({ id: journal.id, title: journal.data.title }));
	if (locked.length === 0) return [];
	const isStuck = or(ne(outbox.state, 'pending'), not(isPushable(locks)));
	const stuck = await queries
		.selectDistinct({ journalId: records.journalId })
		.from(outbox)
		.crossJoin(records)
		.where(and(eq(records.id, outbox.id), isStuck));
	return locked.filter(({ id }) => stuck.some((row) => row.journalId === id));
}

export function summarizeSync(context: Context): Promise<SyncSummary> {
	return context.database.read(async (queries) => {
		const isPending = eq(outbox.state, 'pending');
		const unsynced = await queries.$count(outbox);
		const conflicts = await queries.$count(outbox, eq(outbox.state, 'conflict'));
		return {
			unsynced,
			pending: unsynced - conflicts,
			conflicts,
			rejected: await queries.$count(outbox, and(isPending, isNotNull(outbox.rejection))),
			unreadable: await queries.$count(unreadableRecords),
			awaitingUnlock: await awaitingUnlock(context, queries),
		};
	});
}
