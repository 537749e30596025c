export const ExpoNetwork = new globalThis.expo.NativeModule();

export const connection = {
	isConnected: true,
	/** Joins or leaves a network at home that has no internet. */
	set(isConnected: boolean) {
		connection.isConnected = isConnected;
		const state = {
			type: isConnected ? 'WIFI' : 'NONE',
			isConnected,
			isInternetReachable: false,
		};
		ExpoNetwork.emit('onNetworkStateChanged', state);
		// Android says it all again whenever the signal's strength changes.
		if (isConnected && process.env.EXPO_OS === 'android')
			ExpoNetwork.emit('onNetworkStateChanged', { ...state });
	},
};
