import { noop } from 'es-toolkit';

import type { Cancel } from '@/ports/cancel';
import type { Clock } from '@/ports/clock';
import type { Schedule } from '@/ports/notifications';

const MINUTE_MS = 60_000;
/** Covers a hidden tab's slowed timers, a short sleep, and the hour that summer time skips. */
const LATEST_MINUTES = 90;

function isDueAt(wallMinute: number, { weekday, hour, minute }: Schedule): boolean {
	const wall = new Date(wallMinute * MINUTE_MS);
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
		const now = Math.floor(clock.now() / MINUTE_MS) + clock.utcOffsetMinutes(clock.now());
		for (let minute = Math.max(checked, now - LATEST_MINUTES) + 1; minute <= now; minute++) {
			for (const schedule of schedules) if (isDueAt(minute, schedule)) ring(schedule, minute);
		}
		checked = now;
	}

	function set(next: readonly Schedule[]): void {
		ringDue();
		schedules = next;
		cancelTimer();
		if (next.length > 0)
			cancelTimer = clock.after(MINUTE_MS - (clock.now() % MINUTE_MS), () => set(next));
	}

	return set;
}
