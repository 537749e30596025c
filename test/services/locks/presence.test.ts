import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';

import { whilePresent } from '@/services/locks/relock';
import { choosePin, setPinTimeout } from '@/services/pin/pin-settings';

import { encrypted, password } from '../../support/protection';
import { beginStory, syncInTurn } from '../../support/story';

const MINUTE = 60_000;

async function begin(timeout = 0) {
	const { a, journalId } = await beginStory();
	await a.protect(journalId, encrypted('first words'));
	await choosePin(a.account, '1234');
	await setPinTimeout(a.account, timeout);
	const locked = () => ({
		app: a.account.appLock.state.getState().isLocked,
		journal: a.account.gate.locked.getState().journalIds.has(journalId),
	});
	return { a, journalId, locked, clock: a.hardware.clock, setPhase: a.run.setPhase };
}

test.each([
	[0, 0, true],
	[60, MINUTE - 1, false],
	[60, MINUTE, true],
	[900, 15 * MINUTE, true],
	[900, -1, true],
])('with a timeout of %i s, %i ms asleep locks the app: %s', async (timeout, away, app) => {
	const { clock, setPhase, locked } = await begin(timeout);
	setPhase('background');
	clock.jump(away);
	setPhase('active');
	expect(locked()).toEqual({ app, journal: true });
});

test('an interruption locks nothing', async () => {
	const { setPhase, locked } = await begin();
	setPhase('inactive');
	setPhase('active');
	expect(locked()).toEqual({ app: false, journal: false });
});

test('where timers run on, the app locks before the writer returns', async () => {
	const { clock, setPhase, locked } = await begin(300);
	setPhase('background');
	clock.advance(5 * MINUTE);
	expect(locked().app).toBe(true);
});

test.each([
	[2 * MINUTE - 1, false],
	[2 * MINUTE, true],
	[-1, true],
])('%i ms in the app’s own picker locks: %s', async (away, isLocked) => {
	const { a, clock, setPhase, locked } = await begin();
	await a.account.presence.whileAway(async () => {
		setPhase('background');
		clock.jump(away);
	});
	setPhase('active');
	expect(locked()).toEqual({ app: isLocked, journal: isLocked });
	setPhase('background');
	expect(locked()).toEqual({ app: true, journal: true });
});

test('a picker that never answers excuses no later absence', async () => {
	const { a, clock, setPhase, locked } = await begin();
	void a.account.presence.whileAway(() => new Promise(noop));
	clock.advance(2 * MINUTE);
	setPhase('background');
	expect(locked()).toEqual({ app: true, journal: true });
});

test('leaving while a secret is being checked opens nothing', async () => {
	const { a, journalId, setPhase, locked } = await begin();
	const { appLock } = a.account;
	appLock.lockNow();
	const checks = [
		appLock.unlockBy(() => appLock.check('1234')),
		whilePresent(a.account, () => a.unlock(journalId, 'first words')),
	];
	setPhase('background');
	setPhase('active');
	await Promise.all(checks);
	expect(locked()).toEqual({ app: true, journal: true });
});

test('a lock from another device counts as a locking, once', async () => {
	const { a, b, journalId } = await beginStory();
	await a.protect(journalId, password('open sesame'));
	await syncInTurn(a, b);
	await a.write(journalId, 'more');
	await syncInTurn(a, b);
	expect(b.account.gate.locked.getState()).toEqual({
		journalIds: new Set([journalId]),
		lockings: 1,
	});
});

test('a password that failed to save never locks its journal', async () => {
	const { a, journalId } = await beginStory();
	a.hardware.intercept = ({ args }, proceed) =>
		args[0] === 'COMMIT' ? Promise.reject(new Error('The disk is full')) : proceed();
	await expect(a.protect(journalId, password('open sesame'))).rejects.toThrow('Couldn’t save');
	a.run.setPhase('background');
	expect(a.account.gate.locked.getState().journalIds).toEqual(new Set());
});
