import { createNanoEvents } from 'nanoevents';

import type { AppPhase, Lifecycle } from '@/ports/lifecycle';

/** No event says that the writer chose to stay. A page still running after this long has stayed. */
const STAYED_AFTER_MS = 1000;

export function createLifecycle(): Lifecycle {
	const events = createNanoEvents<{ change: (phase: AppPhase) => void }>();
	const holds = new Set<symbol>();
	let current: AppPhase | null = null;

	function enter(phase: AppPhase): void {
		if (phase === current) return;
		current = phase;
		events.emit('change', phase);
	}

	function followVisibility(): void {
		enter(document.visibilityState === 'visible' ? 'active' : 'background');
	}

	document.addEventListener('visibilitychange', followVisibility);
	window.addEventListener('pageshow', followVisibility);
	window.addEventListener('pagehide', () => enter('background'));
	window.addEventListener('beforeunload', (event) => {
		enter('inactive');
		if (holds.size > 0) event.preventDefault();
		setTimeout(followVisibility, STAYED_AFTER_MS);
	});

	return {
		onChange: (listener) => events.on('change', listener),
		holdExit() {
			const hold = Symbol();
			holds.add(hold);
			return () => holds.delete(hold);
		},
	};
}
