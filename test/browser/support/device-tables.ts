import { openAdapterTab, serveAdapters } from './adapter-page';
import type { Device } from './fixtures';

/** Ends the app on a device that hasn't installed it, and reads each table of its database as text. */
export async function readEveryTable({ page, context }: Device) {
	const { origin } = new URL(page.url());
	await page.goto('about:blank');

	// Storage belongs to an origin, so the adapters are served in the app's place.
	const site = await serveAdapters();
	await context.route(`${origin}/**`, async (route) => {
		const url = route.request().url().replace(origin, site.url);
		await route.fulfill({ response: await route.fetch({ url }) });
	});
	try {
		const tab = await openAdapterTab(context, origin);
		const tables = await tab.ports.evaluate(async ({ secrets, databases }) => {
			const { user } = JSON.parse(await secrets.get('session'));
			const key = Uint8Array.from(atob(await secrets.get(`device-key.${user.id}`)), (byte) =>
				byte.charCodeAt(0),
			);
			const database = await databases.open(`clasp-${user.id}`, key);
			const asText = (value) =>
				value instanceof Uint8Array ? new TextDecoder().decode(value) : value;
			const texts: Record<string, string> = {};
			for (const [name] of await database.query(
				// A virtual table has no pages: what FTS5 holds is in ordinary tables beside it.
				`SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0`,
				[],
			))
				texts[name] = (await database.query(`SELECT * FROM "${name}"`, []))
					.flat()
					.map(asText)
					.join();
			await database.close();
			return texts;
		});
		await tab.page.close();
		return tables;
	} finally {
		await context.unrouteAll();
		site.close();
	}
}
