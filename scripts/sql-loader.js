import { readFile } from 'node:fs/promises';

/** A Node module hook that imports a .sql file as its text, as Babel does for the app. */
export async function load(url, context, nextLoad) {
	if (!url.endsWith('.sql')) return nextLoad(url, context);
	const text = await readFile(new URL(url), 'utf8');
	return {
		format: 'module',
		source: `export default ${JSON.stringify(text)}`,
		shortCircuit: true,
	};
}
