import { leaveAndReturn, setVisibility, turnOnPin, typePin } from './lock-steps';
import { button, card, startJournal, deleteEntry, field, shown } from './steps';
import { expect, test } from './support/fixtures';
import { MARKER, watchForMarker } from './support/marker-watch';
import { signIn } from './support/sign-in';

test('acceptance 5: the PIN is asked for after its timeout, and five wrong tries lock out for 30 s', async ({
	openDevice,
	backend,
	email,
}) => {
	const { page } = await openDevice('A');
	await startJournal(page, 'Daily');
	await button(page, 'Settings').click();
	await turnOnPin(page);
	await button(page, /^Lock timeout/).click();
	await button(page, 'After 1 minute').click();
	await typePin(page, '1234');
	await expect(button(page, /^Lock timeout/)).toContainText('After 1 minute');
	await leaveAndReturn(page);
	await expect(button(page, /^Lock timeout/)).toBeVisible();

	await setVisibility(page, 'hidden');
	await page.clock.setSystemTime(Date.now() + 61_000);
	await setVisibility(page, 'visible');
	const escapes = [
		() => leaveAndReturn(page),
		() => page.reload(),
		() => page.goto('/journals/new'),
		() => page.goBack(),
	];
	for (const escape of escapes) {
		await typePin(page, '0000');
		await expect(shown(page, 'Incorrect PIN')).toBeVisible();
		await escape();
	}
	await typePin(page, '0000');
	await expect(page.getByRole('timer')).toHaveText(/Try again in (30|2\d) s/);
	await expect(button(page, '1')).toBeDisabled();

	await button(page, 'Forgot PIN').click();
	await button(page, 'Sign out').click();
	await signIn(page, backend.mail, email);
	await expect(card(page, 'Daily')).toBeVisible();
});

test('the lock takes away all that is open, and unlocking returns to the typing', async ({
	openDevice,
}) => {
	const { page, context } = await openDevice('A');
	const sightings = await watchForMarker(context);
	await page.clock.install();
	await page.goto('/settings');
	await turnOnPin(page);
	await button(page, 'Journals').click();
	await button(page, 'New journal').click();
	await field(page, 'Journal title').fill('Daily');
	await leaveAndReturn(page);
	await typePin(page, '1234');
	await button(page, 'Save').click();

	await card(page, 'Daily').click();
	await button(page, 'New entry').click();
	await field(page, 'Entry title').fill(MARKER);
	await field(page, 'Add tag').fill('tid');
	await button(page, 'More').click();
	await page.clock.fastForward('15:00');
	await expect(shown(page, 'Enter your PIN')).toBeVisible();
	await expect(page.getByText('Delete entry')).toHaveCount(0);
	sightings.length = 0;
	await typePin(page, '0000');
	await expect(shown(page, 'Incorrect PIN')).toBeVisible();
	expect(sightings).toEqual([]);
	await typePin(page, '1234');
	await expect(field(page, 'Entry title')).toHaveValue(MARKER);
	await expect(button(page, 'Remove tag tid')).toBeVisible();

	await button(page, 'Back').click();
	await deleteEntry(page, MARKER);
	await leaveAndReturn(page);
	await typePin(page, '1234');
	await expect(shown(page, 'Start writing')).toBeVisible();
	expect(await button(page, 'Undo').count()).toBe(0);
});
