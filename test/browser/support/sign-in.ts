import type { Page } from '@playwright/test';

import type { MailCatcher } from '../../../dev/mail-catcher';

/** Asks for a code on the sign-in screen, and gives the one that was mailed. */
export async function requestCode(page: Page, mail: MailCatcher, email: string) {
	const code = mail.nextCode(email);
	await page.getByRole('textbox', { name: 'Email' }).fill(email);
	await page.getByRole('button', { name: 'Send code' }).click();
	return code;
}

export async function signIn(page: Page, mail: MailCatcher, email: string) {
	const code = await requestCode(page, mail, email);
	await page.getByRole('textbox', { name: 'Code' }).fill(code);
	await page.getByRole('button', { name: 'New journal' }).first().waitFor();
}
