import type { PoolClient } from 'pg';

import { type Batch, idsInvolved, journalsDeleted } from './rules/batch';
import type { PushDecision, PushState } from './rules/decide-push';
import { joinTexts } from './rules/replies';
import type { RecordFacts, RecordText } from './rules/stored-record';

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

// The texts come one to a line, since JSON has no raw line breaks and they then need no escaping.
const WRITE_COMMIT = `
	with moved as (update heads set seq = $2, token = $3 where user_id = $1),
	logged as (insert into commits (user_id, seq, token) values ($1, $2, $3))
	insert into records (user_id, id, kind, seq, version, change_ids, writers, journal_id, key_id,
		protection, media_keys, buried_at, bytes, "json")
	select $1, * from rows from (
		json_to_recordset($4) as (id uuid, kind text, seq bigint, version bigint, "changeIds" json,
			writers json, "journalId" uuid, "keyId" uuid, protection json, "mediaKeys" json,
			"buriedAt" timestamptz, bytes integer),
		string_to_table($5, chr(10))
	)`;

// Left off when every record is new, as in a first sync, because it slows each insert.
const OR_REPLACE = `
	on conflict (user_id, id) do update set
		seq = excluded.seq, version = excluded.version, change_ids = excluded.change_ids,
		writers = excluded.writers, journal_id = excluded.journal_id, key_id = excluded.key_id,
		protection = excluded.protection, buried_at = excluded.buried_at, bytes = excluded.bytes,
		media_keys = excluded.media_keys, "json" = excluded.json`;

export async function readPushState(
	client: PoolClient,
	userId: string,
	batch: Batch,
): Promise<Omit<PushState, 'head'>> {
	const journalIds = journalsDeleted(batch);
	const [facts, known, counts] = await Promise.all([
		client.query<RecordFacts>(READ_FACTS, [userId, idsInvolved(batch)]),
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

export async function writeCommit(
	client: PoolClient,
	userId: string,
	{ writes, isAllNew, commit }: PushDecision,
): Promise<void> {
	if (writes.length === 0) return;
	const facts = JSON.stringify(writes.map((record) => ({ ...record, json: undefined })));
	const texts = joinTexts(writes, '\n');
	const statement = isAllNew
		? { name: 'write-new', text: WRITE_COMMIT }
		: { name: 'write-or-replace', text: WRITE_COMMIT + OR_REPLACE };
	await client.query({ ...statement, values: [userId, commit.seq, commit.token, facts, texts] });
}
