import { once } from 'es-toolkit';

import type { Context } from '../account/context';
import type { Sync } from '../sync/sync';
import { createDraft, type Draft } from './draft';
import { type EntryAddress, readEntry } from './read-entry';

/** A screen's hold on a draft. */
export interface OpenDraft extends Omit<Draft, 'stop'> {
	/** Saves and syncs. Typing that can't be saved is kept, and is there when the entry is reopened. */
	close(): Promise<void>;
}

/** The entries being written in this tab. */
export interface Drafts {
	/** Opens an entry, or a blank page if there is none with that id yet. */
	open(address: EntryAddress): Promise<OpenDraft>;
	flushAll(): Promise<void>;
	stop(): Promise<void>;
}

interface Held {
	readonly draft: Draft;
	holders: number;
}

export function newEntryId({ ports }: Context): string {
	return ports.random.uuid();
}

export function createDrafts(context: Context, sync: Sync): Drafts {
	const drafts = new Map<string, Held>();

	async function flushAll(): Promise<void> {
		await Promise.all([...drafts.values()].map(({ draft }) => draft.flush()));
	}

	function dropIfDone(key: string): void {
		const held = drafts.get(key);
		if (held?.holders !== 0 || held.draft.state.getState().saveError !== null) return;
		held.draft.stop();
		drafts.delete(key);
	}

	async function release(key: string, held: Held): Promise<void> {
		if (!(await held.draft.flush())) held.draft.state.subscribe(() => dropIfDone(key));
		held.holders -= 1;
		dropIfDone(key);
		void sync.now();
	}

	const stopWatching = context.ports.lifecycle.onChange((phase) => {
		if (phase === 'inactive') void flushAll();
		if (phase === 'background') void flushAll().then(sync.now);
	});

	const stopWatchingGate = context.gate.unlocked.subscribe(() => void flushAll());

	return {
		async open(address) {
			const snapshot = await readEntry(context, address);
			const key = `${address.journalId}/${address.entryId}`;
			const held = drafts.get(key) ?? {
				draft: createDraft(context, address, snapshot),
				holders: 0,
			};
			drafts.set(key, held);
			held.holders += 1;
			return { ...held.draft, close: once(() => release(key, held)) };
		},
		flushAll,
		async stop() {
			stopWatching();
			stopWatchingGate();
			await flushAll();
			for (const { draft } of drafts.values()) draft.stop();
			drafts.clear();
		},
	};
}
