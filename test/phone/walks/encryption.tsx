import { screen, waitFor } from '@testing-library/react-native';

import { createPhone, EMAIL } from '../support/phone';

const PASSPHRASE = 'seven herons at dusk';

test('an encrypted journal syncs sealed, and is searched only while it is unlocked', async () => {
	const phone = createPhone();
	await phone.launch();
	await phone.signIn();
	await phone.press('New journal');
	await phone.fill('Journal title', 'Secret');
	for (const name of ['Encrypted', 'I understand']) await phone.press(name);
	for (const label of ['Passphrase', 'Repeat passphrase']) await phone.fill(label, PASSPHRASE);
	for (const name of ['Save', /^Secret/, 'New entry']) await phone.press(name);
	await phone.fill('Entry title', 'Café by the beach');
	for (const name of ['Back', 'Back']) await phone.press(name);
	for (const state of ['background', 'active']) await phone.moveTo(state);

	await waitFor(() => expect(phone.cloud.records(EMAIL)).toHaveLength(2));
	expect(JSON.stringify(phone.cloud.records(EMAIL))).not.toContain('beach');
	await phone.press('Search');
	await phone.fill('Search entries', 'cafe');
	await screen.findByText('1 journal excluded (locked)');
	await screen.findByText('No entries match');

	for (const name of ['Journals', /^Secret/]) await phone.press(name);
	await phone.fill('Passphrase', PASSPHRASE);
	await phone.press('Unlock');
	await screen.findByText('Café by the beach');
	for (const name of ['Back', 'Search']) await phone.press(name);
	expect(await screen.findByText('Café by the beach')).toBeOnTheScreen();
});
