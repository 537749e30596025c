import { assert } from 'chai';

import type { Suite } from './support/world';

export const files: Suite = {
	async 'a file can be written, replaced by a shorter one and removed'({ files }) {
		assert.strictEqual(await files.read('album', 'one'), null);
		await files.write('album', 'one', new Uint8Array([1, 2, 3, 4]));
		await files.write('album', 'one', new Uint8Array([9, 0, 255, 9]).subarray(1, 3));
		assert.deepEqual([...(await files.read('album', 'one'))], [0, 255]);
		assert.deepEqual(await files.list('album'), ['one']);
		await files.remove('album', 'one');
		await files.remove('album', 'one');
		assert.strictEqual(await files.read('album', 'one'), null);
	},

	async 'removing a folder, even twice, spares the others'({ files }) {
		for (const folder of ['ann', 'anna']) await files.write(folder, 'one', new Uint8Array([1]));
		await files.removeFolder('ann');
		await files.removeFolder('ann');
		assert.deepEqual(await files.list('ann'), []);
		assert.deepEqual(await files.list('anna'), ['one']);
	},
};
