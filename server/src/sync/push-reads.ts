import type { PoolClient } from 'pg';

import { type Batch, idsInvolved, journalsDeleted } from './rules/batch';
import type { PushState } from './rules/decide-push';
import type { RecordText, StoredFacts } from './rules/stored-record';

// The limit keeps this a look-up by key for each id, where a join might read the whole account.
const WANTED_RECORDS = `
	unnest($2::uuid[]) as wanted (key),
	lateral (select * from records where user_id = $1 and id = wanted.key limit 1) as record`;

const READ_FACTS = `
	select id, kind, seq, version, change_ids as "changeIds", writers, journal_id as "journalId",
		key_id as "keyId", protection, media_keys as "mediaKeys", buried_at as "buriedAt", bytes
	from ${WANTED_RECORDS}`;

const READ_TEXTS = `select record.json, bytes from ${WANTED_RECORDS}`;

const READ_TOKEN = 'select token from commits where user_id = $1 and seq = $2';

const COUNT_LIVE_ENTRIES = `
	select key, (select count(*) from records where user_id = $1 and journal_id = key) as count
	from unnest($2::uuid[]) as journal (key)`;

export async function readPushState(
	client: PoolClient,
	userId: string,
	batch: Batch,
): Promise<Omit<PushState, 'head'>> {
	const journalIds = journalsDeleted(batch);
	const [facts, known, counts] = await Promise.all([
		// Not prepared, because a plan made for a small table would scan it once for each id.
		client.query<StoredFacts>(READ_FACTS, [userId, idsInvolved(batch)]),
		batch.cursor &&
			client.query<{ token: string }>({
				name: 'read-token',
				text: READ_TOKEN,
				values: [userId, batch.cursor.commit.seq],
			}),
		journalIds.length > 0
			? client.query<{ key: string; count: number }>(COUNT_LIVE_ENTRIES, [userId, journalIds])
			: null,
	]);
	return {
		stored: facts.rows,
		knownToken: known?.rows[0]?.token ?? null,
		liveEntries: new Map(counts?.rows.map(({ key, count }) => [key, count])),
	};
}

export async function readTexts(
	client: PoolClient,
	userId: string,
	ids: readonly string[],
): Promise<RecordText[]> {
	if (ids.length === 0) return [];
	return (await client.query<RecordText>(READ_TEXTS, [userId, ids])).rows;
}
