import { assert } from 'chai';
import { without } from 'es-toolkit';

import type { Suite } from './support/world';

export const lifecycle: Suite = {
	async 'leaving and returning are reported, until the listener is cancelled'(
		{ lifecycle },
		world,
	) {
		const phases = [];
		const cancel = lifecycle.onChange((phase) => phases.push(phase));
		await world.moveTo('background');
		await world.moveTo('active');
		cancel();
		cancel();
		await world.moveTo('background');
		assert.deepEqual(without(phases, 'inactive'), ['background', 'active']);
	},

	async 'a hold on the exit does not keep the app from the background'({ lifecycle }, world) {
		const phases = [];
		lifecycle.onChange((phase) => phases.push(phase));
		const release = lifecycle.holdExit();
		await world.moveTo('background');
		release();
		release();
		assert.strictEqual(phases.at(-1), 'background');
	},
};
