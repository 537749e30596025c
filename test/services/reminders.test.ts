import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { createAlarmClock } from '@/platform/browser/alarm-clock';
import { deleteReminder, listReminders, saveReminder } from '@/services/reminders/reminders';

import { createManualClock } from '../support/manual-clock';
import { beginStory } from '../support/story';

const HOUR = 3_600_000;
const SIX_DAYS = { time: '21:00', weekdays: range(1, 7), message: '', enabled: true };

const scheduled = ({ hardware }) =>
	expect.poll(
		() => hardware.notifications.schedules.map(({ weekday, hour }) => `${weekday} at ${hour}`),
		{ timeout: 10_000 },
	);

test('a reminder keeps its schedules through relaunches and edits, until it is off', async () => {
	const { a } = await beginStory();
	await saveReminder(a.account, SIX_DAYS);
	for (let launches = 0; launches < 6; launches++) {
		await scheduled(a).toEqual(range(1, 7).map((day) => `${day} at 21`));
		if (launches % 2 === 0) a.hardware.notifications.schedules = [];
		await a.relaunch();
	}
	const [{ id }] = await listReminders(a.account);
	await saveReminder(a.account, { ...SIX_DAYS, time: '08:00' }, id);
	await scheduled(a).toEqual(range(1, 7).map((day) => `${day} at 8`));
	await saveReminder(a.account, { ...SIX_DAYS, enabled: false }, id);
	await scheduled(a).toEqual([]);
	await saveReminder(a.account, { ...SIX_DAYS, weekdays: range(7) }, id);
	await scheduled(a).toEqual(['null at 21']);
	await deleteReminder(a.account, id);
	await scheduled(a).toEqual([]);
});

test('"Forgot PIN" and an expired sign-in keep reminders, and signing out removes them', async () => {
	const { a, email, backend } = await beginStory();
	await saveReminder(a.account, SIX_DAYS);
	async function expire() {
		await backend.advanceDays(400);
		await a.sync();
	}
	for (const end of [() => a.client.forgetPin(), expire]) {
		await end();
		await expect.poll(() => a.client.state.getState().status).toBe('signed-out');
		await scheduled(a).toHaveLength(6);
		await a.signIn(email);
		expect(await listReminders(a.account)).toMatchObject([SIX_DAYS]);
	}
	await a.client.signOut();
	expect(a.hardware.notifications.schedules).toEqual([]);
});

test('a reminder that is incomplete, too long or one too many is refused', async () => {
	const { a } = await beginStory();
	const save = (changes = {}) => saveReminder(a.account, { ...SIX_DAYS, ...changes });
	await expect(save({ weekdays: [] })).rejects.toThrow('at least one day');
	await expect(save({ message: 'a'.repeat(81) })).rejects.toThrow('up to 80 characters');
	for (let count = 0; count < 10; count++) await save({ message: '🌙'.repeat(80) });
	await expect(save({ weekdays: range(5) })).rejects.toThrow('up to 64');
	await save({ weekdays: range(4) });
	await scheduled(a).toHaveLength(64);
});

test('a failure to schedule is reported, and mended on the next return', async () => {
	const { a } = await beginStory();
	vi.spyOn(a.hardware.notifications.port, 'schedule').mockRejectedValueOnce(new Error('Busy'));
	await saveReminder(a.account, SIX_DAYS);
	await expect.poll(a.account.notifier.state.getState).toMatchObject({ hasFailed: true });
	a.run.setPhase('active');
	await scheduled(a).toHaveLength(6);
	expect(a.account.notifier.state.getState().hasFailed).toBe(false);
});

test('in a browser, 21:00 stays 21:00 after a flight and after a clock change', () => {
	const clock = createManualClock(Date.parse('2026-06-15T10:00:00Z'));
	const rung = [];
	const setAlarms = createAlarmClock(clock, () =>
		rung.push(new Date(clock.now()).toISOString().slice(8, 16)),
	);
	setAlarms(
		[1, 2, 3].map((weekday) => ({ id: '', title: '', body: '', weekday, hour: 21, minute: 0 })),
	);
	clock.advance(24 * HOUR);
	clock.offsetMinutes = 345;
	clock.advance(24 * HOUR);
	clock.jump(-3 * HOUR);
	clock.advance(72 * HOUR);
	expect(rung).toEqual(['15T21:00', '16T15:15', '17T15:15']);
});

test('in a browser, a time in the hour that summer time repeats rings once', () => {
	const clock = createManualClock(Date.parse('2026-10-25T00:00:00Z'));
	clock.offsetMinutes = 120;
	const ring = vi.fn();
	createAlarmClock(
		clock,
		ring,
	)([{ id: '', title: '', body: '', weekday: null, hour: 2, minute: 30 }]);
	clock.advance(HOUR - 1);
	clock.offsetMinutes = 60;
	clock.advance(2 * HOUR);
	expect(ring).toHaveBeenCalledOnce();
});
