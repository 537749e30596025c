import { scheduleCleanUp } from './clean-up';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { type AppOptions, buildApp } from './http/app';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { openFolderStore } from './media/folder-store';
import type { Settings } from './settings';

export interface ServerOptions extends AppOptions {
	/** Sends by SMTP_URL when left out. */
	readonly mailer?: Mailer;
	/** The clock that ages codes, tokens and tombstones. */
	readonly now?: () => Date;
}

export interface RunningServer {
	readonly url: string;
	/** Lets the requests in flight finish first. */
	close(): Promise<void>;
}

export async function startServer(
	settings: Settings,
	options: ServerOptions = {},
): Promise<RunningServer> {
	const media = await openFolderStore(settings.MEDIA_DIR);
	await migrateDatabase(settings.DATABASE_URL);

	const db = openDatabase(settings.DATABASE_URL);
	const { now = (): Date => new Date(), mailer = createSmtpMailer(settings) } = options;
	const app = await buildApp({ db, mailer, media, now, settings }, options);
	const stopCleanUp = scheduleCleanUp({ db, media, now }, app.log);

	async function close(): Promise<void> {
		await app.close();
		await stopCleanUp();
		await db.$client.end();
	}

	try {
		return { url: await app.listen({ host: settings.HOST, port: settings.PORT }), close };
	} catch (error) {
		await close();
		throw error;
	}
}
