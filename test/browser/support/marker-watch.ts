import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { BrowserContext } from '@playwright/test';

import { REPOSITORY } from '../../../scripts/expo';

export const MARKER = 'quixoticzebra';

/** From the next load on, lists the address after each DOM change that leaves the marker in a page. */
export async function watchForMarker(context: BrowserContext) {
	const sightings: string[] = [];
	await context.exposeFunction('reportMarker', (path: string) => sightings.push(path));
	await context.addInitScript((marker) => {
		new MutationObserver((changes) => {
			const texts = [
				document.documentElement.outerHTML,
				...[...document.querySelectorAll('input, textarea')].map((input) => input.value),
				...changes.flatMap(({ addedNodes }) =>
					[...addedNodes].map((node) => node.textContent),
				),
			];
			if (texts.join().includes(marker)) window.reportMarker(location.pathname);
		}).observe(document, {
			subtree: true,
			childList: true,
			attributes: true,
			characterData: true,
		});
	}, MARKER);
	return sightings;
}

/** The address of every route file, with its parameters filled in. */
export function everyRoute(params: Record<string, string>) {
	return readdirSync(join(REPOSITORY, 'src/app'), { recursive: true, encoding: 'utf8' })
		.filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
		.map((file) =>
			`/${file}`.replace(/\(\w+\)\/|(index)?\.tsx$/g, '').replace(/\[(\w+)]/g, (_, name) => {
				if (!params[name]) throw new Error(`Give a value for [${name}] in ${file}`);
				return params[name];
			}),
		);
}
