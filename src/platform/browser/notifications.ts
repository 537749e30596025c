import { noop } from 'es-toolkit';

import type { NotificationPermission, Notifications, Schedule } from '@/ports/notifications';
import type { Tabs } from '@/ports/tabs';

import { systemClock } from '../common/clock';
import { createAlarmClock } from './alarm-clock';

const CLEAR_TOPIC = 'clear-notifications';
/** Sent by `public/reminder-taps.js`. */
const TAP_MESSAGE = 'reminder-tapped';

function permission(): NotificationPermission {
	if (!('Notification' in window)) return 'unsupported';
	return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createNotifications(tabs: Tabs): Notifications {
	let listener: (() => void) | null = null;
	let hasUnheardTap = false;
	const shown: Notification[] = [];

	function reportTap(): void {
		hasUnheardTap = listener === null;
		listener?.();
	}

	async function show({ id, title, body }: Schedule, wallMinute: number): Promise<void> {
		// Every tab rings, and the browser shows one notification for a tag.
		const options = { body, tag: `${id}.${wallMinute}` };
		try {
			const notification = new Notification(title, options);
			shown.push(notification);
			notification.onclick = (): void => {
				window.focus();
				notification.close();
				reportTap();
			};
		} catch {
			// A phone's browser lets only the service worker show one.
			const worker = await navigator.serviceWorker.ready;
			await worker.showNotification(title, options);
			shown.push(...(await worker.getNotifications()));
		}
	}

	const setAlarms = createAlarmClock(systemClock, (...due) => void show(...due).catch(noop));

	function clearOwn(): void {
		setAlarms([]);
		for (const notification of shown.splice(0)) notification.close();
	}

	tabs.onAnnounce(CLEAR_TOPIC, clearOwn);
	navigator.serviceWorker?.addEventListener('message', ({ data }) => {
		if (data === TAP_MESSAGE) reportTap();
	});

	return {
		permission: () => Promise.resolve(permission()),
		async requestPermission() {
			if (permission() === 'undetermined') await Notification.requestPermission();
		},
		schedule: (schedules) => Promise.resolve(setAlarms(schedules)),
		clear() {
			tabs.announce(CLEAR_TOPIC);
			return Promise.resolve(clearOwn());
		},
		onTap(next) {
			listener = next;
			if (hasUnheardTap) reportTap();
			return () => {
				if (listener === next) listener = null;
			};
		},
	};
}
