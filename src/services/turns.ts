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
