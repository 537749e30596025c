import { button, shown } from './steps';
import { withDevApp } from './support/dev-app';
import { test as base, expect } from './support/fixtures';
import { signIn } from './support/sign-in';

// This file sorts first, so that the other worker is busy for as long as Metro bundles.
const BUNDLING_MS = 10 * 60_000;

const test = base.extend({ devApp: [({}, use) => withDevApp(use), { timeout: BUNDLING_MS }] });

test('acceptance 12: the test checkout leads back to Pro with a renewal date', async ({
	page,
	devApp,
	email,
}) => {
	test.setTimeout(BUNDLING_MS);
	await page.goto(devApp.url);
	await signIn(page, devApp.mail, email);
	for (const name of ['Settings', /^Plan/, 'Upgrade', 'Pay']) await button(page, name).click();
	await expect(shown(page, /^Pro$/)).toBeVisible();
	await expect(shown(page, /^Renews on \d+ \w+ \d{4}$/)).toBeVisible();
	await expect(button(page, 'Manage')).toBeVisible();

	for (const name of ['Back', 'Journals', 'New journal']) await button(page, name).click();
	await expect(button(page, 'Lotus')).toBeVisible();
});
