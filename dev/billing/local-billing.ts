import { createURL, openURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createNanoEvents } from 'nanoevents';
import { Platform } from 'react-native';

import type { ConnectBilling } from '@/ports/billing';

/** Billing by the test pages of `shop.ts`. */
export function createLocalBilling(shopUrl: string): ConnectBilling {
	const events = createNanoEvents<{ return: () => void }>();

	return (userId, api) => {
		async function visit(page: 'checkout' | 'manage'): Promise<void> {
			// Offline, this fails in the app's own words instead of on the browser's error page.
			await api.plan.read();
			const back = createURL('settings/plan');
			const url = `${shopUrl}/${userId}/${page}?back=${encodeURIComponent(back)}`;
			// In a browser the page takes the app's place, since a pop-up may be blocked.
			await (Platform.OS === 'web' ? openURL(url) : openAuthSessionAsync(url, back));
			events.emit('return');
		}
		return {
			getPlan: api.plan.read,
			startUpgrade: () => visit('checkout'),
			openManage: () => visit('manage'),
			onReturn: (listener) => events.on('return', listener),
		};
	};
}
