import {
	button,
	card,
	startJournal,
	field,
	openNewJournal,
	rewriteEntry,
	shareEntry,
	shown,
	writeEntry,
} from './steps';
import { expect, test } from './support/fixtures';

test('acceptance 1: the first journal shows as one card with no entries', async ({
	openDevice,
}) => {
	const { page } = await openDevice('A');
	await expect(shown(page, 'No journals yet. Create your first journal.')).toBeVisible();
	await startJournal(page, 'Daily');
	await expect(card(page, 'Daily')).toHaveAccessibleName('Daily, 0 entries');
});

test('acceptance 2: an entry written offline is pending, then synced', async ({ openDevice }) => {
	const { page, context } = await openDevice('A', { isInstalled: true });
	await openNewJournal(page);
	await context.setOffline(true);
	await writeEntry(page, 'In the air', 'Clouds all the way.', ['trip', 'sky']);
	await expect(card(page, 'In the air')).toContainText(/trip.*sky.*pending/);
	await expect(shown(page, 'Offline')).toBeVisible();
	await expect(page.getByRole('alert')).toHaveCount(0);

	await context.setOffline(false);
	await expect(card(page, 'In the air')).toContainText('synced', { timeout: 10_000 });
});

test('acceptance 3: a refresh brings an entry with its text and tags', async ({ openDevice }) => {
	const { page: a } = await openDevice('A');
	const { page: b } = await openDevice('B');
	await shareEntry(a, b);
	const text = 'Crème brûlée 🍮\n\n今天去了海边散步 <b>';
	await writeEntry(a, 'Supper', text, ['food', 'trip']);
	await expect(card(a, 'Supper')).toContainText('synced');

	await button(b, 'Refresh').click();
	await card(b, 'Supper').click();
	await expect(field(b, 'Entry text')).toHaveValue(text);
	await expect(button(b, /^Remove tag/)).toHaveText(['food', 'trip']);
});

test('acceptance 4: Keep both turns two offline edits into two entries', async ({ openDevice }) => {
	const a = await openDevice('A', { isInstalled: true });
	const b = await openDevice('B', { isInstalled: true });
	await shareEntry(a.page, b.page);
	await a.context.setOffline(true);
	await b.context.setOffline(true);
	await rewriteEntry(a.page, 'Walk', 'We ran to the pier.');
	await rewriteEntry(b.page, 'Walk', 'We walked to the lighthouse.');
	await a.context.setOffline(false);
	await expect(card(a.page, 'Walk')).toContainText('synced');
	await b.context.setOffline(false);

	await expect(b.page.getByRole('group', { name: 'This device' })).toContainText('lighthouse');
	await expect(b.page.getByRole('group', { name: 'Other device' })).toContainText('We ran');
	await button(b.page, 'Keep both').click();
	await expect(card(b.page, 'Walk')).toContainText(['synced', 'synced']);

	await button(a.page, 'Refresh').click();
	await expect(card(a.page, 'Walk We ran to the pier')).toHaveCount(1);
	await expect(card(a.page, 'Walk We walked to the lighthouse')).toHaveCount(1);
});
