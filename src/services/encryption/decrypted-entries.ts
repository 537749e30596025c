import { and, gt, sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import type { Queue } from '@/db/database';
import { lastWrite } from '@/db/last-write';
import { records, UNSEALED } from '@/db/schema';
import { builtOnce } from '@/db/statements';

import type { Context } from '../account/context';
import { countByKey } from '../journals/entry-counts';
import type { Pass } from '../locks/gate';
import { type Dated, latestFirst } from '../search/place';
import { readSearchable, readStretch, type Searchable, type Stretch } from '../search/searchable';
import { createTurns } from '../turns';

/** A journal's sealed entries. They are decrypted from the newest back, and then kept in memory. */
export interface DecryptedEntries extends Stretch {
	readonly olderThan: (before: Dated, limit: number) => Promise<Stretch>;
}

interface Memory {
	readonly inTurn: Queue;
	entries: Searchable[];
	reached: Dated | null;
	/** The last write that it knows of. */
	sequence: number | null;
}

const NEWEST: Dated = { entryTime: Number.MAX_SAFE_INTEGER, id: '' };
const DECRYPTED_AT_ONCE = 200;
/** A search that begins meanwhile has to wait for these. */
const AHEAD_AT_ONCE = 80;
const RECALLED_AT_ONCE = 2000;

/** Held by the pass, so that locking lets go of the text with the keys. */
const memories = new WeakMap<Pass, Memory>();

const selectLater = builtOnce((queries) => {
	const { id, journalId, keyId, sequence } = records;
	const wanted = sql.placeholder('journalId');
	// A deleted entry has no journal, and has to be forgotten too.
	const isRelevant = sql`ifnull(${journalId}, ${wanted}) = ${wanted}`;
	return queries
		.select({ id, keyId, sequence })
		.from(records)
		.where(and(gt(sequence, sql.placeholder('sequence')), isRelevant))
		.limit(DECRYPTED_AT_ONCE)
		.prepare();
});

/** Takes in what has been written since. After many writes, starting again shows something sooner. */
async function followWrites(context: Context, pass: Pass, memory: Memory): Promise<void> {
	const { journalId } = pass;
	const { sequence, reached } = memory;
	const { last, written, counts } = await context.database.read(async (queries) => ({
		last: await lastWrite(queries),
		written: sequence === null ? null : await selectLater(queries).all({ journalId, sequence }),
		counts: await countByKey(queries, journalId),
	}));
	if (!written || written.length === DECRYPTED_AT_ONCE) {
		memory.entries = [];
		memory.reached = counts.some(({ keyId }) => keyId !== UNSEALED) ? NEWEST : null;
	} else if (written.length > 0) {
		const ids = new Set(written.map(({ id }) => id));
		const sealed = written.filter(({ keyId }) => keyId !== UNSEALED);
		const fresh = await readSearchable(context, [pass], sealed);
		memory.entries = fresh
			.filter((entry) => !reached || latestFirst(entry, reached) <= 0)
			.concat(memory.entries.filter(({ id }) => !ids.has(id)))
			.sort(latestFirst);
	}
	memory.sequence = last;
}

function isUnlocked({ gate }: Context, pass: Pass): boolean {
	return pass.keys.size > 0 && gate.unlocked.getState().get(pass.journalId) === pass;
}

function recall({ entries, reached }: Memory, before: Dated): Stretch {
	const start = entries.findIndex((entry) => latestFirst(before, entry) < 0);
	const some = start < 0 ? [] : entries.slice(start, start + RECALLED_AT_ONCE);
	return { entries: some, reached: some[RECALLED_AT_ONCE - 1] ?? reached };
}

/** Gives those that are in memory by now, and the way on to the rest. */
export async function decryptedEntries(context: Context, pass: Pass): Promise<DecryptedEntries> {
	const memory = memories.get(pass) ?? {
		inTurn: createTurns(),
		entries: [],
		reached: null,
		sequence: null,
	};
	memories.set(pass, memory);

	async function olderThan(before: Dated, limit: number): Promise<Stretch> {
		if (!isUnlocked(context, pass)) return { entries: [], reached: null };
		const { reached } = memory;
		if (!reached || latestFirst(before, reached) < 0) return recall(memory, before);
		// A search that starts far back doesn't wait for all that is newer, and so can't be kept.
		if (reached !== NEWEST && latestFirst(before, reached) > 0)
			return readStretch(context, pass, { before, limit, isSealed: true });
		const next = await readStretch(context, pass, { before: reached, limit, isSealed: true });
		memory.entries.push(...next.entries);
		memory.reached = next.reached;
		return reached === NEWEST && before !== NEWEST ? olderThan(before, limit) : next;
	}

	if (isUnlocked(context, pass)) await memory.inTurn(() => followWrites(context, pass, memory));
	return {
		entries: memory.entries,
		reached: memory.reached,
		olderThan: (before, limit) => memory.inTurn(() => olderThan(before, limit)),
	};
}

/** At least the newest entries, and any more that have been decrypted. */
export async function newestDecrypted(context: Context, pass: Pass): Promise<Stretch> {
	const decrypted = await decryptedEntries(context, pass);
	return decrypted.reached === NEWEST
		? decrypted.olderThan(NEWEST, DECRYPTED_AT_ONCE)
		: decrypted;
}

/** Decrypts the unlocked journals while the writer is still thinking of a word. */
export async function decryptAhead(
	context: Context,
	signal: AbortSignal,
	onMore: () => void = noop,
): Promise<void> {
	for (const pass of context.gate.unlocked.getState().values()) {
		for (;;) {
			await context.precedence.giveWay();
			if (signal.aborted) return;
			const { reached, olderThan } = await decryptedEntries(context, pass);
			if (!reached || !isUnlocked(context, pass)) break;
			await olderThan(reached, AHEAD_AT_ONCE);
			onMore();
		}
	}
}
