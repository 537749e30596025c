import type { Locator } from '@playwright/test';

import { seedAccount } from '../../dev/seed/seed-account';
import { protect } from '../browser/lock-steps';
import { button, card, field, shown } from '../browser/steps';
import { expect, test } from '../browser/support/fixtures';
import { saveStrip } from './strip';

/** Photos fade in, and a pressed button fades back. */
const SETTLING_MS = 1200;

async function capture(landmark: Locator, colorScheme: 'light' | 'dark') {
	const page = landmark.page();
	await page.emulateMedia({ colorScheme });
	await expect(landmark).toBeVisible();
	await page.mouse.move(0, 0);
	await page.waitForTimeout(SETTLING_MS);
	return page.screenshot();
}

test('the README’s pictures', async ({ openDevice, backend, email }) => {
	await seedAccount(backend, email);
	const { page } = await openDevice('A', { deviceScaleFactor: 1.5 });
	await card(page, 'Dreams').click();
	await protect(page, 'Encrypted', 'rosemary along the lock');
	await expect(shown(page, /^Encrypti/)).toHaveCount(0);
	await button(page, 'Lock now').click();
	const locked = await capture(field(page, 'Passphrase'), 'dark');
	await button(page, 'Back').click();
	const shelf = await capture(card(page, 'Everyday'), 'light');

	await card(page, 'Everyday').click();
	const list = await capture(card(page, 'The long way home').locator('img'), 'dark');
	await button(page, 'Back').click();
	await card(page, 'Travels').click();
	await card(page, 'Last evening').click();
	const editor = await capture(card(page, 'Photo 3 of').locator('img'), 'light');

	await page.goto('/search');
	await field(page, 'Search entries').fill('minute');
	const search = await capture(card(page, 'Dad called'), 'light');
	await saveStrip('phone', [shelf, list, editor, locked, search], 44);

	await button(page, 'Journals').click();
	await page.setViewportSize({ width: 1280, height: 560 });
	await saveStrip('wide', [await capture(card(page, 'Everyday'), 'light')], 20);
});
