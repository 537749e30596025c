import { readFileSync } from 'node:fs';

import { noop, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { describeError } from '@/services/errors';
import { discardJournal } from '@/services/journals/discard-journal';
import { placePhoto, removePhoto } from '@/services/photo-intake/entry-photos';
import { preparePhoto } from '@/services/photo-intake/prepare-photo';
import { choosePin } from '@/services/pin/pin-settings';

import type { Device } from '../../support/device';
import { countJpegs, openedFiles, photosIn, pictureOf } from '../../support/photos';
import { cameraJpeg, drawQuarters } from '../../support/pictures';
import { encrypted } from '../../support/protection';
import { beginStory } from '../../support/story';

const PASSPHRASE = 'a long way from the harbour';
const JPEG = await cameraJpeg();
const FORMATS = {
	jpeg: JPEG,
	progressive: await drawQuarters().jpeg({ progressive: true }).toBuffer(),
	png: await drawQuarters().png().toBuffer(),
	webp: await drawQuarters().webp().toBuffer(),
	gif: await drawQuarters().gif().toBuffer(),
	avif: await drawQuarters().avif().toBuffer(),
	heic: readFileSync('test/fixtures/quarters.heic'),
};

function fileOf(name: string, content: Buffer = JPEG) {
	return {
		name,
		bytes: content.length,
		read: async () => new Uint8Array(content),
		render: vi.fn(async () => pictureOf(name)),
		discard: vi.fn(),
	};
}

const filesOf = (count: number) => range(count).map((index) => fileOf(`${index}`));

function problemsOf({ account }: Device, { entryId }: { entryId: string }) {
	return account.intake.reports.getState()[entryId]?.problems.map(describeError) ?? [];
}

test.each(Object.entries(FORMATS))(
	'a whole %s is taken, and one cut short is named',
	async (name, content) => {
		await expect(preparePhoto(fileOf(name, content))).resolves.toEqual(pictureOf(name));
		const withTrailer = Buffer.concat([content, Buffer.from('a moment of video')]);
		await expect(preparePhoto(fileOf(name, withTrailer))).resolves.toEqual(pictureOf(name));
		await expect(preparePhoto(fileOf(name, content.subarray(0, -20)))).rejects.toThrow(
			`“${name}” is incomplete`,
		);
	},
);

test('a file past a limit is refused without being decoded', async () => {
	const header = Buffer.from(FORMATS.png);
	header.writeUInt32BE(1_000_000, 16);
	const vast = fileOf('map.png', header);
	await expect(preparePhoto(vast)).rejects.toThrow('“map.png” has more than 100 megapixels.');
	await expect(preparePhoto({ ...vast, bytes: 51 * 2 ** 20 })).rejects.toThrow(
		'“map.png” is larger than 50 MB.',
	);
	expect(vast.render).not.toHaveBeenCalled();
});

test('bad files take no place, those that fit are added in order, and every copy is removed', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.openNew(journalId);
	const files = [fileOf('notes.jpg', Buffer.from('Shopping')), ...filesOf(12)];
	await a.account.intake.add(draft, files);

	expect(await photosIn(a, draft)).toEqual(range(10).map(String));
	expect(problemsOf(a, draft)).toEqual([
		'“notes.jpg” isn’t a JPEG, PNG, WebP, GIF or HEIC picture.',
		'Maximum 10 photos per entry. 2 photos weren’t added.',
	]);
	for (const { discard } of files) expect(discard).toHaveBeenCalledOnce();
});

test('adding goes on after the editor is left, one picture at a time, and keeps what was typed', async () => {
	const { a, journalId } = await beginStory();
	const drafts = [await a.openNew(journalId), await a.openNew(journalId)];
	const decoding = [0];
	async function render() {
		decoding.push(decoding.at(-1) + 1);
		drafts[0].edit({ body: 'Typed meanwhile' });
		await drafts[0].close();
		decoding.push(decoding.at(-1) - 1);
		return pictureOf('slow');
	}
	const files = filesOf(3).map((file) => ({ ...file, render }));
	await Promise.all([
		a.account.intake.add(drafts[0], files),
		a.account.intake.add(drafts[1], files.slice(1)),
	]);

	expect(Math.max(...decoding)).toBe(1);
	expect(await a.read(drafts[0])).toMatchObject({
		body: 'Typed meanwhile',
		photos: [{}, {}, {}],
	});
	expect(await a.conflict(drafts[0])).toBeNull();
	expect(a.account.intake.reports.getState()).toEqual({});
});

test('photos still on their way don’t bring back a deleted entry', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.open(await a.write(journalId, 'Never mind'));
	const files = filesOf(3);
	files[1].render.mockImplementation(async () => {
		a.account.intake.cancel(draft);
		await draft.remove();
		return pictureOf('late');
	});
	await a.account.intake.add(draft, files);

	expect(await a.entries(journalId)).toEqual([]);
	for (const { discard } of files) expect(discard).toHaveBeenCalledOnce();
});

test('photos still on their way don’t bring back a deleted journal', async () => {
	const { a, journalId } = await beginStory();
	const address = await a.write(journalId, 'Never mind');
	const files = filesOf(3);
	files[1].render.mockImplementation(async () => {
		await discardJournal(a.account, journalId);
		return pictureOf('late');
	});
	await a.account.intake.add(address, files);

	expect(await a.journals()).toEqual([]);
	expect(await a.entries(journalId)).toEqual([]);
	for (const { discard } of files) expect(discard).toHaveBeenCalledOnce();
});

test('a paste is counted from one, while the problems of the last are still on show', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.openNew(journalId);
	const { intake } = a.account;
	await intake.add(draft, [fileOf('notes.jpg', Buffer.from('Shopping')), ...filesOf(2)]);
	const adding = intake.add(draft, filesOf(2));

	expect(intake.reports.getState()[draft.entryId]).toMatchObject({ done: 0, total: 2 });
	await adding;
	expect(problemsOf(a, draft)).toHaveLength(1);
});

test('a photo can be moved, and Undo puts a removed one back even after leaving', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.openNew(journalId);
	await a.account.intake.add(draft, filesOf(3));
	const [first, , last] = draft.state.getState().fields.photos;
	placePhoto(draft, last, 0);
	const undo = removePhoto(a.account.drafts, draft, first);
	await draft.close();
	expect(await photosIn(a, draft)).toEqual(['2', '1']);

	await undo();
	expect(await photosIn(a, draft)).toEqual(['2', '0', '1']);
});

test('a photo taken while the system ended the app is sealed into its entry after unlocking', async () => {
	const { a, journalId, email } = await beginStory();
	await a.protect(journalId, encrypted(PASSPHRASE));
	const address = await a.write(journalId, 'At the harbour');
	a.hardware.images.pick = () => new Promise(noop);
	void a.account.intake.pick(await a.open(address), 'camera');
	await a.sync();
	const boat = fileOf('boat');
	a.hardware.images.recover = vi.fn(async () => []).mockResolvedValueOnce([boat]);
	await a.relaunch();
	await vi.waitFor(() => expect(boat.discard).toHaveBeenCalled(), 10_000);
	await a.relaunch();
	await a.sync();
	await a.client.forgetPin();
	await a.signIn(email);

	await a.unlock(journalId, PASSPHRASE);
	await expect.poll(() => photosIn(a, address), { timeout: 10_000 }).toEqual(['boat']);
	await expect.poll(a.account.files.list).toHaveLength(2);
	expect(countJpegs(await openedFiles(a.account))).toBe(0);
});

test.each([
	{ seconds: 30, isLocked: false },
	{ seconds: 150, isLocked: true },
])(
	'unsaved text and five photos are sealed after $seconds seconds in the picker',
	async ({ seconds, isLocked }) => {
		const { a, journalId } = await beginStory();
		await choosePin(a.account, '1234');
		await a.protect(journalId, encrypted(PASSPHRASE));
		const draft = await a.openNew(journalId);
		draft.edit({ body: 'Not saved yet' });
		a.hardware.images.pick = async () => {
			a.run.setPhase('background');
			await a.hardware.clock.advance(seconds * 1000);
			a.run.setPhase('active');
			return filesOf(5);
		};
		const picking = a.account.intake.pick(draft, 'library');
		if (isLocked) {
			await expect
				.poll(() => a.account.intake.reports.getState()[draft.entryId])
				.toMatchObject({ done: 0, total: 5 });
			await draft.close();
			await a.unlock(journalId, PASSPHRASE);
		}
		await picking;

		expect(a.account.appLock.state.getState()).toMatchObject({
			isLocked,
			pin: { timeoutSec: 0 },
		});
		expect((await a.read(draft)).body).toBe('Not saved yet');
		expect(await photosIn(a, draft)).toEqual(range(5).map(String));
		expect(countJpegs(await openedFiles(a.account))).toBe(0);
	},
);
