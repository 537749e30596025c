import type { User } from '@clasp/contract';

import type { Database, Work } from '@/db/database';
import type { Ports } from '@/ports';
import type { AccountApi } from '@/ports/server';

import { ClaspError, StorageError } from '../errors';
import type { Gate } from '../locks/gate';
import type { JournalTries } from '../locks/journal-tries';
import type { Presence } from '../presence/presence';
import type { AccountFiles } from './account-files';
import type { Changes } from './changes';
import type { Precedence } from './precedence';

/** What a service is handed to do its work for the signed-in writer. */
export interface Context {
	readonly user: User;
	/** Names the account's database, files and keys on this device. */
	readonly storageId: string;
	readonly ports: Ports;
	readonly api: AccountApi;
	readonly database: Database;
	readonly precedence: Precedence;
	readonly files: AccountFiles;
	readonly changes: Changes;
	readonly gate: Gate;
	readonly presence: Presence;
	readonly tries: JournalTries;
}

export function timestamp({ ports }: Context): string {
	return new Date(ports.clock.now()).toISOString();
}

/** Commits something that the writer did, and lets the screens and sync know. */
export async function commitEdit<Result>(context: Context, work: Work<Result>): Promise<Result> {
	const result = await context.database.write(work).catch((error: unknown) => {
		throw error instanceof ClaspError ? error : new StorageError(error);
	});
	context.changes.emit('edit');
	return result;
}
