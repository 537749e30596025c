import type { Random } from '@/ports/random';

export const random: Random = {
	uuid: () => crypto.randomUUID(),
	bytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
};
