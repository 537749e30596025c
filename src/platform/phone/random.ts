import { getRandomValues, randomUUID } from 'expo-crypto';

import type { Random } from '@/ports/random';

export const random: Random = {
	uuid: () => randomUUID(),
	// Not `getRandomBytes`, which can fall back to `Math.random` in a development build.
	bytes: (length) => getRandomValues(new Uint8Array(length)),
};
