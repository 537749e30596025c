import { assert } from 'chai';
import { range, uniq } from 'es-toolkit';

import type { Suite } from './support/world';

const UUID_4 = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

export const random: Suite = {
	'each id is a new lowercase UUID of version 4'({ random }) {
		const ids = range(100).map(() => random.uuid());
		for (const id of ids) assert.match(id, UUID_4);
		assert.lengthOf(uniq(ids), 100);
	},

	'bytes come in the number asked for, take every value and never repeat'({ random }) {
		assert.lengthOf(random.bytes(12), 12);
		assert.lengthOf(uniq([...random.bytes(16_384)]), 256);
		assert.notDeepEqual(random.bytes(32), random.bytes(32));
	},
};
