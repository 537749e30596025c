import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Context } from '../account/context';
import { describeError } from '../errors';
import { JournalLockedError } from '../locks/gate';
import { readJournal } from '../locks/gated-reads';
import type { Progress } from '../progress';
import type { ReadonlyStore } from '../store';
import type { Sync } from '../sync/sync';
import { coalesce, createTurns } from '../turns';
import { convertEntries, idsToConvert } from './convert-entries';
import { pardonIfTurnedOff } from './unsealed-arrivals';

/**
 * Ids are random, so every commit rewrites most of their indexes: fewer commits cost far less.
 * Progress shows once the first has changed something.
 */
const ENTRIES_AT_ONCE = { first: 600, later: 2000 };

export type ConversionRun = Progress | { readonly error: string };

/** Converts the entries of each unlocked journal, whenever there are any to convert. */
export interface Converter {
	/** By journal id, for those under way or stopped by an error. */
	readonly runs: ReadonlyStore<Readonly<Record<string, ConversionRun>>>;
	/** Resolves when all that can be converted now has been. */
	readonly now: () => Promise<void>;
	stop(): void;
}

export function startConverter(context: Context, sync: Sync): Converter {
	const runs = createStore<Record<string, ConversionRun>>(() => ({}));

	async function convertJournal(journalId: string): Promise<void> {
		const ids = await readJournal(context, journalId, async (queries, pass, lock) => {
			await pardonIfTurnedOff(queries, lock, pass.keys);
			return idsToConvert(queries, pass);
		});
		let converted = 0;
		let done = 0;
		function onTaken(count: number): void {
			done += count;
			if (converted > 0) runs.setState({ [journalId]: { done, total: ids.length } });
		}
		while (done < ids.length) {
			await context.precedence.giveWay();
			const size = done === 0 ? ENTRIES_AT_ONCE.first : ENTRIES_AT_ONCE.later;
			converted += await convertEntries(
				context,
				journalId,
				ids.slice(done, done + size),
				onTaken,
			);
		}
		if (converted > 0) void sync.now();
	}

	const now = coalesce(createTurns(), async () => {
		for (const journalId of context.gate.unlocked.getState().keys()) {
			const error = await convertJournal(journalId).catch((cause: unknown) => cause);
			runs.setState(omit(runs.getState(), [journalId]), true);
			// Locking only pauses it: the next unlock goes on from there.
			if (error && !(error instanceof JournalLockedError))
				runs.setState({ [journalId]: { error: describeError(error) } });
		}
	});

	const stop = context.changes.subscribe((source) => {
		if (source !== 'edit') void now();
	});
	return { runs, now, stop };
}
