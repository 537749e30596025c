import { minBy } from 'es-toolkit';

interface Timer {
	dueAt: number;
	callback: () => void;
}

export type ManualClock = ReturnType<typeof createManualClock>;

/** Time passes only when a test says so. The wall clock can also be set, as a writer can set it. */
export function createManualClock(start = Date.parse('2026-06-15T10:00:00Z')) {
	const timers = new Set<Timer>();
	let elapsed = 0;

	const clock = {
		offsetMinutes: 0,
		now: () => start + elapsed,
		utcOffsetMinutes: (_at: number) => clock.offsetMinutes,
		after(milliseconds: number, callback: () => void) {
			const timer = { dueAt: elapsed + milliseconds, callback };
			timers.add(timer);
			return () => void timers.delete(timer);
		},
		advance(milliseconds: number) {
			const end = elapsed + milliseconds;
			for (;;) {
				const next = minBy([...timers], (timer) => timer.dueAt);
				if (!next || next.dueAt > end) break;
				timers.delete(next);
				elapsed = next.dueAt;
				next.callback();
			}
			elapsed = end;
		},
		/** Moves the wall clock alone. */
		jump(milliseconds: number) {
			start += milliseconds;
		},
	};
	return clock;
}
