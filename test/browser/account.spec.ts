import { button, card, field, openNewJournal, shown, writeEntry } from './steps';
import { expect, test } from './support/fixtures';
import { requestCode, signIn } from './support/sign-in';

test('sign-in says what went wrong, and takes a pasted code', async ({
	openDevice,
	backend,
	email,
	request,
}) => {
	const { page, context } = await openDevice('A', { isInstalled: true, isSignedIn: false });
	const alert = page.getByRole('alert');
	await field(page, 'Email').fill('not an address');
	await button(page, 'Send code').click();
	await expect(alert).toContainText('Enter an email address');

	await context.setOffline(true);
	await field(page, 'Email').fill(email);
	await button(page, 'Send code').click();
	await expect(alert).toHaveText('No connection; sign-in needs internet');
	await context.setOffline(false);

	const code = await requestCode(page, backend.mail, email);
	await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
	await expect(alert).toContainText('That code isn’t right');
	await request.post('/auth/email/verify', { data: { email, code } });
	await field(page, 'Code').fill(code);
	await expect(alert).toHaveText('Code expired');

	const next = backend.mail.nextCode(email);
	await button(page, 'Send a new code').click();
	await expect(shown(page, 'A new code is on its way')).toBeVisible();
	await field(page, 'Code').fill((await next).replace(/^.../, ' $& '));
	await expect(button(page, 'New journal')).toBeVisible();
});

test('signing out warns of unsynced changes, and then removes them', async ({
	openDevice,
	backend,
	email,
}) => {
	const { page, context } = await openDevice('A', { isInstalled: true });
	await context.setOffline(true);
	await openNewJournal(page);
	await writeEntry(page, 'Walk', 'To the pier.');
	await button(page, 'Back').click();
	await button(page, 'Settings').click();
	await expect(card(page, 'Daily')).toHaveCount(0);
	await button(page, 'Sign out').click();
	const dialog = page.getByRole('dialog', { name: 'Sign out?' });
	await expect(dialog).toContainText('2 unsynced changes will be lost');
	await dialog.getByRole('button', { name: 'Sign out' }).click();
	await expect(field(page, 'Email')).toBeVisible();

	await context.setOffline(false);
	await signIn(page, backend.mail, email);
	await expect(shown(page, 'No journals yet')).toBeVisible();
});
