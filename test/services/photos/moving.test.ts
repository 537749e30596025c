import { ApiError } from '@clasp/contract';
import { expect, test } from 'vitest';

import { lockJournal } from '@/services/locks/relock';
import { setCoverPhoto } from '@/services/photos/cover-photo';
import { listUploadStates } from '@/services/photos/upload-state';

import { loseNextReply, onNext, recordCalls } from '../../support/faults';
import { passThrough } from '../../support/hardware';
import { addPhoto, look, photosIn, syncPhotos, writeWithPhoto } from '../../support/photos';
import { encrypted, password } from '../../support/protection';
import { beginStory, onBothServers, syncInTurn } from '../../support/story';

async function getUploadState(account, photoId) {
	return (await listUploadStates(account))[photoId] ?? 'uploaded';
}

function refuseUploads(device) {
	device.hardware.intercept = (call, proceed) =>
		call.name === 'media.upload'
			? Promise.reject(new ApiError('internal', 'No room'))
			: proceed();
	return recordCalls(device, 'media.upload');
}

onBothServers('Photos', (begin) => {
	test('another device keeps the thumbnail at once, and the photo once it has seen it', async () => {
		const { a, b, journalId } = await begin();
		const entry = await writeWithPhoto(a, journalId, 'pier');
		await syncPhotos(a, b);
		b.hardware.setOnline(false);
		expect(await look(b, journalId, entry.photo, 'thumbnail')).toBe('small pier');
		await expect(photosIn(b, entry)).rejects.toMatchObject({ reason: 'offline' });
		b.hardware.setOnline(true);
		await photosIn(b, entry);
		b.hardware.setOnline(false);
		await b.relaunch();
		expect(await photosIn(b, entry)).toEqual(['pier']);
	});

	test('text syncs while its photo is still on the way', async () => {
		const { a, b, journalId } = await begin();
		const entry = await writeWithPhoto(a, journalId, 'pier');
		let seen;
		onNext(a, 'media.upload', async (_call, proceed) => {
			await a.edit(entry, 'More words');
			await syncInTurn(a, b);
			seen = {
				texts: await b.texts(journalId),
				photo: await photosIn(b, entry).catch(({ reason }) => reason),
				upload: await getUploadState(a.account, entry.photo.id),
				badge: (await a.entries(journalId))[0].syncState,
				unsynced: (await a.summary()).unsynced,
			};
			return proceed();
		});
		await syncPhotos(a);
		expect(seen).toEqual({
			texts: ['More words'],
			photo: 'not-uploaded',
			upload: 'uploading',
			badge: 'pending',
			unsynced: 1,
		});
		expect(await a.entries(journalId)).toMatchObject([{ syncState: 'synced' }]);
		expect(await photosIn(b, entry)).toEqual(['pier']);
	});

	test('after “Keep both”, deleting one entry leaves the other its tags and photo', async () => {
		const { a, b, backend, journalId, addDevice } = await begin();
		const entry = await writeWithPhoto(a, journalId, 'pier');
		await a.edit(entry, 'First', { tags: ['sea', 'june'] });
		await syncPhotos(a, b);
		await a.edit(entry, 'From A');
		await b.edit(entry, 'From B');
		for (let turn = 0; turn < 5; turn++) await syncInTurn(a, b);
		await b.resolve(entry, 'both');
		await syncPhotos(b, a);
		expect(await a.texts(journalId)).toEqual(['From A', 'From B']);
		await a.remove(entry);
		await a.sync();
		await backend.advanceDays(31);

		const c = await addDevice();
		await c.sync();
		const [kept, ...others] = await c.entries(journalId);
		expect([kept.tags, others]).toEqual([['sea', 'june'], []]);
		expect(await photosIn(c, { journalId, entryId: kept.id })).toEqual(['pier']);
	});

	test('a restored server gets its photos back from any device that holds them', async () => {
		const { a, b, backend, journalId, addDevice } = await begin();
		const backup = await backend.backup();
		const entry = await writeWithPhoto(a, journalId, 'pier');
		await syncPhotos(a, b);
		await photosIn(b, entry);
		await backend.restore(backup);
		const c = await addDevice();
		await syncPhotos(b, c);
		expect(await photosIn(c, entry)).toEqual(['pier']);
	});
});

test('an upload is tried after 5 s, 30 s, 2 min and 10 min, and then waits to be retried', async () => {
	const { a, journalId } = await beginStory();
	const uploads = refuseUploads(a);
	const { photo } = await writeWithPhoto(a, journalId, 'pier');
	await syncPhotos(a);
	for (const seconds of [5, 30, 120, 600]) {
		expect(await getUploadState(a.account, photo.id)).toBe('pending');
		a.hardware.clock.advance(seconds * 1000 - 1);
		await syncPhotos(a);
		expect(uploads.splice(0)).toHaveLength(2);
		a.hardware.clock.advance(1);
		await syncPhotos(a);
		expect(uploads).toHaveLength(2);
	}
	a.hardware.intercept = passThrough;
	await a.relaunch();
	await syncPhotos(a);
	expect(await getUploadState(a.account, photo.id)).toBe('failed');
	expect(await a.summary()).toMatchObject({ unsynced: 1, photos: 1, failedPhotos: 1 });
	await a.account.photos.retry(photo.id);
	await a.account.photos.now();
	expect(await getUploadState(a.account, photo.id)).toBe('uploaded');
});

test('being offline uses up no tries, and a new connection retries what had failed', async () => {
	const { a, journalId } = await beginStory();
	async function waitAnHour() {
		for (let turn = 0; turn < 6; turn++) {
			a.hardware.clock.advance(600_000);
			await syncPhotos(a);
		}
	}
	refuseUploads(a);
	await writeWithPhoto(a, journalId, 'pier');
	await waitAnHour();
	a.hardware.setOnline(false);
	await writeWithPhoto(a, journalId, 'dune');
	await waitAnHour();
	expect(await a.summary()).toMatchObject({ photos: 2, failedPhotos: 1 });
	a.hardware.intercept = passThrough;
	a.hardware.setOnline(true);
	await syncPhotos(a);
	expect(await a.summary()).toMatchObject({ unsynced: 0 });
});

test('a blob whose reply was lost isn’t sent twice', async () => {
	const { a, journalId } = await beginStory();
	const uploads = recordCalls(a, 'media.upload');
	loseNextReply(a, 'media.upload');
	await writeWithPhoto(a, journalId, 'pier');
	await syncPhotos(a);
	uploads.length = 0;
	a.hardware.clock.advance(5000);
	await syncPhotos(a);
	expect([uploads, (await a.summary()).unsynced]).toEqual([[], 0]);
});

test('a password hides a journal’s photos, but not its cover', async () => {
	const { a, b, journalId } = await beginStory();
	const { photo } = await writeWithPhoto(a, journalId, 'pier');
	await setCoverPhoto(a.account, journalId, await addPhoto(a, journalId, 'cover'));
	await a.protect(journalId, password('secret'));
	lockJournal(a.account, journalId);
	await syncPhotos(a, b);
	expect(await look(b, journalId, (await b.journals())[0].coverPhoto)).toBe('cover');
	await expect(look(a, journalId, photo)).rejects.toThrow('locked');

	await b.unlock(journalId, 'secret');
	await setCoverPhoto(b.account, journalId, null);
	await syncInTurn(b, a);
	expect(await a.journals()).toMatchObject([{ coverPhoto: null }]);
});

test('an account without photos makes no call about them', async () => {
	const { a, journalId } = await beginStory();
	const calls = recordCalls(a, 'media.');
	await a.write(journalId, 'Only words');
	await syncPhotos(a);
	expect(calls).toEqual([]);
});

test('a device that had every thumbnail still fetches later ones, and those that an unlock reveals', async () => {
	const { a, b, journalId } = await beginStory();
	await a.protect(journalId, encrypted('first words'));
	const sealed = await writeWithPhoto(a, journalId, 'pier');
	await syncPhotos(a, b);
	const later = await writeWithPhoto(a, await a.startJournal('Trips'), 'dune');
	await syncPhotos(a, b, b);
	expect(await b.account.files.list()).toEqual([later.photo.thumbnailKey]);
	await b.unlock(journalId, 'first words');
	await syncPhotos(b);
	expect(await b.account.files.list()).toContain(sealed.photo.thumbnailKey);
});
