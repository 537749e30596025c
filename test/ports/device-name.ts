import { assert } from 'chai';

import type { Suite } from './support/world';

export const deviceName: Suite = {
	'it says what kind of device this is'({ deviceName }, world) {
		assert.match(deviceName, world.deviceName);
	},
};
