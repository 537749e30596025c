import {
	canUseBiometricAuthentication,
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { Biometrics } from '@/ports/biometrics';

const OPTIONS = {
	requireAuthentication: true,
	authenticationPrompt: 'Unlock Clasp',
	// The library can't keep these under the same key as values that need no authentication.
	keychainService: 'clasp.biometrics',
	keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const biometrics: Biometrics = {
	isAvailable: canUseBiometricAuthentication,
	get: (name) => getItemAsync(name, OPTIONS),
	set: (name, value) => setItemAsync(name, value, OPTIONS),
	remove: (name) => deleteItemAsync(name, OPTIONS),
};
