import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { usePreventScreenCapture } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { systemClock } from '@/platform/common/clock';

import { sensor } from '../support/native/secure-store';
import { createPhone } from '../support/phone';

const LEAVING = Platform.OS === 'ios' ? ['inactive', 'background'] : ['background'];

async function begin() {
	let skew = 0;
	const phone = createPhone({
		ports: { clock: { ...systemClock, now: () => Date.now() + skew } },
	});
	await phone.launch();
	await phone.signIn();

	async function leave() {
		for (const state of LEAVING) await phone.moveTo(state);
	}
	async function returnAfter(seconds: number) {
		skew += 1000 * seconds;
		await phone.moveTo('active');
	}
	async function choosePin() {
		await phone.press('Settings');
		await phone.press(/^Turn on PIN/);
		for (const key of ['1', '2', '3', '4', 'Continue']) await phone.press(key);
		await phone.fill('PIN', '1234');
		await screen.findByText('Change PIN');
	}
	return { ...phone, leave, returnAfter, choosePin };
}

test('the PIN is asked for after its timeout, and five wrong tries lock out for 30 s', async () => {
	const phone = await begin();
	await phone.choosePin();
	await phone.press(/^Lock timeout/);
	await phone.press('After 1 minute');
	await phone.fill('PIN', '1234');
	await waitFor(() => expect(screen.queryAllByText('Immediately').length).toBe(0));
	expect(jest.mocked(usePreventScreenCapture).mock.calls.length > 0).toBe(
		Platform.OS === 'android',
	);

	await phone.moveTo(LEAVING[0]);
	expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
	await phone.leave();
	await phone.returnAfter(30);
	expect(screen.queryByTestId('switcher-cover')).toBeNull();

	await phone.press('Sign out');
	await phone.leave();
	await phone.returnAfter(61);
	expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
	expect(screen.queryByText(/Sign out|Settings/, { includeHiddenElements: true })).toBeNull();

	for (let made = 0; made < 4; made += 1) {
		await phone.fill('PIN', '0000');
		await screen.findByText('Incorrect PIN');
	}
	await phone.quit();
	await phone.launch();
	await phone.fill('PIN', '0000');
	expect(await screen.findByText('Try again in 30 s')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('a journal locks in the background, and its password returns to the typing', async () => {
	const phone = await begin();
	await phone.press('New journal');
	await phone.fill('Journal title', 'Daily');
	await phone.press('Password');
	await fireEventAsync.changeText(screen.getAllByLabelText('Password').at(-1), 'open sesame');
	await phone.fill('Repeat password', 'open sesame');
	await phone.press('Save');
	await phone.press(/^Daily/);
	await phone.press('New entry');
	await phone.fill('Entry text', 'Half a thought');
	await phone.fill('Add tag', 'tid');

	await phone.leave();
	expect(
		screen.queryByDisplayValue('Half a thought', { includeHiddenElements: true }),
	).toBeNull();
	await phone.returnAfter(1);
	await phone.fill('Password', 'open barley');
	await phone.press('Unlock');
	await screen.findByText('Incorrect password');
	await phone.fill('Password', 'open sesame');
	await phone.press('Unlock');
	expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Remove tag tid' })).toBeOnTheScreen();

	await phone.leave();
	await phone.returnAfter(1);
	await screen.findByLabelText('Password');
	await (Platform.OS === 'android' ? phone.pressAndroidBack() : phone.press('Back'));
	expect(await screen.findByLabelText('New journal')).toBeOnTheScreen();
});

test('biometrics open the app, and when they stop working the PIN does', async () => {
	const phone = await begin();
	await phone.choosePin();
	await phone.press(/^Unlock with face/);
	await phone.fill('PIN', '1234');
	await screen.findByText('On');
	await phone.leave();
	expect(screen.getByTestId('switcher-cover')).toBeOnTheScreen();
	expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
	await phone.returnAfter(1);
	await screen.findByText('Change PIN');

	sensor.recognises = false;
	await phone.press('Lock now');
	await screen.findByText('Use your PIN instead.');
	sensor.enrolFace();
	await phone.press('Use face or fingerprint');
	await screen.findByText(/have changed/);
	await phone.fill('PIN', '1234');
	expect(await screen.findByText('Off')).toBeOnTheScreen();
});
