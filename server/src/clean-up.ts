import type { FastifyBaseLogger } from 'fastify';

import { finishPhotoRemovals } from './account/remove-photos';
import { purgeSignIns } from './auth/purge';
import type { Context } from './context';
import { HOUR_MS } from './durations';
import { collectBlobs, takeStock } from './media/collect';
import { purgeTombstones } from './sync/purge';

type CleanUpContext = Pick<Context, 'db' | 'media' | 'now'>;

/** Safe to run on several instances at once. */
export async function cleanUp({ db, media, now }: CleanUpContext): Promise<void> {
	await purgeTombstones(db, now());
	await purgeSignIns(db, now());
	await finishPhotoRemovals({ db, media });
	await collectBlobs({ db, media, now });
}

/** Cleans up now and every hour. The function it returns stops that, after any run under way. */
export function scheduleCleanUp(
	context: CleanUpContext,
	log: FastifyBaseLogger,
): () => Promise<void> {
	const stopping = new AbortController();
	let lastRun = Promise.resolve();
	let hasTakenStock = false;

	async function takeStockOnce(): Promise<void> {
		if (!hasTakenStock) await takeStock(context, stopping.signal);
		hasTakenStock = true;
	}

	function run(): void {
		lastRun = lastRun
			.then(takeStockOnce)
			.catch((err: unknown) => log.error({ err }, 'taking stock of photos failed'))
			.then(() => cleanUp(context))
			.catch((err: unknown) => log.error({ err }, 'clean-up failed'));
	}

	run();
	const timer = setInterval(run, HOUR_MS);
	return () => {
		clearInterval(timer);
		stopping.abort();
		return lastRun;
	};
}
