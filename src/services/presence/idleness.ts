import { noop } from 'es-toolkit';

import type { Ports } from '@/ports';
import type { Cancel } from '@/ports/cancel';

import { LONGEST_ABSENCE_MS, startStopwatch } from './stopwatch';

/** A browser stays in sight when the writer walks away from it. A phone turns its screen off. */
export function watchIdleness({ clock, lifecycle }: Ports, onIdle: () => void): Cancel {
	if (!lifecycle.onInput) return noop;
	let quiet = startStopwatch(clock, check);

	function check(): void {
		if (quiet.elapsed() >= LONGEST_ABSENCE_MS) onIdle();
	}

	const stopListening = lifecycle.onInput(() => {
		// After a computer wakes, input can come before the next tick.
		check();
		quiet.stop();
		quiet = startStopwatch(clock, check);
	});
	return () => {
		stopListening();
		quiet.stop();
	};
}
