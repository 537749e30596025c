import { leaveAndReturn, protect } from './lock-steps';
import { button, card, startJournal, field, openNewJournal, shown, writeEntry } from './steps';
import { expect, test } from './support/fixtures';

test('search follows the typing, filters by tag, and keeps the query out of the address', async ({
	openDevice,
}) => {
	const { page } = await openDevice('A');
	await openNewJournal(page);
	await writeEntry(page, 'Walk', 'Crème brûlée on the beach', ['sea']);
	await writeEntry(page, 'Rain', '今天去了海边散步');
	await button(page, 'Back').click();
	await button(page, 'Search').click();

	await field(page, 'Search entries').pressSequentially('creme');
	await expect(card(page, 'Walk').getByText('Crème', { exact: true })).toHaveCSS(
		'text-decoration-line',
		'underline',
	);
	await field(page, 'Search entries').fill('海边');
	await expect(card(page, '(Walk|Rain)')).toHaveText([/^Rain/]);
	await button(page, 'Tag').click();
	await button(page, 'sea').click();
	await expect(shown(page, 'No entries match')).toBeVisible();
	await expect(page).toHaveURL('/search');
	await expect(page).toHaveTitle('Clasp');

	await button(page, 'Clear').click();
	await card(page, 'Walk').click();
	await expect(field(page, 'Entry title')).toHaveValue('Walk');
});

test('acceptance 8: a journal’s hits go as it locks, even out of sight, and it is counted as excluded', async ({
	openDevice,
}) => {
	const { page } = await openDevice('A');
	await startJournal(page, 'Secret');
	await openNewJournal(page);
	await writeEntry(page, 'Walk', 'An open beach');
	await button(page, 'Back').click();
	await card(page, 'Secret').click();
	await writeEntry(page, 'Swim', 'A secluded beach');
	await protect(page, 'Password', 'open sesame');
	await button(page, 'Back').click();
	await button(page, 'Search').click();
	await field(page, 'Search entries').fill('beach');
	await expect(card(page, '(Walk|Swim)')).toHaveCount(2);

	await card(page, 'Walk').click();
	await expect(field(page, 'Entry text')).toBeVisible();
	await leaveAndReturn(page);
	expect(await page.content()).not.toContain('secluded');
	await button(page, 'Back').click();
	await expect(card(page, '(Walk|Swim)')).toHaveText([/^Walk/]);
	await expect(shown(page, '1 journal excluded (locked)')).toBeVisible();
});
