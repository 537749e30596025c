import { expect, test } from 'vitest';

import { getConversionStatus } from '@/services/encryption/conversion-status';
import { discardJournal } from '@/services/journals/discard-journal';
import { lockJournal } from '@/services/locks/relock';
import { enterEarlierPassphrase } from '@/services/locks/unlock';
import { trimCache } from '@/services/photos/cache';
import { measureConversionDownload } from '@/services/photos/conversion-download';
import { setCoverPhoto } from '@/services/photos/cover-photo';

import { onNext, recordCalls } from '../../support/faults';
import { passThrough } from '../../support/hardware';
import {
	addPhoto,
	countJpegs,
	look,
	photosIn,
	syncPhotos,
	writeWithPhoto,
} from '../../support/photos';
import { encrypted, NONE } from '../../support/protection';
import { onBothServers } from '../../support/story';
import { beginAlbum, WORDS } from './album';

onBothServers('Converting photos', (begin) => {
	test('begun offline, it takes in a cover and photos that the device never downloaded', async () => {
		const { a, b, entry, journalId, expectAllSealed } = await beginAlbum(begin);
		const cover = await addPhoto(a, journalId, 'cover');
		await setCoverPhoto(a.account, journalId, cover);
		await syncPhotos(a, b);
		expect(await measureConversionDownload(a.account, journalId)).toBe(0);
		expect(await measureConversionDownload(b.account, journalId)).toBe(
			entry.photo.bytes + 4096,
		);

		b.hardware.setOnline(false);
		await writeWithPhoto(b, journalId, 'dune');
		await b.protect(journalId, encrypted(WORDS));
		await syncPhotos(b);
		expect(await getConversionStatus(b.account, journalId)).toMatchObject({
			unconverted: 0,
			unconvertedPhotos: 3,
		});
		b.hardware.setOnline(true);
		await expectAllSealed(b, ['dune', 'pier']);

		const [{ coverPhoto }] = await b.journals();
		expect(coverPhoto).toMatchObject({ width: 1, height: 1, bytes: 4096 });
		expect(await look(b, journalId, coverPhoto)).toBe('cover');
		expect(await a.journals()).toMatchObject([{ coverPhoto: null }]);
		await expect(look(a, journalId, coverPhoto)).rejects.toThrow('locked');
	});

	test('two devices that convert at once make one copy, and no conflict', async () => {
		const { a, b, backend, email, journalId, expectAllSealed } = await beginAlbum(begin);
		onNext(a, 'media.upload', async (_call, proceed) => {
			await b.sync();
			await b.unlock(journalId, WORDS);
			await syncPhotos(b);
			return proceed();
		});
		await a.protect(journalId, encrypted(WORDS));
		await syncPhotos(a);
		expect((await backend.blobs(email)).size).toBe(2);
		await expectAllSealed(b);
	});

	test('a deleted photo is sealed too, so that an offline edit can still bring it back', async () => {
		const story = await beginAlbum(begin);
		const { a, b, backend, email, entry, journalId } = story;
		await b.edit(entry, 'From B');
		await a.remove(entry);
		await a.sync();
		await trimCache(a.account, 0);
		const c = await story.addDevice();
		await c.sync();
		await c.protect(journalId, encrypted(WORDS));
		lockJournal(c.account);
		await syncPhotos(c);
		expect(countJpegs((await backend.blobs(email)).values())).toBe(0);
		await c.unlock(journalId, WORDS);
		await syncPhotos(c);
		expect(await getConversionStatus(c.account, journalId)).toBeNull();

		await b.sync();
		await b.unlock(journalId, WORDS);
		await b.resolve(entry, 'mine');
		await story.expectAllSealed(b);
	});
});

test('a new passphrase and then turning encryption off each take the photos along', async () => {
	const { a, journalId, expectAllSealed, photosAMonthOn } = await beginAlbum();
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a);
	await a.protect(journalId, encrypted('second words'), WORDS);
	await expectAllSealed(a, ['pier'], 'second words');
	await a.protect(journalId, NONE, 'second words');
	await syncPhotos(a);
	expect(await photosAMonthOn()).toEqual(['pier']);
});

test('it goes on after a kill at any step', { timeout: 180_000 }, async () => {
	let step = 0;
	for (let wasKilled = true; wasKilled; step += 1) {
		const { b, journalId, expectAllSealed } = await beginAlbum();
		b.hardware.setOnline(false);
		await b.protect(journalId, encrypted(WORDS));
		let left = step;
		b.hardware.intercept = ({ name, args }, proceed) => {
			const isLasting =
				/upload|push|files\.(write|remove)/.test(name) || args[0] === 'COMMIT';
			if (isLasting && left-- === 0) b.run.kill();
			return proceed();
		};
		b.hardware.setOnline(true);
		await syncPhotos(b);
		wasKilled = left < 0;
		b.hardware.intercept = passThrough;
		await b.relaunch();
		await b.unlock(journalId, WORDS);
		await expectAllSealed(b);
	}
	expect(step).toBeGreaterThan(12);
});

test('no plaintext is sent once encryption is on, even from a queue that is under way', async () => {
	const { a, journalId, expectAllSealed } = await beginAlbum();
	await writeWithPhoto(a, journalId, 'dune');
	const uploads = recordCalls(a, 'media.upload');
	onNext(a, 'media.upload', (_call, proceed) =>
		proceed().then(() => a.protect(journalId, encrypted(WORDS))),
	);
	await syncPhotos(a);
	await expectAllSealed(a, ['dune', 'pier']);
	expect(uploads.map(({ args }) => args[0].keyId)).toEqual(Array(4).fill(expect.any(String)));
});

test('photos left sealed by turning encryption off ask for the earlier passphrase', async () => {
	const { a, b, entry, journalId, photosAMonthOn } = await beginAlbum();
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a, b);
	b.hardware.setOnline(false);
	await b.protect(journalId, NONE, WORDS);
	await b.relaunch();
	b.hardware.setOnline(true);
	await syncPhotos(b);
	await expect(photosIn(b, entry)).rejects.toMatchObject({ reason: 'earlier-passphrase' });
	expect(await getConversionStatus(b.account, journalId)).toMatchObject({
		needsEarlierPassphrase: true,
	});
	await enterEarlierPassphrase(b.account, journalId, WORDS);
	await syncPhotos(b);
	expect(await photosAMonthOn()).toEqual(['pier']);
});

test('a swapped blob shows as damaged, and a journal that locks meanwhile gives nothing', async () => {
	const { a, b, backend, email, entry, journalId } = await beginAlbum();
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a, b);
	await b.unlock(journalId, WORDS);
	await syncPhotos(b);
	const [photo] = (await b.read(entry)).photos;
	onNext(
		b,
		'media.download',
		async () => new Uint8Array((await backend.blobs(email)).get(photo.thumbnailKey)),
	);
	await expect(look(b, journalId, photo)).rejects.toMatchObject({ reason: 'damaged' });
	onNext(b, 'media.download', (_call, proceed) =>
		proceed().finally(() => lockJournal(b.account, journalId)),
	);
	await expect(look(b, journalId, photo)).rejects.toThrow('locked');
});

test('the shape of a cover that was set offline isn’t sent once encryption is on', async () => {
	const { a, journalId } = await beginAlbum();
	a.hardware.setOnline(false);
	await setCoverPhoto(a.account, journalId, await addPhoto(a, journalId, 'cover'));
	await a.protect(journalId, encrypted(WORDS));
	const pushes = recordCalls(a, 'sync.push');
	a.hardware.setOnline(true);
	await syncPhotos(a);
	expect(JSON.stringify(pushes)).toContain('"width"');
	expect(JSON.stringify(pushes)).not.toContain('"width":1536');
});

test('a photo that waited for an unlock stops counting once its journal is deleted', async () => {
	const { a, b, journalId } = await beginAlbum();
	await writeWithPhoto(b, journalId, 'dune');
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a, b);
	await discardJournal(b.account, journalId, { secret: WORDS });
	await syncPhotos(b);
	expect(await b.summary()).toMatchObject({ unsynced: 0, awaitingUnlock: [] });
});
