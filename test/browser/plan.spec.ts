import { button, shown } from './steps';
import { expect, test } from './support/fixtures';

test('a release shows the plan, and offers no upgrade or Pro covers', async ({ openDevice }) => {
	const { page } = await openDevice('A');
	await button(page, 'New journal').click();
	await expect(button(page, 'Orbit')).toBeVisible();
	await expect(button(page, 'Lotus')).toBeHidden();
	for (const name of ['Back', 'Settings', /^Plan/]) await button(page, name).click();
	await expect(shown(page, /^Free$/)).toBeVisible();
	await expect(shown(page, 'This server offers no upgrade')).toBeVisible();
	await expect(button(page, 'Upgrade')).toBeHidden();
});
