import { assert } from 'chai';
import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';

import { becomes } from './support/outcomes';
import type { Suite, World } from './support/world';

const TUESDAY = 2;

const atNine = (body: string, changes = {}) => ({
	id: body,
	title: 'Clasp',
	body,
	weekday: null,
	hour: 21,
	minute: 0,
	...changes,
});

async function ask(notifications, world: World, answer: 'granted' | 'denied' = 'granted') {
	await world.answerPrompt(answer);
	assert.strictEqual(await notifications.permission(), 'undetermined');
	await notifications.requestPermission();
	assert.strictEqual(await notifications.permission(), answer);
}

export const notifications: Suite = {
	'they count as denied only once the writer has refused': ({ notifications }, world) =>
		ask(notifications, world, 'denied'),

	async 'each comes at its time on the wall clock, daily or on its weekday'(
		{ notifications },
		world,
	) {
		await ask(notifications, world);
		await notifications.schedule([atNine('Daily'), atNine('Tuesday', { weekday: TUESDAY })]);
		assert.deepEqual(await world.tray(), []);
		await world.pass(3 * MINUTE);
		await becomes(world.tray, ['Daily']);
		await world.tapNotification();
		await becomes(world.tray, []);
		await world.pass(DAY);
		await becomes(world.tray, ['Daily', 'Tuesday']);
	},

	async 'new schedules take the place of all earlier ones'({ notifications }, world) {
		await ask(notifications, world);
		await notifications.schedule([atNine('Dropped'), atNine('Kept')]);
		await notifications.schedule([atNine('Reworded', { id: 'Kept' })]);
		await world.pass(3 * MINUTE);
		await becomes(world.tray, ['Reworded']);
	},

	async 'clearing removes what is showing and what is scheduled'({ notifications }, world) {
		await ask(notifications, world);
		await notifications.schedule([atNine('Daily')]);
		await world.pass(3 * MINUTE);
		await becomes(world.tray, ['Daily']);
		await notifications.clear();
		await world.pass(DAY);
		assert.deepEqual(await world.tray(), []);
	},

	async 'another tab can clear them'({ notifications }, world) {
		const other = await world.openTab();
		await ask(notifications, world);
		await notifications.schedule([atNine('Daily')]);
		await world.pass(3 * MINUTE);
		await becomes(world.tray, ['Daily']);
		await other.notifications.clear();
		await becomes(world.tray, []);
		await world.pass(DAY);
		assert.deepEqual(await world.tray(), []);
	},

	async 'each tap is reported once, even if no one was listening'({ notifications }, world) {
		await ask(notifications, world);
		await notifications.schedule([atNine('One'), atNine('Two')]);
		await world.pass(3 * MINUTE);
		await becomes(world.tray, ['One', 'Two']);
		const heard = [];
		await world.tapNotification();
		notifications.onTap(() => heard.push('first listener'))();
		const cancel = notifications.onTap(() => heard.push('second listener'));
		assert.deepEqual(heard, ['first listener']);
		await world.tapNotification();
		cancel();
		assert.deepEqual(heard, ['first listener', 'second listener']);
	},
};
