import { createAlarmClock } from '@/platform/browser/alarm-clock';
import type { Clock } from '@/ports/clock';
import type { NotificationPermission, Notifications, Schedule } from '@/ports/notifications';

/** The system's notifications, which outlast the app. */
export function createMemoryNotifications(clock: Clock) {
	const listeners = new Set<() => void>();
	let hasUnheardTap = false;

	function reportTap() {
		hasUnheardTap = listeners.size === 0;
		listeners.forEach((listener) => listener());
	}

	const system = {
		permission: 'granted' as NotificationPermission,
		/** What the writer says to the permission prompt. */
		answer: 'granted' as NotificationPermission,
		schedules: [] as readonly Schedule[],
		shown: [] as string[],
		tap() {
			system.shown.shift();
			reportTap();
		},
	};
	const setAlarms = createAlarmClock(clock, ({ body }) => system.shown.push(body));

	const port: Notifications = {
		permission: async () => system.permission,
		async requestPermission() {
			if (system.permission === 'undetermined') system.permission = system.answer;
		},
		schedule: async (schedules) => setAlarms((system.schedules = schedules)),
		async clear() {
			setAlarms((system.schedules = []));
			system.shown = [];
		},
		onTap(listener) {
			listeners.add(listener);
			if (hasUnheardTap) reportTap();
			return () => listeners.delete(listener);
		},
	};
	return Object.assign(system, { port });
}
