import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { ProviderSettings } from '@clasp/server/auth/social/provider-settings';
import { readSettings } from '@clasp/server/settings';
import { type ServerOptions, startServer } from '@clasp/server/start';

import { REPOSITORY } from '../scripts/expo';
import { ensureDatabase, localDatabaseUrl } from './database';
import { exitWith } from './exit';
import { type MailCatcher, startMailCatcher } from './mail-catcher';

const DATA_FOLDER = join(REPOSITORY, '.data');

interface BackendOptions extends ServerOptions {
	readonly host: string;
	readonly port: number;
	readonly inboxPort?: number;
	/** Offered for social sign-in, unless OPENID_PROVIDERS names others. */
	readonly providers?: readonly ProviderSettings[];
}

export interface Backend {
	readonly url: string;
	readonly databaseUrl: string;
	readonly mail: MailCatcher;
	close(): Promise<void>;
}

/** Made once for each checkout, so that sign-ins outlast a restart. */
async function readAuthSecret(): Promise<string> {
	const path = join(DATA_FOLDER, 'auth-secret');
	await mkdir(DATA_FOLDER, { recursive: true });
	if (!existsSync(path)) await writeFile(path, randomBytes(32).toString('hex'), { mode: 0o600 });
	return readFile(path, 'utf8');
}

async function prepareDatabase(): Promise<string> {
	const url = process.env.DATABASE_URL || localDatabaseUrl('clasp_dev');
	await ensureDatabase(url).catch((error: NodeJS.ErrnoException) =>
		exitWith(
			`Can't use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL, as in postgres://user:password@localhost/clasp_dev`,
		),
	);
	return url;
}

/** The real server on the development database, with its mail going to a catcher. */
export async function startBackend({
	host,
	port,
	inboxPort,
	providers = [],
	...options
}: BackendOptions): Promise<Backend> {
	const url = `http://${host}:${port}`;
	const databaseUrl = await prepareDatabase();
	const mail = await startMailCatcher(inboxPort);
	const settings = readSettings({
		AUTH_SECRET: await readAuthSecret(),
		MAIL_FROM: 'Clasp <hello@clasp.test>',
		MEDIA_DIR: join(DATA_FOLDER, 'media'),
		OPENID_PROVIDERS: JSON.stringify(providers),
		...process.env,
		DATABASE_URL: databaseUrl,
		SMTP_URL: mail.smtpUrl,
		PUBLIC_URL: url,
		HOST: host,
		PORT: String(port),
	});
	const server = await startServer(settings, { logger: { level: 'warn' }, ...options });

	return {
		url,
		databaseUrl,
		mail,
		async close() {
			await server.close();
			await mail.close();
		},
	};
}
