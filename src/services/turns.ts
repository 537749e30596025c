import { Mutex } from 'es-toolkit';

import type { Queue } from '@/db/database';

/** A queue in which each piece of work starts when the one before it has ended. */
export function createTurns(): Queue {
	const mutex = new Mutex();
	return async (work) => {
		await mutex.acquire();
		try {
			return await work();
		} finally {
			mutex.release();
		}
	};
}

/** Runs `work` in its turn. Calls made before it has started share that one run. */
export function coalesce<Result>(queue: Queue, work: () => Promise<Result>): () => Promise<Result> {
	let waiting: Promise<Result> | null = null;
	return () =>
		(waiting ??= queue(() => {
			waiting = null;
			return work();
		}));
}
