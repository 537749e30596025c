import { type FileChooser, type Page, test } from '@playwright/test';

import { titlesExcept } from '../ports/support/cases';
import { type Sample, samples } from '../ports/support/samples';
import { START, TIME_ZONE } from '../ports/support/world';
import { serveAdapters } from './support/adapter-page';

const TITLES = titlesExcept(
	'biometrics',
	// The provider's page takes the app's place, and the answer starts it again.
	'providerPages: an app that stays running',
);

async function pick(chooser: FileChooser, chosen: Sample[]) {
	if (chosen.length === 0) return chooser.element().dispatchEvent('cancel');
	const files = chosen.map(async (name) => ({
		name,
		mimeType: '',
		buffer: Buffer.from(await samples.read(name)),
	}));
	await chooser.setFiles(await Promise.all(files));
}

let site: Awaited<ReturnType<typeof serveAdapters>>;
/** A new profile costs more than a case does, so they share this page, and each loads it afresh. */
let page: Page;

test.beforeAll(async ({ browser }) => {
	site = await serveAdapters();
	page = await browser.newPage({ timezoneId: TIME_ZONE });
	await page.clock.install();
	let chosen: Sample[] = [];
	page.on('filechooser', (chooser) => pick(chooser, chosen));
	const actions = {
		...site.peer,
		...samples,
		pass: (milliseconds) => page.clock.fastForward(milliseconds),
		setOnline: (isOnline) => page.context().setOffline(!isOnline),
		permit: (permissions) => page.context().grantPermissions(permissions),
		choose: (next) => void (chosen = next),
	};
	await page.exposeFunction('outside', (action, ...args) => actions[action](...args));
});

test.afterAll(async () => {
	await page.close();
	site.close();
});

for (const title of TITLES) {
	test(title, async () => {
		await page.context().setOffline(false);
		await page.context().clearPermissions();
		await page.goto(site.url);
		await page.clock.setSystemTime(START);
		await page.evaluate((own) => window.platform.check(own), title);
	});
}
