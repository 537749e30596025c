import { assert } from 'chai';

import { becomes, failureOf } from './support/outcomes';
import type { Suite } from './support/world';

/** Resolves once the work has begun, with a way to end it. */
const hold = (tabs, name: string) =>
	new Promise<() => void>((begun) => tabs.exclusively(name, () => new Promise(begun)));

export const tabs: Suite = {
	async 'work of one name takes turns in order, and holds up no other'({ tabs }) {
		const done = [];
		const release = await hold(tabs, 'sync');
		const waiting = ['second', 'third'].map((turn) =>
			tabs.exclusively('sync', async () => done.push(turn)),
		);
		await tabs.exclusively('photos', async () => done.push('other'));
		assert.deepEqual(done, ['other']);
		release();
		await Promise.all(waiting);
		assert.deepEqual(done, ['other', 'second', 'third']);
	},

	async 'work that fails passes on its error and its turn'({ tabs }) {
		const error = new Error('Failed');
		assert.strictEqual(
			await failureOf(tabs.exclusively('sync', () => Promise.reject(error))),
			error,
		);
		assert.strictEqual(await tabs.exclusively('sync', async () => 'result'), 'result');
	},

	async 'another tab waits for its turn'({ tabs }, world) {
		const other = (await world.openTab()).tabs;
		const done = [];
		const release = await hold(tabs, 'sync');
		const waiting = other.exclusively('sync', async () => done.push('sync'));
		await other.exclusively('photos', async () => done.push('photos'));
		release();
		await waiting;
		assert.deepEqual(done, ['photos', 'sync']);
	},

	async 'another tab hears the topics that it listens to, and this one none'({ tabs }, world) {
		const other = (await world.openTab()).tabs;
		const heard = [];
		tabs.onAnnounce('entries', () => heard.push('entries, here'));
		other.onAnnounce('entries', () => heard.push('entries'));
		other.onAnnounce('session', () => heard.push('session'))();
		tabs.announce('session');
		tabs.announce('entries');
		await becomes(() => heard, ['entries']);
	},
};
