import type { Cancel } from './cancel';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** A notification that repeats at a time on the device's wall clock. */
export interface Schedule {
	readonly id: string;
	/** From 0 for Sunday, or null for every day. */
	readonly weekday: number | null;
	readonly hour: number;
	readonly minute: number;
	readonly title: string;
	readonly body: string;
}

/** Local notifications, which need no network. */
export interface Notifications {
	permission(): Promise<NotificationPermission>;
	requestPermission(): Promise<void>;
	/** Absent in a browser, whose settings no page can open. */
	readonly openSettings?: () => Promise<void>;
	/** Makes these the only schedules, each timed afresh in the current time zone. */
	schedule(schedules: readonly Schedule[]): Promise<void>;
	/** Removes all that is scheduled or showing, for every tab. */
	clear(): Promise<void>;
	/** Reports each tap once, including one that came while no one was listening. */
	onTap(listener: () => void): Cancel;
}
