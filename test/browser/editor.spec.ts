import {
	addTag,
	button,
	card,
	deleteEntry,
	field,
	openNewJournal,
	shown,
	writeEntry,
} from './steps';
import { expect, test } from './support/fixtures';

test('an untouched entry leaves nothing, and a deleted one comes back with Undo', async ({
	openDevice,
}) => {
	const { page } = await openDevice('A');
	await openNewJournal(page);
	await button(page, 'New entry').click();
	await expect(field(page, 'Entry text')).toBeFocused();
	await button(page, 'Back').click();

	await writeEntry(page, 'Walk', 'To the pier.', ['sea']);
	await deleteEntry(page, 'Walk');
	await expect(shown(page, 'Start writing')).toBeVisible();
	await button(page, 'Undo').click();
	await expect(card(page, 'Walk')).toContainText(/To the pier.*sea/);
	await expect(shown(page, '1 entry')).toBeVisible();
});

test('tags are tidied, limited, suggested, and kept when left in the field', async ({
	openDevice,
}) => {
	const { page } = await openDevice('A');
	await openNewJournal(page);
	await button(page, 'New entry').click();
	await addTag(page, ' #Trip, trip');
	await expect(button(page, /^Remove tag/)).toHaveText(['trip']);
	await addTag(page, 'x'.repeat(31));
	await expect(page.getByRole('alert')).toHaveText('A tag can have up to 30 characters');
	await addTag(page, Array.from({ length: 20 }, (_, n) => `n${n}`).join());
	await expect(page.getByRole('alert')).toHaveText('Maximum 20 tags per entry');
	await expect(field(page, 'Add tag')).toHaveValue('n19');
	await button(page, 'Remove tag n18').click();
	await button(page, 'Back').click();
	await expect(card(page, 'Untitled')).toContainText('+14');
	await card(page, 'Untitled').click();
	await expect(button(page, /^Remove tag/).last()).toHaveText('n19');
	await button(page, 'Back').click();

	await button(page, 'New entry').click();
	await field(page, 'Add tag').fill('TR');
	await button(page, 'Use tag trip').click();
	await expect(button(page, /^Remove tag/)).toHaveText(['trip']);
});

test('a reload offline comes back to a new entry, and Back still leads up', async ({
	openDevice,
}) => {
	const { page, context } = await openDevice('A', { isInstalled: true });
	await openNewJournal(page);
	await context.setOffline(true);
	await button(page, 'New entry').click();
	await field(page, 'Entry text').fill('No signal here.');
	await expect(shown(page, 'pending')).toBeVisible();
	await page.reload();
	await expect(field(page, 'Entry text')).toHaveValue('No signal here.');
	await button(page, 'Back').click();
	await expect(card(page, 'No signal here')).toBeVisible();
	await button(page, 'Back').click();
	await expect(card(page, 'Daily, 1 entry')).toBeVisible();
});

test('leaving at once, in the middle of a composition, saves all that was visible', async ({
	openDevice,
}) => {
	const { page, context } = await openDevice('A');
	const input = await context.newCDPSession(page);
	await openNewJournal(page);
	await button(page, 'New entry').click();
	await field(page, 'Entry text').pressSequentially('To the ');
	await input.send('Input.imeSetComposition', { text: 'う', selectionStart: 1, selectionEnd: 1 });
	// Had this save ended the composition, the next step would add to it instead of replacing it.
	await expect(shown(page, 'pending')).toBeVisible();
	await input.send('Input.imeSetComposition', {
		text: 'うみ',
		selectionStart: 2,
		selectionEnd: 2,
	});
	await page.evaluate(() => history.back());
	await expect(card(page, 'To the うみ')).toBeVisible();
});

test('a failed save says so and keeps the text, even after leaving', async ({
	openDevice,
	problems,
}) => {
	problems.allow(/QuotaExceededError|The disk is full/);
	const { page } = await openDevice('A');
	await openNewJournal(page);
	await button(page, 'New entry').click();
	await expect(field(page, 'Entry text')).toBeFocused();
	const [database] = page.workers();
	const freeDisk = await database.evaluateHandle(() => {
		const file = FileSystemSyncAccessHandle.prototype;
		const { write } = file;
		file.write = () => {
			throw new DOMException('The disk is full', 'QuotaExceededError');
		};
		return () => void (file.write = write);
	});

	await field(page, 'Entry text').fill('Not one word lost.');
	await expect(page.getByRole('alert')).toContainText('Couldn’t save on this device');
	await button(page, 'Back').click();
	await button(page, 'Reopen').click();
	await expect(field(page, 'Entry text')).toHaveValue('Not one word lost.');

	await freeDisk.evaluate((free) => free());
	await expect(page.getByRole('alert')).toHaveCount(0);
	await page.reload();
	await expect(field(page, 'Entry text')).toHaveValue('Not one word lost.');
});
