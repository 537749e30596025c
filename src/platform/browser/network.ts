import type { Network } from '@/ports/network';

export const network: Network = {
	onChange(listener) {
		const subscription = new AbortController();
		const { signal } = subscription;
		window.addEventListener('online', () => listener(true), { signal });
		window.addEventListener('offline', () => listener(false), { signal });
		return () => subscription.abort();
	},
};
