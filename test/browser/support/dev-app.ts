import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { retry } from 'es-toolkit';
import { execa } from 'execa';
import getPort from 'get-port';

import { dropDatabase, localDatabaseUrl } from '../../../dev/database';
import { REPOSITORY } from '../../../scripts/expo';

/** What `npm run dev` starts, on a throw-away database. Sign-in codes are read from its terminal. */
export async function withDevApp(use) {
	const env = {
		DATABASE_URL: localDatabaseUrl(`clasp_browser_${randomBytes(8).toString('hex')}`),
		MEDIA_DIR: await mkdtemp(join(tmpdir(), 'clasp-media-')),
		APP_PORT: String(await getPort()),
		PORT: String(await getPort()),
	};
	const child = execa(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
		cwd: REPOSITORY,
		env,
		all: true,
		reject: false,
	});
	let printed = '';
	child.all.on('data', (text) => (printed += text));
	const patiently = (work) => retry(work, { retries: 600, delay: 200 });

	function nextCode() {
		const from = printed.length;
		return patiently(async () => /Mail to \S+ .*(\d{6})/.exec(printed.slice(from))[1]);
	}

	try {
		const url = `http://localhost:${env.APP_PORT}`;
		await patiently(() => fetch(`${url}/status`)).catch((cause) => {
			throw new Error(`The development app did not start:\n${printed}`, { cause });
		});
		await use({ url, mail: { nextCode } });
	} finally {
		child.kill();
		await child;
		await dropDatabase(env.DATABASE_URL);
		await rm(env.MEDIA_DIR, { recursive: true });
	}
}
