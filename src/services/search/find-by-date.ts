import { millisecondsInDay } from 'date-fns/constants';

import { satisfies } from './criteria';
import { glanceSize, type Hunt, SCANNED_AT_ONCE, type Source } from './hunt';
import { type Dated, MINUTE_MS, minuteOf } from './place';
import type { Stretch } from './searchable';

/** Tries each of a journal's entries in turn, as `read` gives them. */
export function sourceByDate(
	hunt: Hunt,
	read: (before: Dated, limit: number) => Promise<Stretch>,
): Source {
	const { criteria, after } = hunt;
	const end = after ? (after.minute + 1) * MINUTE_MS : criteria.end + millisecondsInDay;
	let before: Dated = { entryTime: end, id: '' };
	let limit = glanceSize(hunt);

	return async () => {
		const { entries, reached } = await read(before, limit);
		const found = entries.filter((entry) => satisfies(entry, criteria));
		if (!reached || reached.entryTime < criteria.start - millisecondsInDay)
			return { found, reached: null };
		before = reached;
		limit = SCANNED_AT_ONCE;
		// Within a minute the order isn't by time, so only the minutes after this one are complete.
		return { found, reached: { minute: minuteOf(reached.entryTime) + 1, sequence: 0 } };
	};
}
