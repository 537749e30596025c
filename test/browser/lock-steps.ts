import { expect, type Page } from '@playwright/test';

import { button, field, shown } from './steps';

export function setVisibility(page: Page, state: 'hidden' | 'visible') {
	return page.evaluate((value) => {
		Object.defineProperty(document, 'visibilityState', { value, configurable: true });
		document.dispatchEvent(new Event('visibilitychange'));
	}, state);
}

export async function leaveAndReturn(page: Page) {
	await setVisibility(page, 'hidden');
	await setVisibility(page, 'visible');
}

export async function typePin(page: Page, digits: string) {
	await expect(field(page, 'PIN')).toHaveValue('');
	await page.keyboard.type(digits);
}

/** From Settings. */
export async function turnOnPin(page: Page) {
	await button(page, /^Turn on PIN/).click();
	for (const key of ['1', '2', '3', '4', 'Continue']) await button(page, key).click();
	await typePin(page, '1234');
	await expect(shown(page, 'Your PIN is set')).toBeVisible();
}

export async function chooseProtection(page: Page, kind: 'Password' | 'Encrypted', secret: string) {
	await button(page, kind).click();
	if (kind === 'Encrypted') await button(page, 'I understand').click();
	await page.getByRole('textbox', { name: /^(New pass|Pass)/ }).fill(secret);
	await page.getByRole('textbox', { name: /^Repeat/ }).fill(secret);
}

/** From a journal's list. */
export async function openProtection(page: Page) {
	await button(page, 'Edit journal').click();
	await button(page, /^Protection/).click();
}

/** From the list of a journal that has no protection, and back to it. */
export async function protect(page: Page, kind: 'Password' | 'Encrypted', secret: string) {
	await openProtection(page);
	await chooseProtection(page, kind, secret);
	await page.keyboard.press('Enter');
	await expect(button(page, /^Protection/)).toContainText(kind);
	await button(page, 'Back').click();
}

export async function unlock(page: Page, secret: string) {
	await page.getByRole('textbox', { name: /^Pass/ }).fill(secret);
	await button(page, 'Unlock').click();
}
