import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { emailSchema, type PulledRecord } from '@clasp/contract';
import { TOKEN_MS } from '@clasp/server/auth/rules';
import { cleanUp } from '@clasp/server/clean-up';
import { openDatabase } from '@clasp/server/db/database';
import { DAY_MS } from '@clasp/server/durations';
import type { Mail } from '@clasp/server/mail/mailer';
import { takeStock } from '@clasp/server/media/collect';
import { openFolderStore } from '@clasp/server/media/folder-store';
import { readSettings } from '@clasp/server/settings';
import { type ServerOptions, startServer } from '@clasp/server/start';

import { createHttpServer } from '@/platform/http';

import { createTestDatabase } from './postgres';

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

export const TEST_ENV = {
	// Never dialled: a test that sends by SMTP names its own mail server.
	SMTP_URL: 'smtp://mail.invalid',
	MAIL_FROM: 'Clasp <clasp@example.com>',
	AUTH_SECRET: 'a secret for tests, long enough to pass',
	PUBLIC_URL: 'http://localhost',
	PORT: '0',
	// For servers that are sent no photo. `startRealServer` gives each its own.
	MEDIA_DIR: join(tmpdir(), 'clasp-no-media'),
	CODES_PER_ADDRESS: '1000000',
	CODES_PER_CLIENT: '1000000',
	GUESSES_PER_ADDRESS: '1000000',
	GUESSES_PER_CLIENT: '1000000',
};

/** The real server on a throw-away database, with the same controls as the one in memory. */
export async function startRealServer({
	env,
	...options
}: ServerOptions & { env?: Record<string, string> } = {}) {
	const database = await createTestDatabase();
	const mails: Mail[] = [];
	let skewMs = 0;
	let backups = 0;
	const now = () => new Date(Date.now() + skewMs);
	const mailer = { send: (mail: Mail) => Promise.resolve(void mails.push(mail)) };
	const folder = mkdtempSync(join(tmpdir(), 'clasp-server-'));
	const mediaFolder = join(folder, 'media');
	const media = await openFolderStore(mediaFolder);
	const settings = readSettings({
		...TEST_ENV,
		MEDIA_DIR: mediaFolder,
		DATABASE_URL: database.url,
		...env,
	});
	const running = await startServer(settings, { mailer, now, ...options }).catch(
		async (error: unknown) => {
			await database.drop();
			throw error;
		},
	);
	const db = openDatabase(database.url);
	const pool = db.$client;

	return {
		url: running.url,
		databaseUrl: database.url,
		server: createHttpServer(running.url),
		pool,
		mediaFolder,
		/** Another instance, on the same database, folder, mailbox and clock. */
		startTwin: () => startServer(settings, { mailer, now, ...options }),
		takeStock: () => takeStock({ db, media, now }),
		lastCode(email: string) {
			const mail = mails.findLast(({ to }) => to === emailSchema.parse(email));
			const code = mail?.subject.match(/\d{6}/)?.[0];
			if (!code) throw new Error(`No code was sent to ${email}`);
			return code;
		},
		async advanceDays(days: number) {
			skewMs += days * DAY_MS;
			await cleanUp({ db, media, now });
		},
		async backup() {
			const backup = `backup_${++backups}`;
			await pool.query(`
				set transaction isolation level repeatable read;
				create schema ${backup};
				create table ${backup}.heads as table heads;
				create table ${backup}.commits as table commits;
				create table ${backup}.blobs as table blobs;
				create table ${backup}.records as table records`);
			cpSync(mediaFolder, join(folder, backup), { recursive: true });
			return backup;
		},
		/** Accounts and sessions stay. One that is newer than the backup is left empty. */
		async restore(backup: string) {
			await pool.query(`
				update heads set seq = 0, purged_seq = 0, token = commits.token
					from commits where commits.user_id = heads.user_id and commits.seq = 0;
				update heads set seq = kept.seq, purged_seq = kept.purged_seq, token = kept.token
					from ${backup}.heads as kept where kept.user_id = heads.user_id;
				delete from commits where seq > 0;
				insert into commits select * from ${backup}.commits where seq > 0;
				delete from blobs;
				insert into blobs table ${backup}.blobs;
				delete from records;
				insert into records table ${backup}.records`);
			rmSync(mediaFolder, { recursive: true });
			cpSync(join(folder, backup), mediaFolder, { recursive: true });
		},
		expireTokens() {
			skewMs += TOKEN_MS;
			return Promise.resolve();
		},
		async revokeSessions() {
			await pool.query('delete from sessions');
		},
		async records(email: string) {
			const { rows } = await pool.query<{ json: string }>(
				'select records.json from records join users on users.id = user_id where email = $1 order by seq',
				[emailSchema.parse(email)],
			);
			return rows.map(({ json }) => JSON.parse(json) as PulledRecord);
		},
		async blobs(email: string) {
			const { rows } = await pool.query('select id from users where email = $1', [email]);
			const keys = await media.list(rows[0].id);
			return new Map(
				keys.map((key) => [key, readFileSync(join(mediaFolder, rows[0].id, key))]),
			);
		},
		/** Every row of every table, as text. */
		async dump() {
			const tables = await pool.query(
				`select tablename from pg_tables where schemaname = 'public'`,
			);
			const contents = tables.rows.map(async ({ tablename }) => [
				tablename,
				(await pool.query(`table "${tablename}"`)).rows,
			]);
			return JSON.stringify(Object.fromEntries(await Promise.all(contents)));
		},
		async close() {
			await running.close();
			await pool.end();
			rmSync(folder, { recursive: true, force: true });
			await database.drop();
		},
	};
}
