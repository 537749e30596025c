import type { PoolClient } from 'pg';

import { MOST_MISSING_KEYS, type Naming } from './rules';

const WRITE_NAMINGS = `
	insert into blobs (user_id, key, journal_id, uses, touched_at)
	select $1, *, $3 from json_to_recordset($2) as (key uuid, "journalId" uuid, change integer)
	on conflict (user_id, key) do update set
		uses = blobs.uses + excluded.uses, touched_at = excluded.touched_at,
		journal_id = coalesce(blobs.journal_id, excluded.journal_id)`;

const READ_MISSING = `
	select key from blobs where user_id = $1 and uses > 0 and not is_stored
	order by touched_at desc limit ${MOST_MISSING_KEYS}`;

/** The blobs that live records name and the server lacks, if there are any. */
export async function readMissing(
	client: PoolClient,
	userId: string,
): Promise<string[] | undefined> {
	const { rows } = await client.query<{ key: string }>({
		name: 'read-missing',
		text: READ_MISSING,
		values: [userId],
	});
	return rows.length > 0 ? rows.map(({ key }) => key) : undefined;
}

/** Gives what `readMissing` does afterwards. A push without photos costs no statement. */
export async function writeNamings(
	client: PoolClient,
	userId: string,
	namings: readonly Naming[],
	now: Date,
): Promise<string[] | undefined> {
	if (namings.length === 0) return undefined;
	const [, missing] = await Promise.all([
		client.query(WRITE_NAMINGS, [userId, JSON.stringify(namings), now]),
		readMissing(client, userId),
	]);
	return missing;
}
