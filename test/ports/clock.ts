import { assert } from 'chai';
import { millisecondsInHour as HOUR } from 'date-fns/constants';

import { START, type Suite, WINTER_OFFSET } from './support/world';

export const clock: Suite = {
	async 'it tells the time, and how far its zone is ahead of UTC'({ clock }, world) {
		await world.pass(HOUR);
		assert.closeTo(clock.now(), START + HOUR, 60_000);
		assert.strictEqual(clock.utcOffsetMinutes(START), WINTER_OFFSET);
	},

	'summer time goes by the instant that is asked about'({ clock }) {
		assert.strictEqual(clock.utcOffsetMinutes(Date.parse('2027-07-01')), WINTER_OFFSET + 60);
	},

	async 'a timer runs once, when it is due, unless it is cancelled'({ clock }, world) {
		const ran = [];
		clock.after(3 * HOUR, () => ran.push('late'));
		clock.after(HOUR, () => ran.push('early'));
		const cancel = clock.after(HOUR, () => ran.push('cancelled'));
		cancel();
		cancel();
		await world.pass(2 * HOUR);
		assert.deepEqual(ran, ['early']);
		await world.pass(2 * HOUR);
		assert.deepEqual(ran, ['early', 'late']);
	},
};
