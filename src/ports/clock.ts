import type { Cancel } from './cancel';

export interface Clock {
	/** Wall-clock milliseconds since 1970. For display and dates only: it can be wrong, and jump. */
	now(): number;
	/** Minutes that this device's time zone is ahead of UTC at the given instant. */
	utcOffsetMinutes(at: number): number;
	after(milliseconds: number, callback: () => void): Cancel;
}
