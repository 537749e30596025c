import { noop } from 'es-toolkit';

import type { NotificationPermission, Notifications, Schedule } from '@/ports/notifications';

/** The system's notifications, which outlast the app. */
export function createMemoryNotifications() {
	const system = {
		permission: 'granted' as NotificationPermission,
		schedules: [] as readonly Schedule[],
	};
	const port: Notifications = {
		permission: async () => system.permission,
		requestPermission: async () => undefined,
		schedule: async (schedules) => void (system.schedules = schedules),
		clear: async () => void (system.schedules = []),
		onTap: () => noop,
	};
	return Object.assign(system, { port });
}
