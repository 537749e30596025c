import { button, card, deleteEntry, nudgeSync, rewriteEntry, shareEntry, shown } from './steps';
import { expect, test } from './support/fixtures';

test('the resolver follows a third change, here a deletion, and works offline', async ({
	openDevice,
}) => {
	const { page: a } = await openDevice('A');
	const { page: b, context } = await openDevice('B', { isInstalled: true });
	await shareEntry(a, b);
	await context.setOffline(true);
	await rewriteEntry(b, 'Walk', 'From B');
	await rewriteEntry(a, 'Walk', 'From A');
	await expect(card(a, 'Walk')).toContainText('synced');
	await context.setOffline(false);
	await expect(button(b, 'Keep both')).toBeVisible();
	await button(b, 'Back').click();
	await expect(card(b, 'Walk')).toContainText('conflict');
	await b.goto('/settings');
	await button(b, /^Conflicts/).click();
	const other = b.getByRole('group', { name: 'Other device' });
	await expect(other).toContainText('From A');

	const pushed = a.waitForResponse('**/sync/push');
	await deleteEntry(a, 'Walk');
	await pushed;
	await nudgeSync(b);
	await expect(other).toContainText('Deleted');
	await expect(shown(b, 'changed again')).toBeVisible();

	await context.setOffline(true);
	await button(b, 'Keep this device').click();
	await expect(shown(b, '1 change is saved on this device')).toBeVisible();
	await context.setOffline(false);
	await expect(shown(b, 'Up to date')).toBeVisible();
	await expect(shown(b, /^Last synced .*\d\d:\d\d$/)).toBeVisible();
	await button(a, 'Refresh').click();
	await expect(card(a, 'Walk')).toContainText('From B');
});
