import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
	page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const card = (page: Page, title: string) => button(page, new RegExp(`^${title}`));
/** Screens under the stack are still in the page, though hidden. */
export const shown = (page: Page, text: string | RegExp) =>
	page.getByText(text).filter({ visible: true });

export async function startJournal(page: Page, title: string) {
	await button(page, 'New journal').click();
	await field(page, 'Journal title').fill(title);
	await button(page, 'Save').click();
}

export async function openNewJournal(page: Page) {
	await startJournal(page, 'Daily');
	await card(page, 'Daily').click();
}

export async function addTag(page: Page, tag: string) {
	await field(page, 'Add tag').fill(tag);
	await field(page, 'Add tag').press('Enter');
}

/** From a journal's list, and back to it. */
export async function writeEntry(page: Page, title: string, body: string, tags: string[] = []) {
	await button(page, 'New entry').click();
	await field(page, 'Entry title').fill(title);
	await field(page, 'Entry text').fill(body);
	for (const tag of tags) await addTag(page, tag);
	await button(page, 'Back').click();
	await expect(card(page, title)).toBeVisible();
}

export async function rewriteEntry(page: Page, title: string, body: string) {
	await card(page, title).click();
	await field(page, 'Entry text').fill(body);
	await button(page, 'Back').click();
	await expect(card(page, title)).toContainText(body.slice(0, 100));
}

export async function deleteEntry(page: Page, title: string) {
	await card(page, title).click();
	await button(page, 'More').click();
	await button(page, 'Delete entry').click();
	await expect(shown(page, 'Entry deleted')).toBeVisible();
}

/** Starts a sync without leaving the screen, the way a returning connection does. */
export function nudgeSync(page: Page) {
	return page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Leaves both devices at the list of a journal that holds the synced entry "Walk". */
export async function shareEntry(a: Page, b: Page, body = 'We walked to the pier.') {
	await openNewJournal(a);
	await writeEntry(a, 'Walk', body, ['sea']);
	await expect(card(a, 'Walk')).toContainText('synced');
	await nudgeSync(b);
	await card(b, 'Daily').click();
	await expect(card(b, 'Walk')).toBeVisible();
}
