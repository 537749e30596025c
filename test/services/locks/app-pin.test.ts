import { expect, test } from 'vitest';

import { removePin, choosePin } from '@/services/pin/pin-settings';

import { beginStory } from '../../support/story';

const isLocked = (device) => device.account.appLock.state.getState().isLocked;
const enter = ({ account: { appLock } }, digits) => appLock.unlockBy(() => appLock.check(digits));
const pinSecrets = (device) =>
	[...device.hardware.secrets.keys()].filter((name) => name.startsWith('pin'));

async function guess(device, times) {
	for (let made = 0; made < times; made += 1)
		await expect(enter(device, '0000')).rejects.toThrow('Incorrect PIN');
}

async function begin() {
	const story = await beginStory();
	await choosePin(story.a.account, '1234');
	return story;
}

test('a PIN is 4 to 6 digits', async () => {
	const { a } = await beginStory();
	for (const digits of ['123', '1234567', '12a4'])
		await expect(choosePin(a.account, digits)).rejects.toThrow('Use 4 to 6 digits');
});

test('wrong tries and their lockout outlast a restart and a change of date', async () => {
	const { a } = await begin();
	await guess(a, 3);
	await a.relaunch();
	await guess(a, 2);
	a.hardware.clock.jump(86_400_000);
	await a.relaunch();
	await expect(enter(a, '1234')).rejects.toThrow('Too many wrong tries');
	expect(isLocked(a)).toBe(true);

	const secondsLeft = () => a.account.appLock.tries.count.getState().secondsLeft;
	for (let left = 29; left >= 0; left -= 1) {
		a.hardware.clock.advance(1000);
		await expect.poll(secondsLeft, { interval: 1 }).toBe(left);
	}
	await guess(a, 5);
	expect(secondsLeft()).toBe(60);
});

test('tabs agree when the PIN is set, changed and removed', async () => {
	const { a, addTab } = await beginStory();
	const tab = await addTab(a);
	await choosePin(a.account, '1234');
	await expect.poll(() => isLocked(tab)).toBe(true);
	await enter(tab, '1234');

	await choosePin(tab.account, '567890');
	await expect.poll(() => isLocked(a)).toBe(true);
	await expect(enter(a, '1234')).rejects.toThrow('Incorrect PIN');
	expect(isLocked(tab)).toBe(false);

	await removePin(tab.account);
	await expect.poll(() => isLocked(a)).toBe(false);
});

test('Forgot PIN works offline, opens no tab, and keeps unsynced writing', async () => {
	const { a, addTab, email, journalId } = await begin();
	const tab = await addTab(a);
	const { appLock } = tab.account;
	a.hardware.setOnline(false);
	await a.write(journalId, 'unsynced');
	await a.client.forgetPin();
	await expect.poll(() => tab.client.state.getState().status).toBe('signed-out');
	expect(appLock.state.getState().isLocked).toBe(true);

	a.hardware.setOnline(true);
	await a.signIn(email);
	expect(isLocked(a)).toBe(false);
	expect(await a.texts(journalId)).toEqual(['unsynced']);
});

test('signing out clears the PIN and its tries', async () => {
	const { a } = await begin();
	await guess(a, 1);
	expect(pinSecrets(a)).toHaveLength(2);
	await a.client.signOut();
	expect(pinSecrets(a)).toEqual([]);
});
