import type { Page } from '@playwright/test';

import { button, card, field, openNewJournal, writeEntry } from './steps';
import { expect, test } from './support/fixtures';

/** From a journal's list. Playwright's `Date` can't be extended, so the editor loads `UTCDate` first. */
async function setTime(page: Page, time: string) {
	await button(page, 'New entry').click();
	await button(page, /^Entry date/).waitFor();
	await button(page, 'Back').click();
	await page.clock.setSystemTime(time);
}

for (const timezoneId of ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
	test(`3 November picked in ${timezoneId} stays 3 November`, async ({ openDevice }) => {
		const { page } = await openDevice('A', { timezoneId });
		await openNewJournal(page);
		await setTime(page, '2024-10-15T12:00:00Z');
		await button(page, 'New entry').click();
		await field(page, 'Entry title').fill('Bonfire');
		await button(page, /^Entry date/).click();
		await button(page, 'Next month').click();
		await button(page, 'Sunday 3 November 2024').click();
		await field(page, 'Time').fill('11.45 pm');
		await button(page, 'Done').click();
		await expect(button(page, /^Entry date/)).toHaveText('Sunday 3 November 2024, 23:45');
		await button(page, 'Back').click();
		await expect(card(page, 'Bonfire')).toContainText('3 Nov, 23:45');
	});
}

test('00:30 on 1 January in Auckland reads the same in Kathmandu', async ({ openDevice }) => {
	const { page: a } = await openDevice('A', { timezoneId: 'Pacific/Auckland' });
	await openNewJournal(a);
	await setTime(a, '2025-01-01T00:30:00+13:00');
	await writeEntry(a, 'New year', 'Fireworks.');
	await expect(card(a, 'New year')).toContainText('synced');

	const { page: b } = await openDevice('B', { timezoneId: 'Asia/Kathmandu' });
	await card(b, 'Daily').click();
	await expect(b.getByRole('heading', { name: 'January 2025' })).toBeVisible();
	await expect(card(b, 'New year')).toContainText('1 Jan, 00:30');
	await card(b, 'New year').click();
	await expect(button(b, /^Entry date/)).toHaveText('Wednesday 1 January 2025, 00:30');
});
