import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { sweepFiles, trimCache } from '@/services/photos/cache';

import { fillDisk } from '../../support/faults';
import {
	addPhoto,
	countJpegs,
	openedFiles,
	photosIn,
	syncPhotos,
	writeWithPhoto,
} from '../../support/photos';
import { beginStory } from '../../support/story';

const folderOf = ({ account }) => `photos-${account.user.id}`;

test('files are under the device’s key, and go on signing out', async () => {
	const { a, journalId } = await beginStory();
	const { files } = a.hardware;
	const folder = folderOf(a);
	const { remoteKey } = await addPhoto(a, journalId, 'pier');
	expect(countJpegs([Buffer.from(await files.read(folder, remoteKey))])).toBe(0);
	expect(countJpegs(await openedFiles(a.account))).toBe(2);
	await a.client.signOut();
	expect(await files.list(folder)).toEqual([]);
});

test('a photo that nothing shows is never uploaded, and goes after 30 days', async () => {
	const { a, backend, email, journalId } = await beginStory();
	await addPhoto(a, journalId, 'pier');
	await a.account.files.write('left-by-a-crash', new Uint8Array(1));
	await syncPhotos(a);
	await sweepFiles(a.account);
	expect([(await backend.blobs(email)).size, (await a.summary()).unsynced]).toEqual([0, 0]);
	expect(await a.account.files.list()).toHaveLength(2);
	a.hardware.clock.jump(30 * millisecondsInDay);
	await sweepFiles(a.account);
	expect(await a.account.files.list()).toEqual([]);
});

test('a full cache drops full photos first, and never one that is still to be uploaded', async () => {
	const { a, journalId } = await beginStory();
	const sent = await writeWithPhoto(a, journalId, 'pier');
	await syncPhotos(a);
	const { photo } = await writeWithPhoto(a, journalId, 'dune');
	const unsent = [photo.thumbnailKey, photo.remoteKey];
	await trimCache(a.account, 30);
	expect(await a.account.files.list()).toEqual([sent.photo.thumbnailKey, ...unsent]);
	await trimCache(a.account, 0);
	expect(await a.account.files.list()).toEqual(unsent);
	expect(await photosIn(a, sent)).toEqual(['pier']);
});

test('a conflict keeps a photo that the other side deleted, for longer than the server does', async () => {
	const { a, b, backend, journalId, addDevice } = await beginStory();
	const entry = await writeWithPhoto(a, journalId, 'pier');
	await syncPhotos(a, b);
	await a.remove(entry);
	await b.edit(entry, 'Still wanted');
	await syncPhotos(a, b);
	await backend.advanceDays(31);
	await trimCache(b.account, 0);
	await b.sync();
	await b.resolve(entry, 'mine');
	const c = await addDevice();
	await syncPhotos(b, c);
	expect(await photosIn(c, entry)).toEqual(['pier']);
});

test('a damaged file is fetched again', async () => {
	const { a, journalId } = await beginStory();
	const entry = await writeWithPhoto(a, journalId, 'pier');
	await syncPhotos(a);
	await a.hardware.files.write(folderOf(a), entry.photo.remoteKey, new Uint8Array(40));
	expect(await photosIn(a, entry)).toEqual(['pier']);
});

test('a full disk refuses a photo clearly, and leaves no file', async () => {
	const { a, journalId } = await beginStory();
	fillDisk(a);
	await expect(addPhoto(a, journalId, 'pier')).rejects.toThrow('storage may be full');
	expect(await a.account.files.list()).toEqual([]);
});
