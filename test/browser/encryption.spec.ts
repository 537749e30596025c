import { range } from 'es-toolkit';

import vectors from '../fixtures/vectors.json' with { type: 'json' };
import { protect, unlock } from './lock-steps';
import { button, card, nudgeSync, openNewJournal, shareEntry, shown, writeEntry } from './steps';
import { connectToApi } from './support/api';
import { readEveryTable } from './support/device-tables';
import { expect, test } from './support/fixtures';
import { MARKER } from './support/marker-watch';

test('acceptance 7: encrypting leaves no plaintext on the server or in any table, and a second device reads it', async ({
	openDevice,
	backend,
	email,
}) => {
	test.slow();
	const device = await openDevice('A');
	const { page } = device;
	const api = await connectToApi(backend, email);
	async function placesWithMarker() {
		const places = {
			server: JSON.stringify(await api.records()),
			...(await readEveryTable(device)),
		};
		return Object.keys(places).filter((name) => places[name].includes(MARKER));
	}

	await openNewJournal(page);
	await writeEntry(page, MARKER, `${MARKER} by the sea`, [MARKER]);
	await expect(card(page, MARKER)).toContainText('synced');
	const list = page.url();
	const { data } = (await api.records()).at(-1);
	await api.writeEntries(range(1999).map(() => ({ data })));
	await nudgeSync(page);
	await expect(shown(page, '2,000 entries')).toBeVisible();
	expect(await placesWithMarker()).toEqual(expect.arrayContaining(['server', 'records']));

	await page.goto(list);
	await protect(page, 'Encrypted', 'first words');
	await expect(shown(page, 'Encrypting…')).toBeVisible();
	await expect(shown(page, 'Encrypting…')).toBeHidden({ timeout: 90_000 });
	expect(await placesWithMarker()).toEqual([]);

	const { page: second } = await openDevice('B');
	await card(second, 'Daily').click();
	await unlock(second, 'first words');
	await expect(card(second, MARKER).first()).toContainText('by the sea');
});

test('an entry under another passphrase asks for it, and a damaged one can be deleted', async ({
	openDevice,
	backend,
	email,
}) => {
	const { page: a } = await openDevice('A');
	const { page: b, context } = await openDevice('B', { isInstalled: true });
	await shareEntry(a, b);
	await context.setOffline(true);
	await protect(b, 'Encrypted', 'second words');
	await writeEntry(b, 'Swim', 'The water was cold.');
	await button(b, 'Lock now').click();
	await protect(a, 'Encrypted', 'first words');
	const api = await connectToApi(backend, email);
	const walk = async () => (await api.records()).find(({ kind }) => kind === 'entry');
	await expect.poll(async () => (await walk()).data.keyId).not.toBeNull();

	await context.setOffline(false);
	await expect(async () => {
		if (await button(b, 'Unlock').isVisible()) await unlock(b, 'first words');
		await expect(button(b, 'Lock now')).toBeVisible({ timeout: 5000 });
	}).toPass();
	await card(b, 'Needs another passphrase').first().click();
	await button(b, 'Enter passphrase').click();
	await unlock(b, 'second words');
	await expect(b.getByRole('textbox', { name: 'Entry text' })).toHaveValue('The water was cold.');

	const sealed = await walk();
	await api.writeEntries([{ ...sealed, data: { ...sealed.data, body: vectors.entry.sealed } }]);
	await nudgeSync(a);
	await card(a, 'Damaged entry').click();
	await button(a, 'Delete entry').click();
	await button(a, 'Delete').click();
	await expect(button(a, 'New entry')).toBeVisible();
	await expect(card(a, 'Damaged entry')).toBeHidden();
});
