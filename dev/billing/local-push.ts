import { delay } from 'es-toolkit';

import type { Push } from '@/ports/push';

const RETRY_MS = 5000;

/** Hears of a change by keeping a request to `shop.ts` open. No push service is involved. */
export function createLocalPush(shopUrl: string): Push {
	async function listen(
		userId: string,
		listener: () => void,
		signal: AbortSignal,
	): Promise<void> {
		while (!signal.aborted) {
			const reply = await fetch(`${shopUrl}/${userId}/next-change`, {
				method: 'POST',
				signal,
			}).catch(() => null);
			if (reply?.ok) listener();
			else await delay(RETRY_MS);
		}
	}

	return {
		subscribe(userId, listener) {
			const stopping = new AbortController();
			void listen(userId, listener, stopping.signal);
			return () => stopping.abort();
		},
	};
}
