import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import sharp from 'sharp';

import { cameraJpeg, drawQuarters, quartersOf, UPRIGHT } from '../support/pictures';
import { expect, test } from './support/fixtures';
import {
	addPhotos,
	button,
	chooseFromLibrary,
	openNewEntry,
	shownIn,
	shownInViewer,
	tiles,
} from './support/photos';

/** Waits for each in turn, so that the time allowed grows with their number. */
async function expectTiles(page: Page, count: number) {
	for (const index of range(count)) await tiles(page).nth(index).waitFor();
	await expect(tiles(page)).toHaveCount(count);
}

async function expectAllUpright(page: Page, count: number) {
	await expectTiles(page, count);
	for (const tile of await tiles(page).all())
		expect(await quartersOf(await shownIn(tile))).toEqual(UPRIGHT);
	await tiles(page).first().click();
	for (const number of range(1, count + 1)) {
		await expect(page.getByText(`${number} of ${count}`)).toBeVisible();
		const jpeg = await shownInViewer(page, number);
		expect(await quartersOf(jpeg)).toEqual(UPRIGHT);
		expect(await sharp(jpeg).metadata()).not.toHaveProperty('exif');
		await page.keyboard.press('ArrowRight');
	}
}

test('acceptance 3: photos in all eight orientations are upright and without EXIF, here and on another device', async ({
	openDevice,
}) => {
	test.slow();
	const { page: a } = await openDevice('A');
	await openNewEntry(a);
	await a.getByRole('textbox', { name: 'Entry text' }).fill('Low tide');
	await a.getByRole('textbox', { name: 'Add tag' }).fill('sea');
	await a.keyboard.press('Enter');
	const files = Object.fromEntries(
		await Promise.all(range(1, 9).map(async (turn) => [`${turn}.jpg`, await cameraJpeg(turn)])),
	);
	const large = await cameraJpeg(6, drawQuarters(3000, 4000));
	expect(await sharp(large).metadata()).toMatchObject({ width: 4000, orientation: 6 });
	await addPhotos(a, { ...files, 'large.jpg': large });
	await expectAllUpright(a, 9);
	await a.keyboard.press('Escape');
	await expect(a.getByRole('main').getByText('synced')).toBeVisible();

	const { page: b } = await openDevice('B');
	await button(b, /^Daily/).click();
	expect(await quartersOf(await shownIn(button(b, /^Low tide.*9 photos.*sea/)))).toEqual(UPRIGHT);
	await button(b, /^Low tide/).click();
	await expectAllUpright(b, 9);
	expect(await sharp(await shownInViewer(b, 9)).metadata()).toMatchObject({
		width: 1536,
		height: 2048,
	});
	await b.keyboard.press('Escape');

	const pushing = b.waitForRequest('**/sync/push');
	await button(b, 'Reorder').click();
	await button(b, 'Move photo 9 earlier').click();
	await button(b, 'Back').click();
	expect((await pushing).postDataJSON().records[0].data.photos.slice(7)).toMatchObject([
		{ width: 1536, height: 2048 },
		{ width: 90, height: 120 },
	]);
});

test('every format is taken offline, and a bad file is named', async ({ openDevice }) => {
	const { page, context } = await openDevice('A', { isInstalled: true });
	await openNewEntry(page);
	await context.setOffline(true);
	await addPhotos(page, {
		'a.heic': readFileSync('test/fixtures/quarters.heic'),
		'cut.jpg': (await cameraJpeg()).subarray(0, -40),
		'b.png': await drawQuarters().png().toBuffer(),
		'c.webp': await drawQuarters().webp().toBuffer(),
		'd.gif': await drawQuarters().gif().toBuffer(),
	});
	await expect(page.getByRole('alert')).toHaveText(/^“cut.jpg” is incomplete/);
	await expect(page.getByRole('img', { name: 'Waiting to upload' })).toHaveCount(4);
	await expectAllUpright(page, 4);
	await button(page, 'Close').click();

	const clear = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } })
		.png()
		.toBuffer();
	await page.evaluate(
		(bytes) => {
			const data = new DataTransfer();
			data.items.add(new File([new Uint8Array(bytes)], 'clear.png'));
			document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData: data }));
			document.body.dispatchEvent(new DragEvent('drop', { dataTransfer: data }));
		},
		[...clear],
	);
	await expect(tiles(page)).toHaveCount(6);
	expect(await quartersOf(await shownIn(tiles(page).last()))).toEqual(Array(4).fill('#fff'));
});

test('acceptance 10, acceptance 11: a refused camera and an eleventh photo are explained, and a removal can be undone', async ({
	openDevice,
}) => {
	const { page } = await openDevice('A', { permissions: [] });
	await openNewEntry(page);
	await button(page, 'Add photo').click();
	await button(page, 'Camera').click();
	await expect(page.getByRole('alert')).toHaveText(
		'Allow camera access in Settings to add photos',
	);

	const jpeg = await cameraJpeg();
	await addPhotos(page, Object.fromEntries(range(10).map((index) => [`${index}.jpg`, jpeg])));
	await expectTiles(page, 10);
	await button(page, 'Add photo').click();
	await button(page, 'Library').click();
	await expect(page.getByRole('alert')).toHaveText('Maximum 10 photos per entry');

	await tiles(page).first().hover();
	await page.mouse.down();
	await expect(tiles(page)).toHaveCount(9);
	await page.mouse.up();
	await button(page, 'Remove photo 1').click();
	await expect(tiles(page)).toHaveCount(8);
	await button(page, 'Undo').click();
	await expect(tiles(page)).toHaveCount(9);
});

test('a journal takes a photo for its cover, and a preset again', async ({ openDevice }) => {
	const { page } = await openDevice('A');
	await button(page, 'New journal').click();
	await page.getByRole('textbox', { name: 'Journal title' }).fill('Daily');
	await chooseFromLibrary(page, { 'cover.jpg': await cameraJpeg(6) });
	await expect(page.getByText('Your photo')).toBeVisible();
	await button(page, 'Save').click();
	expect(await quartersOf(await shownIn(button(page, /^Daily/), 2))).toEqual(UPRIGHT);

	for (const name of [/^Daily/, 'Edit journal']) await button(page, name).click();
	await page.getByRole('group', { name: 'Cover' }).getByRole('button').first().click();
	await button(page, 'Save').click();
	await expect(button(page, 'New entry')).toBeVisible();
	await expect(page.getByRole('main').locator('img')).toHaveCount(0);
});
