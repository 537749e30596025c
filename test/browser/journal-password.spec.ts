import { chooseProtection, leaveAndReturn, openProtection, protect, unlock } from './lock-steps';
import {
	button,
	card,
	startJournal,
	field,
	nudgeSync,
	rewriteEntry,
	shareEntry,
	shown,
	writeEntry,
} from './steps';
import { expect, test } from './support/fixtures';
import { everyRoute, MARKER, watchForMarker } from './support/marker-watch';

test('acceptance 6: a password is asked for to open, change and delete its journal', async ({
	openDevice,
}) => {
	const { page, context } = await openDevice('A', { isInstalled: true });
	// Only a finished first sync says this.
	await expect(shown(page, 'No journals yet')).toBeVisible();
	await context.setOffline(true);
	await button(page, 'New journal').click();
	await field(page, 'Journal title').fill('Daily');
	await chooseProtection(page, 'Password', 'password');
	await expect(shown(page, 'Very easy to guess')).toBeVisible();
	await field(page, 'Password').fill('open sesame');
	await button(page, 'Save').click();
	await expect(shown(page, 'The two don’t match')).toBeVisible();
	await field(page, 'Repeat password').fill('open sesame');
	await button(page, 'Save').click();
	await expect(card(page, 'Daily')).toBeVisible();

	await leaveAndReturn(page);
	await button(page, 'Daily, 0 entries, locked').click();
	await unlock(page, 'open barley');
	await expect(shown(page, 'Incorrect password')).toBeVisible();
	await unlock(page, 'open sesame');
	await expect(shown(page, 'Start writing')).toBeVisible();

	await openProtection(page);
	await field(page, 'Current password').fill('open sesame');
	await chooseProtection(page, 'Password', 'open barley');
	await button(page, 'Change password').click();
	await button(page, 'Delete journal').click();
	await field(page, 'Type DELETE to confirm').fill('DELETE');
	await field(page, 'Password').fill('open sesame');
	await button(page, 'Delete').click();
	await expect(shown(page, 'Incorrect password')).toBeVisible();
	await field(page, 'Password').fill('open barley');
	await button(page, 'Delete').click();
	await expect(shown(page, 'No journals yet')).toBeVisible();
});

test('no route ever draws a locked journal’s writing', async ({ openDevice }) => {
	test.slow();
	const { page: other } = await openDevice('A');
	const { page, context } = await openDevice('B', { isInstalled: true });
	const sightings = await watchForMarker(context);
	await page.reload();
	await startJournal(page, 'Open');
	await shareEntry(other, page);
	await context.setOffline(true);
	await writeEntry(page, MARKER, MARKER, [MARKER]);
	await rewriteEntry(page, 'Walk', `${MARKER} here`);
	await rewriteEntry(other, 'Walk', `${MARKER} there`);
	await expect(card(other, 'Walk')).toContainText('synced');
	await card(page, 'Walk').click();
	await expect(field(page, 'Entry text')).toBeVisible();
	const [, , journalId, , entryId] = new URL(page.url()).pathname.split('/');
	await context.setOffline(false);
	await page.goto('/settings/conflicts');
	await expect(card(page, 'Walk')).toContainText(MARKER);

	await protect(other, 'Password', 'open sesame');
	await expect(async () => {
		await nudgeSync(other);
		await nudgeSync(page);
		await expect(shown(page, 'Waiting to be unlocked')).toBeVisible({ timeout: 1000 });
	}).toPass();
	expect(await page.content()).not.toContain(MARKER);
	sightings.length = 0;

	for (const route of everyRoute({ journalId, entryId })) {
		await page.goto(route);
		await expect(page.getByRole('main').getByRole('button').first()).toBeVisible();
		await expect(page.getByRole('progressbar')).toHaveCount(0);
	}
	await page.goto('/journals');
	await card(page, 'Open').click();
	await button(page, 'New entry').click();
	await field(page, 'Add tag').pressSequentially(MARKER.slice(0, 4), { delay: 100 });
	await field(page, 'Add tag').clear();
	await page.goto(page.url().replace(/[^/]+$/, entryId));
	await expect(shown(page, 'Nothing here')).toBeVisible();
	await page.goto(`/journals/${journalId}/conflicts/${entryId}`);
	await expect(field(page, 'Password')).toBeVisible();
	expect(sightings).toEqual([]);

	await unlock(page, 'open sesame');
	await expect(page.getByRole('group', { name: 'Other device' })).toContainText(MARKER);
	expect(sightings).not.toEqual([]);
});
