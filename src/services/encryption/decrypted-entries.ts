import { and, asc, gt, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { loadRecordsById } from '@/db/load-records';
import { shownData } from '@/db/record-types';
import { records, UNSEALED } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import type { Context } from '../account/context';
import { type EntryFields, readFields } from '../entries/entry-fields';
import type { Pass } from '../locks/gate';
import { coalesce, createTurns } from '../turns';

export type DecryptedEntries = ReadonlyMap<string, EntryFields>;

/** Holds a journal's sealed entries decrypted in memory, and reads only what has changed. */
export interface Reader {
	/** Decrypts the next few, and gives those. */
	readMore(): Promise<EntryFields[]>;
	/** Whether the last read left nothing for the next. */
	hasCaughtUp(): boolean;
	/** The same map for as long as nothing changes. */
	all(): Promise<DecryptedEntries>;
}

interface Written {
	readonly id: string;
	readonly sequence: number;
	/** Null if it is no longer a sealed entry that can be read. */
	readonly fields: EntryFields | null;
}

const ENTRIES_AT_ONCE = 200;

/** Held by the pass, so that locking lets go of the text with the keys. */
const readers = new WeakMap<Pass, Reader>();

const selectLater = builtOnce((queries) => {
	const { id, journalId, keyId, sequence } = records;
	const wanted = sql.placeholder('journalId');
	// A deleted entry has no journal, and has to leave the map too.
	const isRelevant = sql`ifnull(${journalId}, ${wanted}) = ${wanted}`;
	return queries
		.select({ id, keyId, sequence })
		.from(records)
		.where(and(gt(sequence, sql.placeholder('after')), isRelevant))
		.orderBy(asc(sequence))
		.limit(ENTRIES_AT_ONCE)
		.prepare();
});

async function writtenAfter(
	{ database, gate }: Context,
	pass: Pass,
	after: number,
): Promise<Written[]> {
	const { journalId, keys } = pass;
	if (keys.size === 0 || gate.unlocked.getState().get(journalId) !== pass) return [];
	const [rows, sealed] = await database.read(async (queries) => {
		const later = await selectLater(queries).all({ journalId, after });
		const ids = later.filter((row) => row.keyId !== UNSEALED).map((row) => row.id);
		return [later, await loadRecordsById(queries, ids)] as const;
	});
	return Promise.all(
		rows.map(async ({ id, sequence }) => {
			const record = sealed.get(id);
			const read = await readFields(
				id,
				record?.kind === 'entry' ? shownData(record) : null,
				keys,
			);
			return { id, sequence, fields: typeof read === 'string' ? null : read };
		}),
	);
}

function createReader(context: Context, pass: Pass): Reader {
	const entries = new Map<string, EntryFields>();
	let snapshot: DecryptedEntries | null = null;
	let readUpTo = 0;
	let hasCaughtUp = pass.keys.size === 0;

	const readMore = coalesce(createTurns(), async () => {
		const written = await writtenAfter(context, pass, readUpTo);
		for (const { id, sequence, fields } of written) {
			if (fields) entries.set(id, fields);
			else entries.delete(id);
			readUpTo = sequence;
			snapshot = null;
		}
		hasCaughtUp = written.length < ENTRIES_AT_ONCE;
		return compact(written.map(({ fields }) => fields));
	});

	return {
		readMore,
		hasCaughtUp: () => hasCaughtUp,
		async all() {
			do await readMore();
			while (!hasCaughtUp);
			return (snapshot ??= new Map(entries));
		},
	};
}

export function readerFor(context: Context, pass: Pass): Reader {
	const reader = readers.get(pass) ?? createReader(context, pass);
	readers.set(pass, reader);
	return reader;
}
