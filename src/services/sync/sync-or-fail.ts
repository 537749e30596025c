import { UnreachableError } from '@/ports/server';

import { ClaspError } from '../errors';
import type { Sync } from './sync';

/** For the few steps that mustn't go ahead unless this device and the server agree. */
export async function syncOrFail(sync: Sync): Promise<void> {
	await sync.now();
	const { phase, lastError } = sync.status.getState();
	// The next sync has begun already, and has replaced this one's outcome.
	if (phase === 'syncing') return syncOrFail(sync);
	if (phase === 'offline') throw new UnreachableError();
	if (lastError !== null) throw new ClaspError(lastError);
}
