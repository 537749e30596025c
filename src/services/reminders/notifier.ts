import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { NotificationPermission, Schedule } from '@/ports/notifications';

import type { Context } from '../account/context';
import type { ReadonlyStore } from '../store';
import { coalesce, createTurns } from '../turns';
import { listReminders, schedulesOf } from './reminders';

export interface NotifierState {
	/** Null until it has been read. */
	readonly permission: NotificationPermission | null;
	/** The system didn't take the schedules at the last try. */
	readonly hasFailed: boolean;
	/** A reminder was tapped, and its entry is still to be opened. */
	readonly hasTap: boolean;
}

/** Keeps the system's notifications in step with the stored reminders. */
export interface Notifier {
	readonly state: ReadonlyStore<NotifierState>;
	/** Reads the permission and schedules everything afresh. */
	readonly renew: () => Promise<void>;
	readonly askPermission: () => Promise<void>;
	/** True once for each tap. */
	takeTap(): boolean;
	/** Leaves the schedules in place: only signing out removes them. */
	stop(): Promise<void>;
}

export function startNotifier(context: Context): Notifier {
	const { notifications, lifecycle } = context.ports;
	const state = createStore<NotifierState>(() => ({
		permission: null,
		hasFailed: false,
		hasTap: false,
	}));
	const fail = (): void => state.setState({ hasFailed: true });
	const inTurn = createTurns();
	let handedOver: readonly Schedule[] | null = null;

	async function handOver(isForced: boolean): Promise<void> {
		const schedules = (await listReminders(context)).flatMap(schedulesOf);
		if (!isForced && isEqual(schedules, handedOver)) return;
		state.setState({ permission: await notifications.permission() });
		handedOver = null;
		await notifications.schedule(schedules);
		handedOver = schedules;
		state.setState({ hasFailed: false });
	}
	const follow = coalesce(inTurn, () => handOver(false).catch(fail));
	const renew = coalesce(inTurn, () => handOver(true).catch(fail));

	void renew();
	const subscriptions = [
		notifications.onTap(() => state.setState({ hasTap: true })),
		context.changes.subscribe((source) => {
			if (source === 'edit' || source === 'other-tab') void follow();
		}),
		// Meanwhile the permission may have changed, or the time zone, which Android's alarms ignore.
		lifecycle.onChange((phase) => {
			if (phase === 'active') void renew();
		}),
	];

	return {
		state,
		renew,
		async askPermission() {
			if (state.getState().permission === 'granted') return;
			await context.presence.whileAway(notifications.requestPermission).then(renew, fail);
		},
		takeTap() {
			const { hasTap } = state.getState();
			state.setState({ hasTap: false });
			return hasTap;
		},
		stop() {
			subscriptions.forEach((cancel) => cancel());
			return inTurn(() => Promise.resolve());
		},
	};
}
