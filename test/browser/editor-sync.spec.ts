import type { Route } from '@playwright/test';

import {
	button,
	card,
	field,
	nudgeSync,
	openNewJournal,
	rewriteEntry,
	shareEntry,
	shown,
} from './steps';
import { expect, test } from './support/fixtures';

test('a push that ends during typing leaves text and caret alone', async ({ openDevice }) => {
	const { page, context } = await openDevice('A');
	const held: Route[] = [];
	await context.route('**/sync/push', (route) => void held.push(route));
	await openNewJournal(page);
	await button(page, 'New entry').click();
	const text = field(page, 'Entry text');
	await text.fill('one three');
	await expect(shown(page, 'pending')).toBeVisible();
	await nudgeSync(page);
	await expect.poll(() => held.length).toBe(1);

	await text.evaluate((input: HTMLTextAreaElement) => input.setSelectionRange(4, 4));
	await page.keyboard.type('tw');
	await held[0].continue();
	// The next push shows that the first was acknowledged, and the typing saved.
	await expect.poll(() => held.length).toBe(2);
	await expect(shown(page, 'pending')).toBeVisible();
	await page.keyboard.type('o ');
	await expect(text).toHaveValue('one two three');
});

test('an open editor follows the other device, and pushes nothing', async ({ openDevice }) => {
	const { page: a } = await openDevice('A');
	const { page: b } = await openDevice('B');
	const pushes: string[] = [];
	b.on(
		'request',
		(request) => request.url().endsWith('/sync/push') && pushes.push(request.url()),
	);
	await shareEntry(a, b);
	await card(b, 'Walk').click();
	await rewriteEntry(a, 'Walk', 'We took the ferry.');
	await expect(card(a, 'Walk')).toContainText('synced');

	await nudgeSync(b);
	await expect(field(b, 'Entry text')).toHaveValue('We took the ferry.');
	await button(b, 'Back').click();
	await expect(card(b, 'Walk')).toContainText(/ferry.*synced/);
	expect(pushes).toEqual([]);
});
