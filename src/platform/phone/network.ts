import { addNetworkStateListener } from 'expo-network';

import type { Network } from '@/ports/network';

export const network: Network = {
	onChange(listener) {
		// Not `isInternetReachable`: a server at home can answer on a network with no internet.
		const subscription = addNetworkStateListener(({ isConnected }) =>
			listener(isConnected === true),
		);
		return () => subscription.remove();
	},
};
