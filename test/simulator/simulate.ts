import { inspect } from 'node:util';

import fc from 'fast-check';

import { checkCryptography } from '@/services/crypto/self-check';

import { createMemoryServer } from '../support/memory-server';
import { type Counts, createChronicle } from './chronicle';
import { histories, type History } from './histories';
import { instantCryptography } from './instant-cryptography';
import { runHistory } from './run-history';
import { createSeededRandom } from './seeded-random';
import { type Backend, World } from './world';

interface Simulation {
	runs: number;
	seed: number;
	/** Without one, each history gets its own server in memory. */
	backend?: Backend;
	onPass?: (passed: number) => void;
}

function memoryServerFor({ salt, pageRecords }: History) {
	return createMemoryServer({ random: createSeededRandom(`${salt}/server`), pageRecords });
}

/** Gives how often each event came up, or throws with the seed and the shrunk history. */
export async function simulate({ runs, seed, backend, onPass }: Simulation) {
	// Its first run compiles WebAssembly, which takes a time that no seed decides.
	await checkCryptography({ cryptography: instantCryptography, random: createSeededRandom('') });
	const counts: Counts = new Map();
	let passed = 0;
	let story: string[] = [];
	const property = fc.asyncProperty(histories, async (history) => {
		const chronicle = createChronicle(counts);
		chronicle.count(history.hasOneWriter ? 'histories, one writer' : 'histories, many writers');
		try {
			await runHistory(new World(history, backend ?? memoryServerFor(history), chronicle));
			if (story.length === 0) onPass?.(++passed);
		} catch (error) {
			story = chronicle.lines;
			throw error;
		}
	});
	const { failed, numRuns, errorInstance } = await fc.check(property, { numRuns: runs, seed });
	if (!failed) return counts;
	const heading = `History ${numRuns} of seed ${seed} failed. Shrunk, it goes:`;
	throw new Error([heading, ...story, inspect(errorInstance)].join('\n  '));
}
