const LARGEST_VALUE_BYTES = 2048;

export const keychain = new Map<
	string,
	{ value: string; keychainAccessible?: string; requireAuthentication?: boolean }
>();
export const sensor = { recognises: true };

export const ExpoSecureStore = {
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when unlocked, this device only',
	canUseBiometricAuthentication: () => true,
	async getValueWithKeyAsync(key: string) {
		const item = keychain.get(key);
		if (item?.requireAuthentication && !sensor.recognises) throw new Error('Not recognised');
		return item?.value ?? null;
	},
	deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
	async setValueWithKeyAsync(value: string, key: string, options: object) {
		if (Buffer.byteLength(value) > LARGEST_VALUE_BYTES)
			throw new Error('The value is too large');
		keychain.set(key, { value, ...options });
	},
};
