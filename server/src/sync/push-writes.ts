import { chunk, noop } from 'es-toolkit';
import type { QueryConfig } from 'pg';

import type { Turn } from './heads';
import type { PushDecision } from './rules/decide-push';
import { joinTexts } from './rules/replies';
import { type NextRecord, textOf } from './rules/stored-record';

/** A part of usual entries fits a socket's buffer, so PostgreSQL stores it while the next is encoded. */
const RECORDS_AT_ONCE = 64;

const MOVE_HEAD = `
	with moved as (update heads set seq = $2, token = $3 where user_id = $1)
	insert into commits (user_id, seq, token) values ($1, $2, $3)`;

// The texts come one to a line, since JSON has no raw line breaks and they then need no escaping.
const WRITE_RECORDS = `
	insert into records (user_id, id, kind, seq, version, change_ids, writers, journal_id, key_id,
		protection, media_keys, buried_at, "json", bytes)
	select $1, * from rows from (
		json_to_recordset($2) as (id uuid, kind text, seq bigint, version bigint, "changeIds" json,
			writers json, "journalId" uuid, "keyId" uuid, protection json, "mediaKeys" json,
			"buriedAt" timestamptz),
		string_to_table($3, chr(10)),
		unnest($4::integer[])
	)`;

// Left off when every record is new, as in a first sync, because it slows each insert.
const OR_REPLACE = `
	on conflict (user_id, id) do update set
		seq = excluded.seq, version = excluded.version, change_ids = excluded.change_ids,
		writers = excluded.writers, journal_id = excluded.journal_id, key_id = excluded.key_id,
		protection = excluded.protection, buried_at = excluded.buried_at, bytes = excluded.bytes,
		media_keys = excluded.media_keys, "json" = excluded.json`;

function encode(records: readonly NextRecord[]): [facts: string, texts: Buffer, bytes: number[]] {
	const texts = records.map(textOf);
	return [
		JSON.stringify(records.map(({ facts }) => facts)),
		joinTexts(texts, '\n'),
		texts.map(({ bytes }) => bytes),
	];
}

/** Ends the turn, if there is anything to write. */
export async function writeCommit(
	{ client, end }: Turn,
	userId: string,
	{ writes, isAllNew, commit }: PushDecision,
): Promise<void> {
	if (writes.length === 0) return;
	const statement = isAllNew
		? { name: 'write-new', text: WRITE_RECORDS }
		: { name: 'write-or-replace', text: WRITE_RECORDS + OR_REPLACE };
	const sent: Promise<unknown>[] = [];

	function send(query: QueryConfig): void {
		const answer = client.query(query);
		// If it fails meanwhile, an await below says so.
		answer.catch(noop);
		sent.push(answer);
	}

	send({ name: 'move-head', text: MOVE_HEAD, values: [userId, commit.seq, commit.token] });
	for (const part of chunk(writes, RECORDS_AT_ONCE)) {
		await sent.at(-2);
		send({ ...statement, values: [userId, ...encode(part)] });
	}
	await Promise.all([...sent, end()]);
}
