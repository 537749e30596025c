import { chunk, omit } from 'es-toolkit';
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

/** Ids are random, so every commit rewrites most of their indexes: fewer commits cost far less. */
const ENTRIES_AT_ONCE = 600;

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
		for (const [index, some] of chunk(ids, ENTRIES_AT_ONCE).entries()) {
			if (converted > 0)
				runs.setState({
					[journalId]: { done: index * ENTRIES_AT_ONCE, total: ids.length },
				});
			await context.precedence.giveWay();
			converted += await convertEntries(context, journalId, some);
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
