import { createNanoEvents } from 'nanoevents';

import type { AppPhase, Lifecycle } from '@/ports/lifecycle';

/** No event says that the writer chose to stay. A page still running after this long has stayed. */
const STAYED_AFTER_MS = 1000;
/** A screen reader sends only `click`, and dictation only `input`. */
const PRESS_EVENTS = ['keydown', 'pointerdown', 'click', 'input'];
const INPUT_EVENTS = [...PRESS_EVENTS, 'pointermove', 'wheel'];

export function createLifecycle(): Lifecycle {
	const events = createNanoEvents<{
		change: (phase: AppPhase) => void;
		input: (isPress: boolean) => void;
	}>();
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
	for (const type of INPUT_EVENTS)
		window.addEventListener(type, () => events.emit('input', PRESS_EVENTS.includes(type)), {
			capture: true,
			passive: true,
		});

	return {
		onChange: (listener) => events.on('change', listener),
		onInput: (listener) => events.on('input', listener),
		holdExit() {
			const hold = Symbol();
			holds.add(hold);
			return () => holds.delete(hold);
		},
	};
}
