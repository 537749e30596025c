import { lte } from 'drizzle-orm';

import type { Database } from '../db/database';
import { records } from '../db/schema';
import { ago } from '../durations';
import { takeTurn } from './heads';
import { TOMBSTONE_MS } from './rules/stored-record';

const PURGE = `
	with purged as (delete from records where user_id = $1 and buried_at <= $2 returning seq)
	update heads set purged_seq = greatest(purged_seq, (select max(seq) from purged))
	where user_id = $1`;

export async function purgeTombstones(db: Database, now: Date): Promise<void> {
	const cutoff = ago(TOMBSTONE_MS, now);
	const owners = await db
		.selectDistinct({ userId: records.userId })
		.from(records)
		.where(lte(records.buriedAt, cutoff));

	for (const { userId } of owners) {
		await takeTurn(db, userId, {
			read: () => Promise.resolve(),
			write: ({ client }) => client.query(PURGE, [userId, cutoff]),
		});
	}
}
