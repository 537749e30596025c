import { expect, type Locator, type Page } from '@playwright/test';

export const button = (page: Page | Locator, name: string | RegExp) =>
	page.getByRole('button', { name, exact: true }).first();

export const tiles = (page: Page) => page.getByRole('button', { name: /^Photo \d+ of/ });

export async function openNewEntry(page: Page) {
	await button(page, 'New journal').click();
	await page.getByRole('textbox', { name: 'Journal title' }).fill('Daily');
	await button(page, 'Save').click();
	await button(page, /^Daily/).click();
	await button(page, 'New entry').click();
}

/** The files have no image type, as when the system doesn't know their format. */
export async function chooseFromLibrary(page: Page, files: Record<string, Buffer>) {
	const choosing = page.waitForEvent('filechooser');
	await button(page, 'Library').click();
	await (
		await choosing
	).setFiles(
		Object.entries(files).map(([name, buffer]) => ({
			name,
			buffer,
			mimeType: 'application/octet-stream',
		})),
	);
}

export async function addPhotos(page: Page, files: Record<string, Buffer>) {
	await button(page, 'Add photo').click();
	await chooseFromLibrary(page, files);
}

/** The JPEG on top in `place`. A full photo is the second layer, over its thumbnail. */
export async function shownIn(place: Locator, layers = 1) {
	await expect(place.locator('img')).toHaveCount(layers);
	const bytes = await place
		.locator('img')
		.last()
		.evaluate(
			async ({ src }: HTMLImageElement) =>
				new Uint8Array(await (await fetch(src)).arrayBuffer()),
		);
	return Buffer.from(bytes);
}

export function shownInViewer(page: Page, number: number) {
	return shownIn(page.getByRole('img', { name: `Photo ${number}`, exact: true }), 2);
}
