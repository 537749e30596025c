import type { Clock } from '@/ports/clock';

export const systemClock: Clock = {
	now: () => Date.now(),
	// Negating would give -0 in UTC, which doesn't equal the 0 that comes back from JSON.
	utcOffsetMinutes: (at) => 0 - Math.round(new Date(at).getTimezoneOffset()),
	after(milliseconds, callback) {
		const timer = setTimeout(callback, milliseconds);
		return () => clearTimeout(timer);
	},
};
