import { millisecondsInMinute } from 'date-fns/constants';
import { noop } from 'es-toolkit';

import type { Cancel } from '@/ports/cancel';
import type { Clock } from '@/ports/clock';
import type { Schedule } from '@/ports/notifications';

/** Covers a hidden tab's slowed timers, a short sleep, and the hour that summer time skips. */
const LATEST_MINUTES = 90;

function isDueAt(wallMinute: number, { weekday, hour, minute }: Schedule): boolean {
	const wall = new Date(wallMinute * millisecondsInMinute);
	const isOnDay = weekday === null || weekday === wall.getUTCDay();
	return isOnDay && hour === wall.getUTCHours() && minute === wall.getUTCMinutes();
}

/** A browser schedules nothing itself, so this looks at the wall clock each minute. Gives a setter. */
export function createAlarmClock(
	clock: Clock,
	ring: (schedule: Schedule, wallMinute: number) => void,
): (schedules: readonly Schedule[]) => void {
	let schedules: readonly Schedule[] = [];
	let checked = 0;
	let cancelTimer: Cancel = noop;

	function ringDue(): void {
		const now =
			Math.floor(clock.now() / millisecondsInMinute) + clock.utcOffsetMinutes(clock.now());
		for (let minute = Math.max(checked, now - LATEST_MINUTES) + 1; minute <= now; minute++) {
			for (const schedule of schedules) if (isDueAt(minute, schedule)) ring(schedule, minute);
		}
		// The hour that repeats when summer time ends rings only once.
		const isRepeat = now < checked && now >= checked - LATEST_MINUTES;
		if (!isRepeat) checked = now;
	}

	function set(next: readonly Schedule[]): void {
		ringDue();
		schedules = next;
		cancelTimer();
		if (next.length > 0)
			cancelTimer = clock.after(
				millisecondsInMinute - (clock.now() % millisecondsInMinute),
				() => set(next),
			);
	}

	return set;
}
