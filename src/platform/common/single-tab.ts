import { memoize, Mutex, noop } from 'es-toolkit';

import type { Tabs } from '@/ports/tabs';

/** For wherever just one copy of the app runs, so that there is no one to announce to. */
export function createSingleTab(): Tabs {
	const mutexFor = memoize((_name: string) => new Mutex());
	return {
		async exclusively(name, work) {
			const mutex = mutexFor(name);
			await mutex.acquire();
			try {
				return await work();
			} finally {
				mutex.release();
			}
		},
		announce: noop,
		onAnnounce: () => noop,
	};
}
