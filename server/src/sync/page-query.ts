import type { RecordKind } from '@clasp/contract';

import { signInOver } from '../auth/rules';
import { type Database, withConnection } from '../db/database';
import { readMissing } from '../media/naming-queries';
import type { Head } from './rules/cursor';
import type { Page, PagePlan } from './rules/paging';
import { REPLY_RECORD_BYTES } from './rules/replies';

// Rows past either cap come without their text, and show that the pass has more.
const READ_PAGE = `
	select kind, seq, bytes,
		case when row_number() over page = 1
			or (row_number() over page <= $5 and sum(bytes) over page <= ${REPLY_RECORD_BYTES})
		then candidate.json end as "json"
	from (
		(select kind, seq, bytes, records.json from records
			where user_id = $1 and kind = 'journal' and seq > $2 and seq <= $3
			order by seq desc limit $5 + 1)
		union all
		(select kind, seq, bytes, records.json from records
			where user_id = $1 and kind = 'entry' and seq > $2 and seq <= $4
			order by seq desc limit $5 + 1)
	) as candidate
	window page as (order by kind desc, seq desc rows unbounded preceding)
	order by kind desc, seq desc`;

const READ_STANDING = `
	select seq, token, purged_seq as "purgedSeq",
		(select token from commits where user_id = $1 and seq = $2) as "knownToken",
		coalesce($3::bigint,
			(select count(*) from records
				where user_id = $1 and kind = 'journal' and seq > $4 and seq <= $5) +
			(select count(*) from records
				where user_id = $1 and kind = 'entry' and seq > $4 and seq <= $5)
		) as "left"
	from heads where user_id = $1`;

interface Row {
	readonly kind: RecordKind;
	readonly seq: number;
	readonly bytes: number;
	readonly json: string | null;
}

interface PageReading {
	readonly page: Page;
	readonly head: Head;
	readonly knownToken: string | null;
	readonly missingMedia?: string[];
}

type Standing = Head & Pick<PageReading, 'knownToken'> & Pick<Page, 'left'>;

function hasText(row: Row): row is Row & { json: string } {
	return row.json !== null;
}

/** One round trip. The head is read last, so it shows any push or purge that touched the page. */
export async function readPage(
	db: Database,
	userId: string,
	{ cursor, pass, after, limit }: PagePlan,
): Promise<PageReading> {
	const [{ rows }, standings, missingMedia] = await withConnection(db, (client) =>
		Promise.all([
			client.query<Row>({
				name: 'read-page',
				text: READ_PAGE,
				values: [userId, after, pass.journal, pass.entry, limit],
			}),
			client.query<Standing>({
				name: 'read-standing',
				text: READ_STANDING,
				values: [userId, cursor.commit.seq, pass.left, after, pass.top],
			}),
			readMissing(client, userId),
		]),
	);

	const [standing] = standings.rows;
	if (!standing) throw signInOver();
	const { knownToken, left, ...head } = standing;
	const records = rows.filter(hasText);
	return {
		page: { records, hasMore: rows.length > records.length, left },
		head,
		knownToken,
		missingMedia,
	};
}
