import { button, field, openNewJournal, shown } from './steps';
import { expect, test } from './support/fixtures';

async function addReminder(page, time: string) {
	await button(page, 'Settings').click();
	await button(page, /^Reminders/).click();
	await button(page, 'New reminder').click();
	await field(page, 'Time').fill(time);
	await field(page, 'Message').fill('How was today?');
	await button(page, 'Save').click();
	await expect(page.getByRole('switch')).toBeChecked();
}

test('acceptance 9: a reminder for two minutes ahead arrives offline, and a tap opens a new entry', async ({
	openDevice,
}) => {
	const { page, context } = await openDevice('A', {
		isInstalled: true,
		permissions: ['notifications'],
		timezoneId: 'Asia/Kathmandu',
	});
	await openNewJournal(page);
	await expect(button(page, 'New entry')).toBeVisible();
	const journalUrl = page.url();
	await button(page, 'Back').click();
	await page.clock.install({ time: '2027-03-01T20:58:00+05:45' });
	// No test can reach the system's tray, so this keeps hold of what is put there.
	const tray = await page.evaluateHandle(() => {
		const notifications = [];
		window.Notification = class extends Notification {
			constructor(title, options) {
				super(title, options);
				notifications.push(this);
			}
		};
		return notifications;
	});
	const bodies = () => tray.evaluate((list) => list.map(({ body }) => body));
	await context.setOffline(true);
	await addReminder(page, '21:00');
	expect(await bodies()).toEqual([]);

	await page.clock.fastForward('02:00');
	await expect.poll(bodies).toEqual(['How was today?']);
	await tray.evaluate(([notification]) => notification.dispatchEvent(new Event('click')));
	await expect(field(page, 'Entry text')).toHaveValue('');
	await expect(page).toHaveURL(new RegExp(`^${journalUrl}/entries/`));
});

test('a refused permission keeps the reminder and shows the banner', async ({ openDevice }) => {
	const { page } = await openDevice('A', { permissions: [] });
	await addReminder(page, '7.30');
	await expect(shown(page, 'Notifications are blocked')).toBeVisible();
	await page.getByRole('switch', { name: '07:30' }).press('Space');
	await expect(page.getByRole('switch')).not.toBeChecked();
});
