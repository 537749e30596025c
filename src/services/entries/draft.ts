import { createStore } from 'zustand/vanilla';

import type { SyncState } from '@/db/record-types';

import type { Context } from '../account/context';
import { describeError } from '../errors';
import type { ReadonlyStore } from '../store';
import { createTurns } from '../turns';
import { createAutosave } from './autosave';
import {
	blankFields,
	type EntryFields,
	entryFieldsSchema,
	isBlank,
	sameFields,
} from './entry-fields';
import {
	type EntryAddress,
	type EntrySnapshot,
	readEntry,
	UnreadableEntryError,
} from './read-entry';
import { saveEntry } from './save-entry';

export interface DraftState {
	readonly fields: EntryFields;
	/** Goes up when `fields` is replaced by a change from elsewhere, and never for typing. */
	readonly revision: number;
	/** Null until the entry is first saved. Unsaved typing counts as pending. */
	readonly syncState: SyncState | null;
	/** The entry has been deleted. Typing brings it back. */
	readonly isDeleted: boolean;
	/** Why the latest typing isn't saved. It stays in `fields`, and saving is tried again. */
	readonly saveError: string | null;
	/** A newer copy has come under a key that isn't open, so `fields` may be out of date. */
	readonly sealedError: UnreadableEntryError | null;
}

export type Undo = () => Promise<void>;

/** An entry being written, without its screen. */
export interface Draft extends EntryAddress {
	readonly state: ReadonlyStore<DraftState>;
	edit(changes: Partial<EntryFields>): void;
	/** Saves now. Resolves to false if that failed, with the reason in `saveError`. */
	flush(): Promise<boolean>;
	/** Deletes the entry. */
	remove(): Promise<Undo>;
	/** Stops saving and following changes. */
	stop(): void;
}

function statusOf({
	fields,
	syncState,
}: EntrySnapshot): Pick<DraftState, 'syncState' | 'isDeleted'> {
	return { syncState, isDeleted: syncState !== null && fields === null };
}

export function createDraft(context: Context, address: EntryAddress, first: EntrySnapshot): Draft {
	const state = createStore<DraftState>(() => ({
		fields: first.fields ?? blankFields(context.ports.clock),
		revision: 0,
		saveError: null,
		sealedError: null,
		...statusOf(first),
	}));
	const inTurn = createTurns();
	const autosave = createAutosave(context.ports, () => void flush());
	/** The stored entry that the typing on screen started from. */
	let loaded = first;
	/** The value of `fields` when it last held no unsaved typing. */
	let settled = state.getState().fields;
	/** An entry begun here leaves nothing behind if it is emptied again. */
	let isOwnNewEntry = first.fields === null;
	let isFollowDue = false;

	const hasTyping = (): boolean => state.getState().fields !== settled;

	function showSyncState(stored: SyncState | null): void {
		state.setState({ syncState: stored === 'synced' && hasTyping() ? 'pending' : stored });
	}

	async function store(typed: EntryFields, fields: EntryFields | null): Promise<void> {
		if (!sameFields(fields, loaded.fields)) {
			loaded = await saveEntry(context, { ...address, loaded, fields });
			showSyncState(loaded.syncState);
			state.setState({ isDeleted: false });
		}
		settled = typed;
		state.setState({ saveError: null });
		if (!hasTyping()) autosave.cancel();
	}

	async function save(): Promise<boolean> {
		if (!hasTyping()) return true;
		const typed = state.getState().fields;
		try {
			await store(typed, isOwnNewEntry && isBlank(typed) ? null : typed);
			followSoon();
			return true;
		} catch (error) {
			state.setState({ saveError: describeError(error) });
			autosave.request();
			return false;
		}
	}

	async function follow(): Promise<void> {
		isFollowDue = false;
		const snapshot = await readEntry(context, address);
		state.setState({ sealedError: null });
		showSyncState(snapshot.syncState);
		// A save at locking seals with this pass, so it keeps up even while the text doesn't.
		loaded = { ...snapshot, fields: loaded.fields };
		if (hasTyping() || sameFields(snapshot.fields, loaded.fields)) return;
		loaded = snapshot;
		settled = snapshot.fields ?? settled;
		isOwnNewEntry = false;
		state.setState(({ revision }) => ({
			fields: settled,
			revision: revision + 1,
			...statusOf(snapshot),
		}));
	}

	/** A failed read leaves the text as it is, and the next save still notices what it missed. */
	function noteIfSealed(error: unknown): void {
		if (error instanceof UnreadableEntryError && error.reason === 'sealed' && !hasTyping())
			state.setState({ sealedError: error });
	}

	function followSoon(): void {
		if (isFollowDue) return;
		isFollowDue = true;
		inTurn(follow).catch(noteIfSealed);
	}

	function flush(): Promise<boolean> {
		return inTurn(save);
	}

	async function remove(): Promise<Undo> {
		const typed = state.getState().fields;
		const fields = entryFieldsSchema.safeParse(typed).data ?? loaded.fields;
		await store(typed, null);
		const deleted = loaded;
		return async () => {
			await saveEntry(context, { ...address, loaded: deleted, fields });
		};
	}

	const stopFollowing = context.changes.subscribe(followSoon);

	return {
		...address,
		state,
		edit(changes) {
			state.setState(({ fields }) => ({ fields: { ...fields, ...changes } }));
			showSyncState(state.getState().syncState);
			autosave.request();
		},
		flush,
		remove: () => inTurn(remove),
		stop() {
			stopFollowing();
			autosave.cancel();
		},
	};
}
