import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { retry } from 'es-toolkit';
import { execa } from 'execa';
import getPort from 'get-port';

import { dropDatabase, ensureDatabase, localDatabaseUrl } from '../../../dev/database';
import { startLocalProvider } from '../../../dev/local-provider';
import { startMailCatcher } from '../../../dev/mail-catcher';
import { REPOSITORY } from '../../../scripts/expo';

const MAIN = join(REPOSITORY, 'server/dist/main.js');

async function spawnServer(env: Record<string, string>) {
	const child = execa(process.execPath, [MAIN], {
		cwd: REPOSITORY,
		env,
		all: true,
		reject: false,
	});
	const stop = () => {
		child.kill();
		return child;
	};
	try {
		await retry(() => fetch(`${env.PUBLIC_URL}/health`), { retries: 300, delay: 100 });
	} catch (cause) {
		throw new Error(`The server did not start:\n${(await stop()).all}`, { cause });
	}
	return { pid: child.pid, stop };
}

/** The built server and web app, on a free port, a throw-away database and real SMTP. */
export async function startBuiltBackend() {
	if (!existsSync(MAIN)) throw new Error('Run `npm run build` first');

	const databaseUrl = localDatabaseUrl(`clasp_browser_${randomBytes(8).toString('hex')}`);
	await ensureDatabase(databaseUrl);
	const mediaFolder = await mkdtemp(join(tmpdir(), 'clasp-media-'));
	const mail = await startMailCatcher();
	const provider = await startLocalProvider();
	const port = await getPort({ host: '127.0.0.1' });
	const url = `http://127.0.0.1:${port}`;

	async function cleanUp() {
		await mail.close();
		await provider.close();
		await dropDatabase(databaseUrl);
		await rm(mediaFolder, { recursive: true });
	}

	const { pid, stop } = await spawnServer({
		DATABASE_URL: databaseUrl,
		SMTP_URL: mail.smtpUrl,
		MAIL_FROM: 'Clasp <hello@clasp.test>',
		AUTH_SECRET: randomBytes(32).toString('hex'),
		PUBLIC_URL: url,
		HOST: '127.0.0.1',
		PORT: String(port),
		MEDIA_DIR: mediaFolder,
		OPENID_PROVIDERS: JSON.stringify([provider.settings]),
		// Every test signs in from the same IP address.
		CODES_PER_CLIENT: '10000',
		GUESSES_PER_CLIENT: '10000',
	}).catch(async (error) => {
		await cleanUp();
		throw error;
	});

	return { url, databaseUrl, mediaFolder, mail, pid, close: () => stop().then(cleanUp) };
}

export type BuiltBackend = Awaited<ReturnType<typeof startBuiltBackend>>;
