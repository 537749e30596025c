import { isSameMinute } from 'date-fns/isSameMinute';

import type { Context } from '../account/context';
import { completeConversions } from '../encryption/complete-conversions';
import { ClaspError } from '../errors';
import { followNews } from '../news/follow-news';
import type { Progress } from '../progress';
import { listUnlocks } from '../resets/unlocks';
import { readCursor, writeCursor } from './cursor';
import { pullAll, startOver } from './pull';
import { openPush, pushAll } from './push';
import { recoveryCalledFor } from './recovery';
import { purgeTombstones } from './tombstones';

export interface SyncProgress extends Progress {
	readonly direction: 'download' | 'upload';
}

interface Run {
	/** Whether the last sync succeeded. */
	readonly isServerExpected: boolean;
	readonly onProgress: (progress: SyncProgress) => void;
}

const MOST_ROUNDS = 5;

/** Resolves to whether the device and the server have nothing more to tell each other. */
async function runRound(context: Context, { isServerExpected, onProgress }: Run): Promise<boolean> {
	try {
		const entered = await context.database.read(listUnlocks);
		const [marker, early] = await Promise.all([
			pullAll(context, (progress) => onProgress({ direction: 'download', ...progress })),
			// The first batch is taken while the pull travels. Offline, each try would add a sent copy.
			isServerExpected ? openPush(context).catch(() => null) : null,
		]);
		const hasMore = await pushAll(context, early, (progress) =>
			onProgress({ direction: 'upload', ...progress }),
		);
		await followNews(context, marker, entered);
		return !hasMore;
	} catch (error) {
		await startOver(context, recoveryCalledFor(error));
		return false;
	}
}

/** The time shows to the minute, so syncs within one minute are spared a write. */
async function recordSuccess({ database, ports }: Context): Promise<void> {
	const now = ports.clock.now();
	const { lastSyncedAt } = await database.read(readCursor);
	if (lastSyncedAt !== null && isSameMinute(lastSyncedAt, now)) return;
	await database.write(async (queries) => {
		await purgeTombstones(queries, now);
		await writeCursor(queries, { lastSyncedAt: now });
	});
}

/** One whole sync: a pull and a push, repeated if the server moved on between them. */
export async function runSync(context: Context, run: Run): Promise<void> {
	for (let round = 0; round < MOST_ROUNDS; round += 1) {
		if (!(await runRound(context, run))) continue;
		await completeConversions(context);
		return recordSuccess(context);
	}
	throw new ClaspError('Some changes couldn’t be synced yet. They are safe on this device.');
}
