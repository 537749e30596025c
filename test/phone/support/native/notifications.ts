import { setImmediate } from 'node:timers/promises';

import { millisecondsInMinute as MINUTE } from 'date-fns/constants';

const nativeModule = <Methods extends object>(methods: Methods) =>
	Object.assign(
		new globalThis.expo.NativeModule(),
		{ __expo_module_name__: 'notifications' },
		methods,
	);

const fresh = () => ({
	status: 'undetermined',
	/** What the writer says to the permission prompt. */
	answer: 'granted',
	channels: new Map(),
	scheduled: new Map(),
	shown: [],
	lastResponse: null,
});

/** Expo's Sunday is 1. */
const isDue = ({ type, weekday, hour, minute }, wall: Date) =>
	hour === wall.getHours() &&
	minute === wall.getMinutes() &&
	(type === 'daily' || weekday === wall.getDay() + 1);

export const notificationCentre = {
	...fresh(),
	erase: () => void Object.assign(notificationCentre, fresh()),
	/** A scheduled request comes due while the app is open. */
	deliver(request) {
		handler.emit('onHandleNotification', {
			id: request.identifier,
			notification: { request, date: Date.now() },
		});
	},
	async deliverSince(from: number) {
		for (let at = from - (from % MINUTE) + MINUTE; at <= Date.now(); at += MINUTE) {
			for (const request of notificationCentre.scheduled.values())
				if (isDue(request.trigger, new Date(at))) notificationCentre.deliver(request);
		}
		// The app's handler has its say.
		await setImmediate();
	},
	tap(request, date = Date.now()) {
		notificationCentre.lastResponse = { notification: { request, date } };
		emitter.emit('onDidReceiveNotificationResponse', notificationCentre.lastResponse);
	},
};

const handler = nativeModule({
	async handleNotificationAsync(id, { shouldShowBanner }) {
		if (shouldShowBanner) notificationCentre.shown.push(notificationCentre.scheduled.get(id));
	},
});

const emitter = nativeModule({
	getLastNotificationResponse: () => notificationCentre.lastResponse,
	clearLastNotificationResponse: () => void (notificationCentre.lastResponse = null),
});

/** Android reports "denied" until notifications are allowed, asked for or not. */
function permission() {
	const { status } = notificationCentre;
	const canAskAgain = status === 'undetermined';
	return {
		status: canAskAgain && process.env.EXPO_OS === 'android' ? 'denied' : status,
		canAskAgain,
	};
}

export const NOTIFICATION_MODULES = {
	ExpoNotificationChannelManager: {
		setNotificationChannelAsync: async (id, channel) =>
			void notificationCentre.channels.set(id, channel),
		getNotificationChannelAsync: async (id) => notificationCentre.channels.get(id) ?? null,
	},
	ExpoNotificationChannelGroupManager: {},
	ExpoNotificationsEmitter: emitter,
	ExpoNotificationsHandlerModule: handler,
	ExpoNotificationPermissionsModule: {
		getPermissionsAsync: async () => permission(),
		async requestPermissionsAsync() {
			if (notificationCentre.status === 'undetermined')
				notificationCentre.status = notificationCentre.answer;
			return permission();
		},
	},
	ExpoNotificationPresenter: {
		dismissAllNotificationsAsync: async () => void (notificationCentre.shown = []),
	},
	ExpoNotificationScheduler: {
		getAllScheduledNotificationsAsync: async () => [...notificationCentre.scheduled.values()],
		async scheduleNotificationAsync(identifier, content, trigger) {
			notificationCentre.scheduled.set(identifier, { identifier, content, trigger });
			return identifier;
		},
		cancelScheduledNotificationAsync: async (identifier) =>
			void notificationCentre.scheduled.delete(identifier),
		cancelAllScheduledNotificationsAsync: async () => notificationCentre.scheduled.clear(),
	},
};
