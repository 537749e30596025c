import { act, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { createPhone } from '../support/phone';

test('a dialog above a sheet closes with it, and is no second modal on iOS', async () => {
	const phone = createPhone();
	await phone.launch();
	await phone.signIn();
	for (const name of ['Settings', /^Reminders/, 'New reminder']) await phone.press(name);
	await phone.fill('Message', 'Unsaved');
	const modals = () => screen.UNSAFE_queryAllByType(Modal);
	expect(modals()[0].props.supportedOrientations).toContain('landscape');

	// This is how Android's Back reaches a sheet.
	await act(async () => modals()[0].props.onRequestClose());
	expect(modals().length).toBe(Platform.OS === 'ios' ? 1 : 2);
	await phone.press(/^Discard/);
	expect(modals().length).toBe(0);
});
