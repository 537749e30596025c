import { assert } from 'chai';

import { failureOf } from './support/outcomes';
import type { Sample } from './support/samples';
import type { Suite, World } from './support/world';

const planFor = (longestEdge: number) => ({
	full: { longestEdge, quality: 0.8 },
	thumbnail: { longestEdge: 16, quality: 0.7 },
	isHeic: false,
	isOpaque: false,
});

async function pick(images, world: World, chosen: Sample[], source = 'library') {
	await world.choose(chosen);
	return images.pick(source, 10);
}

async function assertUpright({ samples }: World, jpeg: Uint8Array, width: number, height: number) {
	const { quarters } = await samples.describe(await samples.read('upright.png'));
	assert.deepEqual(await samples.describe(jpeg), {
		format: 'jpeg',
		width,
		height,
		quarters,
		hasExif: false,
	});
}

export const images: Suite = {
	async 'the library gives the files in order, with their names and bytes'({ images }, world) {
		const chosen: Sample[] = ['upright.png', 'sideways.jpg'];
		const files = await pick(images, world, chosen);
		assert.deepEqual(
			files.map(({ name }) => name),
			chosen,
		);
		for (const file of files) {
			const content = await world.samples.read(file.name);
			assert.strictEqual(file.bytes, content.length);
			assert.deepEqual(await file.read(), content);
			file.discard();
		}
		assert.deepEqual(await images.recover(), []);
	},

	async 'cancelling gives no files'({ images }, world) {
		assert.deepEqual(await pick(images, world, [], 'library'), []);
		assert.deepEqual(await pick(images, world, [], 'camera'), []);
	},

	async 'a picture is rendered upright, shrunk and without its metadata'({ images }, world) {
		const [file] = await pick(images, world, ['sideways.jpg']);
		const { jpeg, thumbnail, ...size } = await file.render(planFor(80));
		assert.deepEqual(size, { width: 60, height: 80 });
		await assertUpright(world, jpeg, 60, 80);
		await assertUpright(world, thumbnail, 12, 16);
	},

	async 'the camera gives its photo, which is never enlarged'({ images }, world) {
		const [file] = await pick(images, world, ['upright.png'], 'camera');
		await assertUpright(world, (await file.render(planFor(2048))).jpeg, 90, 120);
	},

	async 'a camera that is refused is told from one that is missing'({ images }, world) {
		for (const problem of ['unavailable', 'denied'] as const) {
			await world.blockCamera(problem);
			assert.strictEqual(await images.pick('camera', 1), problem);
		}
	},

	async 'transparency turns white'({ images }, world) {
		const [file] = await pick(images, world, ['clear.png']);
		const { quarters } = await world.samples.describe((await file.render(planFor(80))).jpeg);
		assert.deepEqual(quarters, Array(4).fill('#fff'));
	},

	async 'a file that is no picture fails to render'({ images }, world) {
		const [file] = await pick(images, world, ['words.jpg']);
		await failureOf(file.render(planFor(80)));
	},

	async 'a link leads to just the bytes of a view, in memory'({ images }, world) {
		const jpeg = await world.samples.read('sideways.jpg');
		const { uri, release } = images.link(new Uint8Array([9, ...jpeg, 9]).subarray(1, -1));
		assert.match(uri, /^(blob|data):/);
		assert.deepEqual(await world.load(uri), jpeg);
		release();
	},
};
