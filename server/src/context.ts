import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { BlobStore } from './media/blob-store';
import type { Settings } from './settings';

/** What each feature of the server is handed. */
export interface Context {
	readonly db: Database;
	readonly mailer: Mailer;
	readonly media: BlobStore;
	readonly now: () => Date;
	readonly settings: Settings;
}
