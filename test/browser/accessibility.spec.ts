import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { noop } from 'es-toolkit';

import { cameraJpeg } from '../support/pictures';
import { chooseProtection, openProtection, turnOnPin } from './lock-steps';
import { button, card, field, nudgeSync, shown } from './steps';
import { connectToApi } from './support/api';
import { expect, test } from './support/fixtures';
import { chooseFromLibrary } from './support/photos';

const MOST_TABS = 40;
let audits = 0;

/** Audits the screen once this part of it is there. Screens share their colours, so themes take turns. */
async function audit(landmark: Locator) {
	const page = landmark.page();
	await page.emulateMedia({ colorScheme: audits++ % 2 ? 'dark' : 'light' });
	await expect(landmark).toBeVisible();
	// Contrast would be wrong in mid-fade. Spinners never end.
	await page.waitForFunction(() =>
		document
			.getAnimations()
			.every(
				({ playState, effect }) =>
					playState !== 'running' || effect.getTiming().iterations === Infinity,
			),
	);
	const { violations } = await new AxeBuilder({ page })
		.options({ resultTypes: ['violations'] })
		.withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
		// The app has no frames, and the default opens a page for each audit to merge theirs.
		.setLegacyMode()
		.analyze();
	const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
	expect.soft(found, String(landmark)).toEqual([]);
}

async function auditSheet(page: Page, opener: string) {
	await card(page, opener).first().click();
	await audit(page.getByRole('dialog'));
	await page.keyboard.press('Escape');
	await expect(page.getByRole('dialog')).toBeHidden();
}

async function tabTo(target: Locator) {
	await expect(target).toBeVisible();
	for (let tabs = 0; tabs < MOST_TABS; tabs++) {
		if (await target.evaluate((element) => element.matches(':focus-visible'))) return;
		await target.page().keyboard.press('Tab');
	}
	throw new Error(`Tab never reaches ${target}`);
}

/** A line break is the Enter key. */
async function typeAt(target: Locator, keys = '\n') {
	await tabTo(target);
	await target.page().keyboard.type(keys);
}

async function writeByKeyboard(page: Page) {
	await audit(shown(page, 'No journals yet'));
	await typeAt(button(page, 'New journal'));
	await audit(field(page, 'Journal title'));
	await typeAt(field(page, 'Journal title'), 'Daily\n');
	await audit(card(page, 'Daily'));
	await typeAt(card(page, 'Daily'));
	await typeAt(button(page, 'New entry'));
	await typeAt(field(page, 'Entry title'), 'Walk');
	await typeAt(field(page, 'Entry text'), 'To the pier.');
	await typeAt(field(page, 'Add tag'), 'sea\n');
	await typeAt(button(page, 'Back'));
	await expect(card(page, 'Walk')).toContainText(/To the pier\.\s*sea/);
}

async function auditEditor(page: Page) {
	await card(page, 'Walk').click();
	await button(page, 'Add photo').click();
	await chooseFromLibrary(page, { 'pier.jpg': await cameraJpeg() });
	await audit(button(page, 'Photo 1 of 1'));
	for (const opener of ['Photo 1', 'Entry date', 'More']) await auditSheet(page, opener);
}

async function auditConflictAndSearch(page: Page) {
	await button(page, 'Resolve').click();
	await audit(button(page, 'Keep both'));
	await page.goto('/settings/conflicts');
	await audit(card(page, 'Walk'));
	await button(page, 'Back').click();
	await button(page, 'Search').click();
	await field(page, 'Search entries').fill('pier');
	await audit(card(page, 'Walk'));
	await auditSheet(page, 'Tag');
}

async function auditProtection(page: Page) {
	await button(page, 'Journals').click();
	await card(page, 'Daily').click();
	await audit(card(page, 'Walk'));
	await button(page, 'Edit journal').click();
	await auditSheet(page, 'Delete journal');
	await field(page, 'Journal title').pressSequentially('My ');
	// A browser's own Back, which Playwright would wait for in vain.
	void page.goBack().catch(noop);
	await audit(page.getByRole('dialog', { name: 'Discard changes?' }));
	await button(page, 'Discard').click();
	await openProtection(page);
	await chooseProtection(page, 'Encrypted', 'rosemary along the lock');
	await audit(button(page, 'Encrypt journal'));
	await button(page, 'Encrypt journal').click();
	await audit(card(page, 'Protection').filter({ hasText: 'Encrypted' }));
	await button(page, 'Back').click();
	await button(page, 'Lock now').click();
	await audit(button(page, 'Unlock'));
	await auditSheet(page, 'Forgot passphrase');
}

async function auditSettings(page: Page) {
	await button(page, 'Settings').click();
	await audit(button(page, 'Sync now'));
	for (const opener of ['Sign out', 'About Clasp', 'Turn on PIN']) await auditSheet(page, opener);
	for (const name of ['Reminders', 'Plan', 'Signed-in devices', 'Delete account']) {
		await card(page, name).click();
		await audit(page.getByRole('heading', { name, level: 1 }));
		if (name === 'Reminders') await auditSheet(page, 'New reminder');
		await button(page, 'Back').click();
	}
	await page.goto('/nowhere');
	await audit(shown(page, 'There’s no such page'));
	await button(page, 'Go to your journals').click();
	await button(page, 'Settings').click();
	await turnOnPin(page);
	await button(page, 'Lock now').click();
	await audit(button(page, 'Forgot PIN'));
}

test('the main job works by keyboard alone, and axe passes every screen', async ({
	openDevice,
	backend,
	email,
}) => {
	test.slow();
	const api = await connectToApi(backend, email);
	const { page, context } = await openDevice('A', { isInstalled: true, isSignedIn: false });
	await audit(field(page, 'Email'));
	const code = backend.mail.nextCode(email);
	await typeAt(field(page, 'Email'), `${email}\n`);
	await audit(field(page, 'Code'));
	await typeAt(field(page, 'Code'), await code);
	await writeByKeyboard(page);
	await nudgeSync(page);
	await expect(card(page, 'Walk')).toContainText('synced');

	await context.setOffline(true);
	const entry = (await api.records()).find(({ kind }) => kind === 'entry');
	await api.writeEntries([{ ...entry, data: { ...entry.data, body: 'To the beach.' } }]);
	await auditEditor(page);
	await context.setOffline(false);
	await auditConflictAndSearch(page);

	await page.setViewportSize({ width: 1280, height: 800 });
	await auditProtection(page);
	await auditSettings(page);
});
