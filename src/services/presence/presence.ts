import { createNanoEvents } from 'nanoevents';
import { createStore } from 'zustand/vanilla';

import type { Ports } from '@/ports';
import type { Cancel } from '@/ports/cancel';
import type { AppPhase } from '@/ports/lifecycle';

import type { ReadonlyStore } from '../store';
import { watchIdleness } from './idleness';
import { LONGEST_ABSENCE_MS, startStopwatch, type Stopwatch } from './stopwatch';

const LONGEST_ERRAND_MS = 2 * 60_000;

/** Decides when the writer has left, for every lock. */
export interface Presence {
	/** On a return it changes only after the locks have had their say. */
	readonly phase: ReadonlyStore<AppPhase>;
	/** Says how long the writer has been gone: as they leave, now and then, and as they return. */
	onAbsence(listener: (milliseconds: number) => void): Cancel;
	/** Runs a picker, the camera or a system prompt, which for two minutes doesn't count as leaving. */
	readonly whileAway: <Result>(work: () => Promise<Result>) => Promise<Result>;
	stop(): void;
}

interface Absence {
	readonly leftAt: number;
	readonly excusedMs: number;
	readonly stopwatch: Stopwatch;
}

export function startPresence(ports: Ports): Presence {
	const { clock, lifecycle } = ports;
	const phase = createStore<AppPhase>(() => 'active');
	const events = createNanoEvents<{ absence: (milliseconds: number) => void }>();
	const errands = new Set<{ readonly startedAt: number }>();
	let absence: Absence | null = null;

	// Settled on leaving, because Android hands over a picker's result before it reports the return.
	function beginAbsence(): Absence {
		const leftAt = clock.now();
		const allowances = [...errands]
			.filter(({ startedAt }) => startedAt <= leftAt)
			.map(({ startedAt }) => startedAt + LONGEST_ERRAND_MS - leftAt);
		const stopwatch = startStopwatch(clock, report);
		return { leftAt, excusedMs: Math.max(0, ...allowances), stopwatch };
	}

	function report(): void {
		if (!absence) return;
		const elapsed = clock.now() < absence.leftAt ? Infinity : absence.stopwatch.elapsed();
		if (elapsed >= absence.excusedMs) events.emit('absence', elapsed);
	}

	function endAbsence(): void {
		absence?.stopwatch.stop();
		absence = null;
	}

	const stopFollowing = lifecycle.onChange((next) => {
		if (next === 'background') absence ??= beginAbsence();
		report();
		if (next === 'active') endAbsence();
		phase.setState(next);
	});
	const stopWatching = watchIdleness(ports, () => events.emit('absence', LONGEST_ABSENCE_MS));

	return {
		phase,
		onAbsence: (listener) => events.on('absence', listener),
		async whileAway(work) {
			const errand = { startedAt: clock.now() };
			errands.add(errand);
			try {
				return await work();
			} finally {
				errands.delete(errand);
			}
		},
		stop() {
			stopFollowing();
			stopWatching();
			endAbsence();
		},
	};
}
