export type Counts = Map<string, number>;
export type Chronicle = ReturnType<typeof createChronicle>;

/** One history in words, and how often each kind of event came up in the whole run. */
export function createChronicle(counts: Counts) {
	const lines: string[] = [];
	const count = (event: string) => void counts.set(event, (counts.get(event) ?? 0) + 1);
	return {
		lines,
		count,
		tell(who: string, event: string, detail = '') {
			count(event);
			lines.push(`${who}: ${event} ${detail}`.trim());
		},
	};
}
