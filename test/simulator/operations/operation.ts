import type { Tab } from '../tab';

export interface Operation {
	/** How often it comes up, beside the others. */
	weight: number;
	/** In a history with one writer at a time, the tab first takes over from the last writer. */
	isWriting?: boolean;
	/** Left out of histories with one writer at a time, since it may rightly cause a conflict. */
	canCauseConflict?: boolean;
	/** `choice` is a random whole number. An operation with nothing to act on does nothing. */
	run(tab: Tab, choice: number): unknown;
}

export type Operations = Record<string, Operation>;

export function choose<Item>(items: readonly Item[], choice: number): Item | undefined {
	return items[choice % items.length];
}
