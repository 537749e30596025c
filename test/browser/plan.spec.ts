import { button, shown } from './steps';
import { withDevApp } from './support/dev-app';
import { test as base, expect } from './support/fixtures';
import { signIn } from './support/sign-in';

const BUNDLING_MS = 6 * 60_000;

const test = base.extend({ devApp: [({}, use) => withDevApp(use), { timeout: BUNDLING_MS }] });

test('a release shows the plan, and offers no upgrade or Pro covers', async ({ openDevice }) => {
	const { page } = await openDevice('A');
	await button(page, 'New journal').click();
	await expect(button(page, 'Orbit')).toBeVisible();
	await expect(button(page, 'Lotus')).toBeHidden();
	for (const name of ['Back', 'Settings', /^Plan/]) await button(page, name).click();
	await expect(shown(page, /^Free$/)).toBeVisible();
	await expect(shown(page, 'This server offers no upgrade')).toBeVisible();
	await expect(button(page, 'Upgrade')).toBeHidden();
});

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
