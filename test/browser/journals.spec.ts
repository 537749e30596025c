import { button, field, openNewJournal, shown, writeEntry } from './steps';
import { expect, test } from './support/fixtures';

test('a journal is renamed, asks before dropping changes, and is deleted by typing', async ({
	openDevice,
}) => {
	const { page } = await openDevice('A');
	await openNewJournal(page);
	await writeEntry(page, 'Walk', 'To the pier.');
	await button(page, 'Edit journal').click();
	await field(page, 'Journal title').fill('  ');
	await button(page, 'Save').click();
	await expect(page.getByRole('alert')).toHaveText('Give the journal a title');
	await button(page, 'Back').click();
	await button(page, 'Discard').click();

	await button(page, 'Edit journal').click();
	await field(page, 'Journal title').fill('Nightly');
	await button(page, 'Save').click();
	await expect(page.getByRole('heading', { name: 'Nightly' })).toBeVisible();

	await button(page, 'Edit journal').click();
	await button(page, 'Delete journal').click();
	await expect(button(page, 'Delete')).toBeDisabled();
	await field(page, 'Type DELETE to confirm').fill('DELETE');
	await button(page, 'Delete').click();
	await expect(shown(page, 'No journals yet')).toBeVisible();
});

test('the side rail leads out of an entry, saving it', async ({ openDevice }) => {
	const { page } = await openDevice('A', { viewport: { width: 1280, height: 800 } });
	await openNewJournal(page);
	await button(page, 'New entry').click();
	await field(page, 'Entry text').fill('On a wide screen.');
	await button(page, 'Settings').click();
	await expect(button(page, 'Sync now')).toBeVisible();
	await button(page, 'Journals').click();
	await expect(button(page, 'Daily, 1 entry')).toBeVisible();
	await expect(page).toHaveURL('/journals');
});
