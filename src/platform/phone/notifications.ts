import { openSettings } from 'expo-linking';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications, Schedule } from '@/ports/notifications';

const CHANNEL_ID = 'reminders';

/** Android shows no permission prompt until the app has a channel. */
async function ensureChannel(): Promise<void> {
	if (Platform.OS !== 'android') return;
	await System.setNotificationChannelAsync(CHANNEL_ID, {
		name: 'Reminders',
		importance: System.AndroidImportance.HIGH,
	});
}

/** Turning off the channel silences every reminder, while the app's permission stays granted. */
async function isChannelOff(): Promise<boolean> {
	if (Platform.OS !== 'android') return false;
	const channel = await System.getNotificationChannelAsync(CHANNEL_ID);
	return channel?.importance === System.AndroidImportance.NONE;
}

function triggerOf({ weekday, hour, minute }: Schedule): System.NotificationTriggerInput {
	const { DAILY, WEEKLY } = System.SchedulableTriggerInputTypes;
	const time = { channelId: CHANNEL_ID, hour, minute };
	// Expo numbers weekdays from 1.
	return weekday === null
		? { ...time, type: DAILY }
		: { ...time, type: WEEKLY, weekday: weekday + 1 };
}

/** An identifier that is scheduled again replaces itself, so a reminder is never left unscheduled. */
async function schedule(schedules: readonly Schedule[]): Promise<void> {
	for (const { identifier } of await System.getAllScheduledNotificationsAsync()) {
		if (!schedules.some(({ id }) => id === identifier))
			await System.cancelScheduledNotificationAsync(identifier);
	}
	if (schedules.length > 0) await ensureChannel();
	for (const one of schedules) {
		await System.scheduleNotificationAsync({
			identifier: one.id,
			content: { title: one.title, body: one.body, sound: true },
			trigger: triggerOf(one),
		});
	}
}

export function createNotifications(): Notifications {
	const showing = {
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	};
	// Without a handler, nothing is shown while the app is open.
	System.setNotificationHandler({ handleNotification: () => Promise.resolve(showing) });
	let lastTap: string | undefined;
	let hasAsked = false;

	return {
		async permission() {
			if (await isChannelOff()) return 'denied';
			const { status, canAskAgain } = await System.getPermissionsAsync();
			// Android 13 and later say "denied" before the writer has ever been asked.
			const isOpen = status === System.PermissionStatus.DENIED && canAskAgain && !hasAsked;
			return isOpen ? 'undetermined' : status;
		},
		async requestPermission() {
			await ensureChannel();
			await System.requestPermissionsAsync();
			hasAsked = true;
		},
		openSettings,
		schedule,
		async clear() {
			await System.cancelAllScheduledNotificationsAsync();
			await System.dismissAllNotificationsAsync();
		},
		onTap(listener) {
			function report(response: System.NotificationResponse | null): void {
				if (!response) return;
				System.clearLastNotificationResponse();
				// The tap that starts the app can come both as the last response and as an event.
				const tap = `${response.notification.request.identifier} ${response.notification.date}`;
				if (tap !== lastTap) listener();
				lastTap = tap;
			}
			const subscription = System.addNotificationResponseReceivedListener(report);
			report(System.getLastNotificationResponse());
			return () => subscription.remove();
		},
	};
}
