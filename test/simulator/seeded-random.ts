import { createHash } from 'node:crypto';

import type { Random } from '@/ports/random';

export function createSeededRandom(seed: string): Random {
	let draws = 0;
	const draw = (outputLength: number) =>
		createHash('shake128', { outputLength }).update(`${seed}/${draws++}`).digest();
	return {
		bytes: (length) => new Uint8Array(draw(length)),
		uuid: () =>
			draw(15)
				.toString('hex')
				.replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-'),
	};
}
