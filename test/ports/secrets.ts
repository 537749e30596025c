import { assert } from 'chai';

import type { Suite } from './support/world';

export const secrets: Suite = {
	async 'a secret can be set, replaced and removed'({ secrets }) {
		assert.strictEqual(await secrets.get('token'), null);
		await secrets.set('token', 'first');
		await secrets.set('token', 'sëcond');
		assert.strictEqual(await secrets.get('token'), 'sëcond');
		await secrets.remove('token');
		assert.strictEqual(await secrets.get('token'), null);
	},

	async 'a secret of nearly 2 kB is kept under a name with a dot and a dash'({ secrets }) {
		await secrets.set('device-key.a_1', 'x'.repeat(2000));
		assert.lengthOf(await secrets.get('device-key.a_1'), 2000);
	},
};
