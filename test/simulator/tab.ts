import { xorBy } from 'es-toolkit';

import type { Conflict } from '@/services/conflicts/conflicts';
import {
	ConflictChangedError,
	type Resolution,
	resolveConflict,
} from '@/services/conflicts/resolve-conflict';
import type { OpenDraft } from '@/services/entries/drafts';
import { requireLock } from '@/services/locks/journal-lock';

import type { Device } from '../support/device';
import { Editor } from './editor';
import type { Machine } from './machine';

/** One running client, and what its writer has on screen. */
export class Tab {
	editor: Editor | null = null;
	undo: (() => Promise<void>) | null = null;
	/** What the Conflict Resolver showed when it was opened. */
	resolver: Conflict | null = null;
	private stopWatchingGate?: () => void;

	constructor(
		readonly name: string,
		readonly device: Device,
		readonly machine: Machine,
	) {}

	get world() {
		return this.machine.world;
	}

	get isSignedIn() {
		return this.device.client.state.getState().status === 'signed-in';
	}

	tell(event: string, detail?: string) {
		this.world.chronicle.tell(this.name, event, detail);
	}

	async save() {
		if (!this.editor?.hasTyping) return;
		const { text } = this.editor;
		await this.editor.save();
		this.tell(this.editor.hasTyping ? 'fails to save' : 'saves', text);
	}

	/** The writer stays in an editor that says it couldn't save. */
	async leaveEditor() {
		await this.save();
		if (!this.editor || this.editor.hasTyping) return;
		this.tell('leaves the editor');
		await this.editor.draft.close();
		this.editor = null;
	}

	/** A journal that locks takes its editor off the screen, as does a copy that can't be opened. */
	async followLock() {
		const journalId = this.editor?.draft.journalId;
		if (!this.world.passphrases.has(journalId)) return;
		const { database, gate } = this.device.account;
		const lock = await database.read((queries) => requireLock(queries, journalId));
		if (!gate.passFor(lock) || this.editor.draft.state.getState().sealedError)
			await this.leaveEditor();
	}

	async enterEditor(open: () => Promise<OpenDraft>) {
		await this.leaveEditor();
		if (this.editor) return;
		this.editor = new Editor(await open(), this.world.oracle);
		// Locking or unlocking saves unasked.
		this.stopWatchingGate?.();
		this.stopWatchingGate = this.device.account.gate.unlocked.subscribe(() => this.save());
		const { entryId, journalId } = this.editor.draft;
		const place = `${this.world.nameOf(entryId)} in ${this.world.nameOf(journalId)}`;
		this.tell('opens an entry', `${place}, showing “${this.editor.text}”`);
	}

	async resolve(conflict: Conflict, resolution: Resolution) {
		const [mine, other] = [conflict.mine, conflict.other].map(
			(side) => side.fields?.body ?? null,
		);
		this.tell(
			`keeps ${resolution}`,
			`(mine ${mine ?? 'deleted'}, other ${other ?? 'deleted'})`,
		);
		const [ours, theirs] = [conflict.mine, conflict.other].map(
			(side) => side.fields?.photos ?? [],
		);
		if (resolution !== 'both') this.world.giveUp(xorBy(ours, theirs, ({ id }) => id));
		try {
			await resolveConflict(this.device.account, conflict, resolution);
		} catch (error) {
			if (error instanceof ConflictChangedError)
				return this.tell('finds the conflict changed');
			throw error;
		}
		const [kept, dropped] = resolution === 'mine' ? [mine, other] : [other, mine];
		if (resolution !== 'both' && dropped !== null) this.world.oracle.replace(dropped, kept);
	}
}
