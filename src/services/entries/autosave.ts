import type { Ports } from '@/ports';
import type { Cancel } from '@/ports/cancel';

const PAUSE_MS = 500;
const LONGEST_WAIT_MS = 2000;

export interface Autosave {
	/** There is something to save. */
	request(): void;
	/** Nothing is left to save. */
	cancel(): void;
}

/** Saves at each pause in typing, and every two seconds when there is none. */
export function createAutosave({ clock, lifecycle }: Ports, save: () => void): Autosave {
	let cancelPause: Cancel | undefined;
	let cancelDeadline: Cancel | undefined;
	let releaseExit: Cancel | undefined;

	function clearTimers(): void {
		cancelPause?.();
		cancelDeadline?.();
		cancelDeadline = undefined;
	}

	function fire(): void {
		clearTimers();
		save();
	}

	return {
		request() {
			cancelPause?.();
			cancelPause = clock.after(PAUSE_MS, fire);
			cancelDeadline ??= clock.after(LONGEST_WAIT_MS, fire);
			releaseExit ??= lifecycle.holdExit();
		},
		cancel() {
			clearTimers();
			releaseExit?.();
			releaseExit = undefined;
		},
	};
}
