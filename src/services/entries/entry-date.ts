import { UTCDate } from '@date-fns/utc';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '@/ports/clock';

export interface EntryMoment {
	readonly entryDate: string;
	readonly utcOffsetMinutes: number;
}

export function currentMoment(clock: Clock): EntryMoment {
	const now = clock.now();
	return {
		entryDate: new Date(now).toISOString(),
		utcOffsetMinutes: clock.utcOffsetMinutes(now),
	};
}

/** The time on the writer's wall, as a date that date-fns formats the same in every time zone. */
export function wallClockOf({ entryDate, utcOffsetMinutes }: EntryMoment): UTCDate {
	return new UTCDate(Date.parse(entryDate) + utcOffsetMinutes * millisecondsInMinute);
}

/** The moment at which the wall shows this time in this device's zone. */
export function momentAt(clock: Clock, wallClock: UTCDate): EntryMoment {
	const wall = wallClock.getTime();
	const utcOffsetMinutes = clock.utcOffsetMinutes(
		wall - clock.utcOffsetMinutes(wall) * millisecondsInMinute,
	);
	return {
		entryDate: new Date(wall - utcOffsetMinutes * millisecondsInMinute).toISOString(),
		utcOffsetMinutes,
	};
}
