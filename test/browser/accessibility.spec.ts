import AxeBuilder from '@axe-core/playwright';
import type { Locator } from '@playwright/test';

import { button, card, field, rewriteEntry, shareEntry, shown } from './steps';
import { expect, test } from './support/fixtures';
import { requestCode } from './support/sign-in';

/** Audits the screen once this part of it is there. */
async function audit(landmark: Locator) {
	await expect(landmark).toBeVisible();
	const { violations } = await new AxeBuilder({ page: landmark.page() })
		.withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
		.analyze();
	const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
	expect.soft(found, String(landmark)).toEqual([]);
}

const SETUPS = [
	{ colorScheme: 'light', viewport: { width: 390, height: 844 } },
	{ colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
] as const;

for (const setup of SETUPS) {
	test(`axe passes every screen, ${setup.colorScheme} at ${setup.viewport.width} px`, async ({
		openDevice,
		backend,
		email,
	}) => {
		const { page, context } = await openDevice('A', { ...setup, isSignedIn: false });
		async function auditDialog(opener: string | RegExp) {
			await button(page, opener).click();
			await audit(page.getByRole('dialog'));
			await page.keyboard.press('Escape');
		}

		await audit(field(page, 'Email'));
		const code = await requestCode(page, backend.mail, email);
		await audit(field(page, 'Code'));
		await field(page, 'Code').fill(code);
		await audit(shown(page, 'No journals yet'));

		const { page: other } = await openDevice('B');
		await shareEntry(other, page);
		await context.setOffline(true);
		await rewriteEntry(page, 'Walk', 'We ran to the pier.');
		await rewriteEntry(other, 'Walk', 'We walked home.');
		await expect(card(other, 'Walk')).toContainText('synced');
		await card(page, 'Walk').click();
		await context.setOffline(false);
		await audit(button(page, 'Resolve'));
		await auditDialog(/^Entry date/);
		await auditDialog('More');
		await button(page, 'Resolve').click();
		await audit(button(page, 'Keep both'));

		await page.goto('/journals');
		await audit(card(page, 'Daily'));
		await card(page, 'Daily').click();
		await audit(card(page, 'Walk'));
		await button(page, 'Edit journal').click();
		await audit(field(page, 'Journal title'));
		await auditDialog('Delete journal');
		await page.goto('/settings/conflicts');
		await audit(card(page, 'Walk'));
		await button(page, 'Back').click();
		await audit(button(page, 'Sync now'));
		await auditDialog('Sign out');
		await page.goto('/nowhere');
		await audit(shown(page, 'There’s no such page'));
	});
}
