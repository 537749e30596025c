import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { systemClock } from '@/platform/common/clock';

import { createPhone, EMAIL } from '../support/phone';

const TEXT = 'The tide was out, so we walked to the island.';

async function phoneWithJournal(ports = {}) {
	const phone = createPhone({ ports });
	await phone.launch();
	await phone.signIn();
	await phone.press('New journal');
	await phone.fill('Journal title', 'Daily');
	await phone.press('Save');
	return phone;
}

test('writing done offline outlives the app, and syncs when the connection returns', async () => {
	const phone = await phoneWithJournal();
	await phone.setOnline(false);
	await phone.press(/^Daily/);
	await phone.press('New entry');
	await phone.fill('Entry title', 'Low tide');
	await phone.fill('Entry text', TEXT);
	await phone.moveTo('background');
	await phone.quit();

	await phone.launch();
	await phone.press(/^Daily/);
	expect(await screen.findByRole('button', { name: /^Low tide/ })).toBeOnTheScreen();
	expect(screen.getByText('pending')).toBeOnTheScreen();
	expect(phone.cloud.records(EMAIL).filter(({ kind }) => kind === 'entry')).toEqual([]);

	await phone.setOnline(true);
	await waitFor(() => expect(screen.getByText('synced')).toBeOnTheScreen());
	expect(phone.cloud.records(EMAIL)).toMatchObject([
		{ data: { title: 'Daily' } },
		{ data: { title: 'Low tide', body: TEXT } },
	]);
});

test('going to the background saves and sends what was just typed', async () => {
	// With no timers, neither autosave nor the sync after a pause can do it instead.
	const phone = await phoneWithJournal({ clock: { ...systemClock, after: () => noop } });
	await phone.press(/^Daily/);
	await phone.press('New entry');
	await phone.fill('Entry text', TEXT);
	await phone.moveTo('background');

	await waitFor(() =>
		expect(phone.cloud.records(EMAIL).at(-1)?.data).toMatchObject({ body: TEXT }),
	);
});
