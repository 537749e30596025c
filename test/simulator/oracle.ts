/** A writer who had the text `from` in front of them put `to` in its place. Null is a deletion. */
export interface Replacement {
	from: string;
	to: string | null;
}

/**
 * What the writers did, as they would tell it. Every text is unique, so this needs no ids, versions
 * or rules of sync.
 */
export class Oracle {
	/** What is left if each act follows the one before, as with one writer at a time. */
	readonly latest = new Set<string>();
	private readonly saved = new Set<string>();
	private readonly replacements = new Set<Replacement>();

	save(text: string) {
		this.saved.add(text);
		this.latest.add(text);
	}

	replace(from: string, to: string | null) {
		const replacement = { from, to };
		this.latest.delete(from);
		if (to !== null) this.save(to);
		if (from !== to) this.replacements.add(replacement);
		return replacement;
	}

	/** A replacement that its writer took back no longer accounts for the text. */
	takeBack(replacement: Replacement) {
		this.replacements.delete(replacement);
	}

	/** Saved texts from which no chain of replacements leads to a deletion or to a text still there. */
	lost(present: readonly string[]) {
		return [...this.saved].filter((text) => {
			const heirs = new Set<string | null>([text]);
			for (const heir of heirs) {
				if (heir === null || present.includes(heir)) return false;
				for (const { to } of this.replacementsOf(heir)) heirs.add(to);
			}
			return true;
		});
	}

	private replacementsOf(text: string) {
		return [...this.replacements].filter(({ from }) => from === text);
	}
}
