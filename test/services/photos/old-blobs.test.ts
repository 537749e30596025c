import { expect, test } from 'vitest';

import { UnreachableError } from '@/ports/server';
import { getConversionStatus } from '@/services/encryption/conversion-status';
import { enterEarlierPassphrase } from '@/services/locks/unlock';
import { trimCache } from '@/services/photos/cache';
import { setCoverPhoto } from '@/services/photos/cover-photo';
import { listNotices } from '@/services/sync/notices';

import { recordCalls } from '../../support/faults';
import { passThrough } from '../../support/hardware';
import { addPhoto, look, syncPhotos, writeWithPhoto } from '../../support/photos';
import { encrypted, NONE } from '../../support/protection';
import { beginAlbum, WORDS } from './album';

test('an editor left open through a conversion still shows its photos, and saves the new blobs', async () => {
	const { b, entry, journalId, expectAllSealed } = await beginAlbum();
	const draft = await b.open(entry);
	const unsaved = await addPhoto(b, journalId, 'dune');
	await b.protect(journalId, encrypted(WORDS));
	await syncPhotos(b);
	expect(draft.state.getState().fields.photos).toEqual([entry.photo]);
	expect(await look(b, journalId, entry.photo)).toBe('pier');
	draft.edit({ photos: [entry.photo, unsaved] });
	await draft.flush();
	expect((await b.read(entry)).photos[0].keyId).not.toBeNull();
	await expectAllSealed(b, ['dune', 'pier']);
});

test('Undo after a conversion brings the photo back, sealed', async () => {
	const { a, entry, journalId, expectAllSealed } = await beginAlbum();
	const undo = await (await a.open(entry)).remove();
	await a.protect(journalId, encrypted(WORDS));
	await expectAllSealed(a, []);
	await undo();
	await expectAllSealed(a);
});

test('so does Undo of a deletion during the conversion, with a photo that no device had', async () => {
	const { a, entry, journalId, expectAllSealed } = await beginAlbum();
	await trimCache(a.account, 0);
	a.hardware.intercept = ({ name }, proceed) =>
		name === 'media.download' ? Promise.reject(new UnreachableError()) : proceed();
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a);
	const undo = await (await a.open(entry)).remove();
	a.hardware.intercept = passThrough;
	await syncPhotos(a);
	await undo();
	await expectAllSealed(a);
});

test.each(['mine', 'other', 'both'])(
	'a conflict from before a conversion keeps %s with the photo',
	async (resolution) => {
		const { a, b, entry, journalId, expectAllSealed } = await beginAlbum();
		await a.edit(entry, 'From A');
		await b.edit(entry, 'From B');
		await syncPhotos(a, b);
		await b.protect(journalId, encrypted(WORDS));
		await syncPhotos(b);
		expect(await getConversionStatus(b.account, journalId)).toMatchObject({ conflicts: 1 });
		await b.resolve(entry, resolution);
		await expectAllSealed(b, resolution === 'both' ? ['pier', 'pier'] : ['pier']);
	},
);

test('text edited on a device that missed the change doesn’t bring back removed blobs', async () => {
	const { a, b, entry, journalId, expectAllSealed } = await beginAlbum();
	await b.edit(entry, 'From B');
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a, b);
	const pushes = recordCalls(b, 'sync.push');
	await b.unlock(journalId, WORDS);
	await expectAllSealed(b);
	expect(await a.texts(journalId)).toEqual(['From B']);
	expect(JSON.stringify(pushes)).not.toContain(entry.photo.remoteKey);
});

test('a photo that was never uploaded holds up no one, and follows after an unlock', async () => {
	const { a, b, journalId, expectAllSealed } = await beginAlbum();
	b.hardware.intercept = ({ name }, proceed) =>
		name.startsWith('media.') ? Promise.reject(new UnreachableError()) : proceed();
	await writeWithPhoto(b, journalId, 'dune');
	await syncPhotos(b, a);
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a);
	expect(await getConversionStatus(a.account, journalId)).toBeNull();

	b.hardware.intercept = passThrough;
	const uploads = recordCalls(b, 'media.upload');
	await syncPhotos(b);
	expect(uploads).toEqual([]);
	expect(await b.summary()).toMatchObject({ unsynced: 1, awaitingUnlock: [{ id: journalId }] });
	await b.unlock(journalId, WORDS);
	await expectAllSealed(b, ['dune', 'pier']);
});

test('a photo sealed under a passphrase that lost is converted once that is entered', async () => {
	const { a, b, journalId, expectAllSealed } = await beginAlbum();
	b.hardware.setOnline(false);
	await b.protect(journalId, encrypted('other words'));
	await writeWithPhoto(b, journalId, 'dune');
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a);
	b.hardware.setOnline(true);
	await syncPhotos(b);
	await b.unlock(journalId, WORDS);
	await syncPhotos(b);
	await enterEarlierPassphrase(b.account, journalId, 'other words');
	await b.account.converter.now();
	await expectAllSealed(b, ['dune', 'pier']);
});

test('an edit that missed encryption going on and off keeps its photo', async () => {
	const { a, b, entry, journalId, photosAMonthOn } = await beginAlbum();
	await b.edit(entry, 'From B');
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a);
	await a.protect(journalId, NONE, WORDS);
	await syncPhotos(a, b);
	expect(await photosAMonthOn()).toEqual(['pier']);
});

test('converting a cover doesn’t overrule a new one from another device', async () => {
	const { a, b, journalId, expectAllSealed } = await beginAlbum();
	await setCoverPhoto(a.account, journalId, await addPhoto(a, journalId, 'old'));
	await syncPhotos(a, b);
	await setCoverPhoto(b.account, journalId, await addPhoto(b, journalId, 'new'));
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a, b);
	await b.unlock(journalId, WORDS);
	await expectAllSealed(b);
	expect(await look(a, journalId, (await a.journals())[0].coverPhoto)).toBe('new');
	expect(await listNotices(b.account)).toEqual([]);
});

test('a server restored to before a conversion keeps photos that no device holds any more', async () => {
	const { a, backend, journalId, expectAllSealed } = await beginAlbum();
	const backup = await backend.backup();
	await a.protect(journalId, encrypted(WORDS));
	await syncPhotos(a);
	await trimCache(a.account, 0);
	await backend.restore(backup);
	await a.relaunch();
	await syncPhotos(a);
	await a.unlock(journalId, WORDS);
	await expectAllSealed(a);
});
