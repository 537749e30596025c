import {
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { Secrets } from '@/ports/secrets';

/** A backup restored to another iPhone then holds the database, but not its key. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
	get: (name) => getItemAsync(name, OPTIONS),
	set: (name, value) => setItemAsync(name, value, OPTIONS),
	remove: (name) => deleteItemAsync(name, OPTIONS),
};
