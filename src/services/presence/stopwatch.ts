import type { Clock } from '@/ports/clock';

/** By then every lock has closed, so there is nothing more to time. */
export const LONGEST_ABSENCE_MS = 15 * 60_000;
const TICK_MS = 5000;

export interface Stopwatch {
	elapsed(): number;
	stop(): void;
}

/** Timers stand still while a device sleeps, and its date can be set: the longer reading counts. */
export function startStopwatch(clock: Clock, onTick: () => void): Stopwatch {
	const startedAt = clock.now();
	let ticked = 0;
	let cancel = clock.after(TICK_MS, tick);

	function tick(): void {
		ticked += TICK_MS;
		if (ticked < LONGEST_ABSENCE_MS) cancel = clock.after(TICK_MS, tick);
		onTick();
	}

	return { elapsed: () => Math.max(ticked, clock.now() - startedAt), stop: () => cancel() };
}
