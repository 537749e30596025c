import { expect, onTestFinished, test } from 'vitest';

import { startRealServer } from '../support/real-server';
import { simulate } from './simulate';

const HARD_CASES = [
	'shows a conflict',
	'answers conflict',
	'answers cursor_expired',
	'answers cursor_unknown',
	'reply is lost after a write',
	'request arrives late and writes',
	'is killed in a transaction',
	'takes over the writing',
	'changes the passphrase',
	'turns encryption off',
	'enters an earlier passphrase',
	'photo is checked',
];

test(
	'random histories keep the promise, and reach the hard cases',
	{ timeout: 180_000 },
	async () => {
		const counts = await simulate({ runs: 80, seed: 1 });
		expect([...counts.keys()]).toEqual(expect.arrayContaining(HARD_CASES));
	},
);

test('random histories keep the promise on PostgreSQL', async () => {
	const backend = await startRealServer();
	onTestFinished(() => backend.close());
	const counts = await simulate({ runs: 12, seed: 2, backend });
	expect(counts.get('shows a conflict')).toBeGreaterThan(0);
});

test('a seed gives the same histories each time', async () => {
	expect(await simulate({ runs: 5, seed: 3 })).toEqual(await simulate({ runs: 5, seed: 3 }));
});
