const LARGEST_VALUE_BYTES = 2048;

export const keychain = new Map<
	string,
	{ value: string; keychainAccessible?: string; requireAuthentication?: boolean }
>();

export const sensor = {
	recognises: true,
	enrolFace() {
		for (const [name, item] of keychain) if (item.requireAuthentication) keychain.delete(name);
	},
};

const nameOf = (key: string, { keychainService = 'app' }) => `${keychainService}/${key}`;

export const ExpoSecureStore = {
	WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when unlocked, this device only',
	canUseBiometricAuthentication: () => true,
	async getValueWithKeyAsync(key: string, options: object) {
		const item = keychain.get(nameOf(key, options));
		if (item?.requireAuthentication && !sensor.recognises) throw new Error('Not recognised');
		return item?.value ?? null;
	},
	deleteValueWithKeyAsync: async (key: string, options: object) =>
		keychain.delete(nameOf(key, options)),
	async setValueWithKeyAsync(value: string, key: string, options: object) {
		if (Buffer.byteLength(value) > LARGEST_VALUE_BYTES)
			throw new Error('The value is too large');
		keychain.set(nameOf(key, options), { value, ...options });
	},
};
