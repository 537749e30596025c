import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { addMinutes, format } from 'date-fns';
import { Linking } from 'react-native';

import { notificationCentre } from '../support/native/notifications';
import { createPhone } from '../support/phone';

const scheduled = () => [...notificationCentre.scheduled.values()];

async function signedInPhone() {
	const phone = createPhone();
	await phone.launch();
	await phone.signIn();
	return phone;
}

async function addReminder(phone, time: string, daysOff: string[] = []) {
	for (const name of ['Settings', /^Reminders/, 'New reminder', ...daysOff])
		await phone.press(name);
	await phone.fill('Time', time);
	await phone.fill('Message', 'How was today?');
	await phone.press('Save');
	await waitFor(() => expect(scheduled()).not.toEqual([]));
}

test('a reminder set offline arrives, and a tap, warm or cold, opens one new entry', async () => {
	const phone = await signedInPhone();
	for (const title of ['Daily', 'Dreams']) {
		await phone.press('New journal');
		await phone.fill('Journal title', title);
		await phone.press('Save');
	}
	await phone.press(/^Dreams/);
	await phone.press('Back');
	await phone.setOnline(false);
	const due = addMinutes(Date.now(), 2);
	await addReminder(phone, format(due, 'HH:mm'));
	const [request] = scheduled();
	expect(notificationCentre.status).toBe('granted');
	expect(scheduled()).toMatchObject([
		{ trigger: { type: 'daily', hour: due.getHours(), minute: due.getMinutes() } },
	]);

	await act(async () => notificationCentre.deliver(request));
	expect(notificationCentre.shown).toMatchObject([{ content: { body: 'How was today?' } }]);
	await act(async () => notificationCentre.tap(request));
	await phone.fill('Entry text', 'Warm');
	await phone.moveTo('background');
	await phone.quit();

	notificationCentre.tap(request, 1);
	await phone.launch();
	await phone.fill('Entry text', 'Cold');
	await act(async () => notificationCentre.tap(request, 1));
	await phone.press('Back');
	expect(await screen.findByRole('button', { name: /^Dreams.*2 entries/ })).toBeOnTheScreen();
});

test('a launch rebuilds dropped schedules, and a revoked permission shows the banner', async () => {
	const phone = await signedInPhone();
	await addReminder(phone, '9 pm', ['Sunday']);
	await phone.quit();
	notificationCentre.scheduled.clear();
	notificationCentre.status = 'denied';

	await phone.launch();
	// Expo's Monday is 2. A trigger has no date or zone, so it goes by the phone's wall clock.
	const triggers = [2, 3, 4, 5, 6, 7].map((weekday) => ({
		trigger: { type: 'weekly', weekday, hour: 21, minute: 0 },
	}));
	await waitFor(() => expect(scheduled()).toMatchObject(triggers));
	for (const name of ['Settings', /^Reminders/, 'Open Settings']) await phone.press(name);
	expect(Linking.openSettings).toHaveBeenCalled();
});

test('a tap waits for the PIN, and then for the journal’s password', async () => {
	const phone = await signedInPhone();
	await phone.press('New journal');
	await phone.fill('Journal title', 'Secret');
	await phone.press('Password');
	await fireEventAsync.changeText(screen.getAllByLabelText('Password').at(-1), 'open sesame');
	await phone.fill('Repeat password', 'open sesame');
	for (const name of ['Save', 'Settings', /^Turn on PIN/, '1', '2', '3', '4', 'Continue'])
		await phone.press(name);
	await phone.fill('PIN', '1234');
	await screen.findByText('Change PIN');
	await phone.moveTo('background');
	await act(async () => notificationCentre.tap({ identifier: 'evening', content: {} }));
	await phone.moveTo('active');

	const editor = () => screen.queryByLabelText('Entry text', { includeHiddenElements: true });
	expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
	expect(editor()).toBeNull();
	await phone.fill('PIN', '1234');
	await phone.fill('Password', 'open sesame');
	expect(editor()).toBeNull();
	await phone.press('Unlock');
	await waitFor(() => expect(editor()).toBeOnTheScreen());
});
