import { assert } from 'chai';

import { becomes } from './support/outcomes';
import type { Suite } from './support/world';

export const network: Suite = {
	async 'each change is reported once, until the listener is cancelled'({ network }, world) {
		const brief = [];
		const lasting = [];
		const cancel = network.onChange((isOnline) => brief.push(isOnline));
		network.onChange((isOnline) => lasting.push(isOnline));
		await world.setOnline(false);
		await becomes(() => lasting, [false]);
		cancel();
		cancel();
		await world.setOnline(true);
		await becomes(() => lasting, [false, true]);
		assert.deepEqual(brief, [false]);
	},
};
