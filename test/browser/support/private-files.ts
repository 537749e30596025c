import type { Page } from '@playwright/test';

/** The files in the origin's private folder by name, with one character for each byte. */
export function readPrivateFiles(page: Page) {
	return page.evaluate(async () => {
		const files: Record<string, string> = {};
		for await (const entry of (await navigator.storage.getDirectory()).values()) {
			if (entry.kind !== 'file') continue;
			const bytes = await (await entry.getFile()).arrayBuffer();
			files[entry.name] = new TextDecoder('latin1').decode(bytes);
		}
		return files;
	});
}
