import type { User } from '@clasp/contract';

import type { Ports } from '@/ports';
import type { AccountApi } from '@/ports/server';

import { type Converter, startConverter } from '../encryption/converter';
import { createDrafts, type Drafts } from '../entries/drafts';
import { createGate } from '../locks/gate';
import { createJournalTries } from '../locks/journal-tries';
import { reviewLocks, startRelocking } from '../locks/relock';
import { type PhotoIntake, startPhotoIntake } from '../photo-intake/photo-intake';
import { type PhotoMover, startPhotoMover } from '../photos/photo-mover';
import { type AppLock, startAppLock } from '../pin/app-lock';
import { startPresence } from '../presence/presence';
import { type Notifier, startNotifier } from '../reminders/notifier';
import { startIndexer } from '../search/indexer';
import { startSync, type Sync } from '../sync/sync';
import { openAccountDatabase, openAccountFiles } from './account-storage';
import { createChanges } from './changes';
import type { Context } from './context';
import { createPrecedence } from './precedence';
import { storageIdOf } from './storage-id';

/** A signed-in writer's journals on this device, with the work that runs beside them. */
export interface Account extends Context {
	readonly appLock: AppLock;
	readonly sync: Sync;
	readonly drafts: Drafts;
	readonly notifier: Notifier;
	readonly converter: Converter;
	readonly photos: PhotoMover;
	readonly intake: PhotoIntake;
	close(): Promise<void>;
}

async function startAccount(context: Context): Promise<Account> {
	const appLock = await startAppLock(context);
	await reviewLocks(context);
	const stopIndexing = startIndexer(context);
	const stopRelocking = startRelocking(context);
	const sync = await startSync(context);
	const drafts = createDrafts(context, sync);
	const intake = startPhotoIntake(context, drafts);
	const notifier = startNotifier(context);
	const converter = startConverter(context, sync);
	const photos = startPhotoMover(context, sync);
	return {
		...context,
		appLock,
		sync,
		drafts,
		notifier,
		converter,
		photos,
		intake,
		async close() {
			sync.stop();
			intake.stop();
			converter.stop();
			photos.stop();
			stopIndexing();
			stopRelocking();
			appLock.stop();
			context.presence.stop();
			context.tries.stop();
			context.gate.close();
			await drafts.stop();
			await notifier.stop();
			await context.database.close();
		},
	};
}

export async function openAccount(ports: Ports, user: User, api: AccountApi): Promise<Account> {
	const storageId = await storageIdOf(ports, user.id);
	const files = await openAccountFiles(ports, storageId);
	const database = await openAccountDatabase(ports, storageId);
	const context = {
		user,
		storageId,
		ports,
		api,
		database,
		files,
		changes: createChanges(ports.tabs, user.id),
		precedence: createPrecedence(ports.clock),
		gate: createGate(),
		presence: startPresence(ports),
		tries: createJournalTries(ports, database),
	};
	return startAccount(context).catch(async (error: unknown) => {
		context.presence.stop();
		await database.close();
		throw error;
	});
}
