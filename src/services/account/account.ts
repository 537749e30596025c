import type { User } from '@clasp/contract';

import type { Ports } from '@/ports';
import type { AccountApi } from '@/ports/server';

import { createDrafts, type Drafts } from '../entries/drafts';
import { startSync, type Sync } from '../sync/sync';
import { openAccountDatabase } from './account-storage';
import { createChanges } from './changes';
import type { Context } from './context';

/** A signed-in writer's journals on this device, with the work that runs beside them. */
export interface Account extends Context {
	readonly sync: Sync;
	readonly drafts: Drafts;
	close(): Promise<void>;
}

export async function openAccount(ports: Ports, user: User, api: AccountApi): Promise<Account> {
	const database = await openAccountDatabase(ports, user.id);
	const context = { user, ports, api, database, changes: createChanges(ports.tabs, user.id) };
	const sync = await startSync(context);
	const drafts = createDrafts(context, sync);
	return {
		...context,
		sync,
		drafts,
		async close() {
			sync.stop();
			await drafts.stop();
			await database.close();
		},
	};
}
