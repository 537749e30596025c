import { and, eq, isNotNull } from 'drizzle-orm';

import { outbox, unreadableRecords } from '@/db/schema';

import type { Context } from '../account/context';

export interface SyncSummary {
	/** Changes that signing out would lose: `pending` and `conflicts` together. */
	readonly unsynced: number;
	readonly pending: number;
	readonly conflicts: number;
	/** Those of `pending` that the server refused when they were last sent. */
	readonly rejected: number;
	/** Records from the server that this version of the app can't read. */
	readonly unreadable: number;
}

export function summarizeSync({ database }: Context): Promise<SyncSummary> {
	return database.read(async (queries) => {
		const isPending = eq(outbox.state, 'pending');
		const unsynced = await queries.$count(outbox);
		const conflicts = await queries.$count(outbox, eq(outbox.state, 'conflict'));
		return {
			unsynced,
			pending: unsynced - conflicts,
			conflicts,
			rejected: await queries.$count(outbox, and(isPending, isNotNull(outbox.rejection))),
			unreadable: await queries.$count(unreadableRecords),
		};
	});
}
