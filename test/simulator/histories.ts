import { union } from 'es-toolkit';
import fc from 'fast-check';

import { OPERATIONS } from './operations';
import { StepLists } from './step-lists';

export interface Step {
	operation: string;
	machine: number;
	tab: number;
	choice: number;
}

/** All that decides what happens. Any list of steps is valid, so any step can be shrunk away. */
export interface History {
	hasOneWriter: boolean;
	steps: Step[];
	machines: number;
	/** The most records in a pulled page, on the server in memory. */
	pageRecords: number;
	/** Seeds every id. */
	salt: number;
}

const FEWEST_STEPS = 15;
const MOST_STEPS = 60;
const ALWAYS = ['write', 'sync'];

function stepsAmong(names: string[]) {
	const weighted = union(names, ALWAYS).flatMap((name) =>
		Array<string>(OPERATIONS[name].weight).fill(name),
	);
	const step = fc.record({
		operation: fc.constantFrom(...weighted),
		// Sixty values divide evenly among 2, 3, 4 or 5 devices.
		machine: fc.nat(59),
		tab: fc.nat(1),
		choice: fc.nat(119),
	});
	return fc.array(step, { minLength: FEWEST_STEPS, maxLength: MOST_STEPS, size: 'max' });
}

/** Each history draws on only some operations, so that rare ones meet far more often. */
function historiesWith(hasOneWriter: boolean): fc.Arbitrary<History> {
	const names = Object.keys(OPERATIONS).filter(
		(name) => !(hasOneWriter && OPERATIONS[name].canCauseConflict),
	);
	const someNames = fc.subarray(names, { minLength: Math.ceil(names.length / 3) });
	return fc.record({
		hasOneWriter: fc.constant(hasOneWriter),
		steps: new StepLists(someNames.chain(stepsAmong)),
		machines: fc.constantFrom(2, 2, 3, 3, 4, 5),
		pageRecords: fc.constantFrom(Infinity, 1, 2),
		salt: fc.noShrink(fc.nat()),
	});
}

export const histories = fc.oneof(
	{ weight: 3, arbitrary: historiesWith(false) },
	{ weight: 1, arbitrary: historiesWith(true) },
);
