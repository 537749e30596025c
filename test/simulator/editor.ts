import type { OpenDraft } from '@/services/entries/drafts';

import type { Oracle, Replacement } from './oracle';

/** A real draft, which tells the oracle what its writer saw and what the app said it had saved. */
export class Editor {
	private unsaved: { from: string; to: string; undoes?: Replacement } | null = null;
	private lastSaved: Replacement | null = null;

	constructor(
		readonly draft: OpenDraft,
		private readonly oracle: Oracle,
	) {}

	get text() {
		return this.draft.state.getState().fields.body;
	}

	get photos() {
		return this.draft.state.getState().fields.photos;
	}

	get hasTyping() {
		return this.unsaved !== null;
	}

	get canRemove() {
		return this.text !== '' && !this.draft.state.getState().isDeleted;
	}

	type(text: string) {
		this.unsaved = { from: this.unsaved?.from ?? this.text, to: text };
		this.draft.edit({ body: text });
	}

	/** Types the text back to what it was before the last save, if that save is still on screen. */
	typeBack() {
		const undoes = this.lastSaved;
		if (this.unsaved || !undoes?.from || undoes.to !== this.text) return false;
		this.unsaved = { from: this.text, to: undoes.from, undoes };
		this.draft.edit({ body: undoes.from });
		return true;
	}

	/** Call when a save was due. Unless the editor shows an error, the writer takes it as done. */
	trustSave() {
		if (!this.unsaved || this.draft.state.getState().saveError) return;
		const { from, to, undoes } = this.unsaved;
		if (undoes) this.oracle.takeBack(undoes);
		this.lastSaved = this.oracle.replace(from, to);
		this.unsaved = null;
	}

	async save() {
		await this.draft.flush();
		this.trustSave();
	}

	async remove() {
		const { text, oracle } = this;
		const from = this.unsaved?.from ?? text;
		const undo = await this.draft.remove();
		const deletion = oracle.replace(from, null);
		this.unsaved = null;
		return async () => {
			await undo();
			oracle.takeBack(deletion);
			oracle.replace(from, text);
		};
	}
}
