import { isEqual } from 'es-toolkit';
import { addNetworkStateListener, type NetworkState } from 'expo-network';

import type { Network } from '@/ports/network';

export const network: Network = {
	onChange(listener) {
		let last: NetworkState | undefined;
		const subscription = addNetworkStateListener((state) => {
			// Android says it all again whenever the signal's strength changes.
			if (isEqual(state, last)) return;
			last = state;
			// Not `isInternetReachable`: a server at home can answer on a network with no internet.
			listener(state.isConnected === true);
		});
		return () => subscription.remove();
	},
};
