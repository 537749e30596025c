import { assert } from 'chai';

import { failureOf } from './support/outcomes';
import type { Suite } from './support/world';

export const biometrics: Suite = {
	async 'a value comes back for the writer alone, until it is removed'({ biometrics }, world) {
		assert.isTrue(biometrics.isAvailable());
		await biometrics.set('token', 'value');
		await world.showFace('stranger');
		await failureOf(biometrics.get('token'));
		await world.showFace('writer');
		assert.strictEqual(await biometrics.get('token'), 'value');
		await biometrics.remove('token');
		assert.isNull(await biometrics.get('token'));
	},

	async 'a new face ends a value, and spares a secret of the same name'(
		{ biometrics, secrets },
		world,
	) {
		await secrets.set('token', 'plain');
		await biometrics.set('token', 'guarded');
		await world.enrolFace();
		assert.isNull(await biometrics.get('token'));
		assert.strictEqual(await secrets.get('token'), 'plain');
	},
};
