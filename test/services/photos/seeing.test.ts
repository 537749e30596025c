import { expect, test, vi } from 'vitest';

import { lockJournal } from '@/services/locks/relock';
import { type PhotoSight, watchPhoto } from '@/services/photos/watch-photo';

import { syncPhotos, writeWithPhoto } from '../../support/photos';
import { encrypted } from '../../support/protection';
import { beginStory } from '../../support/story';

const soon = (check: () => void) => vi.waitFor(check, 10_000);

test('a photo’s address is released the moment that its journal locks', async () => {
	const { a, journalId } = await beginStory();
	await a.protect(journalId, encrypted('a long way from the harbour'));
	const { photo } = await writeWithPhoto(a, journalId, 'boat');
	let sight: PhotoSight = {};
	const stop = watchPhoto(
		a.account,
		{ journalId, photo, size: 'full' },
		(next) => (sight = next),
	);
	await soon(() => expect([...a.hardware.images.links]).toEqual([sight.uri]));

	lockJournal(a.account, journalId);
	expect(sight).toEqual({});
	expect(a.hardware.images.links.size).toBe(0);
	stop();
});

test('a photo that couldn’t be fetched appears when the connection returns', async () => {
	const { a, b, journalId } = await beginStory();
	const { photo } = await writeWithPhoto(a, journalId, 'boat');
	await syncPhotos(a, b);
	b.hardware.setOnline(false);
	let sight: PhotoSight = {};
	const stop = watchPhoto(
		b.account,
		{ journalId, photo, size: 'full' },
		(next) => (sight = next),
	);
	await soon(() => expect(sight.problem).toMatch('when you’re online'));

	b.hardware.setOnline(true);
	await soon(() => expect(sight.uri).toBeDefined());
	stop();
	expect(b.hardware.images.links.size).toBe(0);
});

test('rows that scroll away while they wait are never read', async () => {
	const { a, journalId } = await beginStory();
	const { photo } = await writeWithPhoto(a, journalId, 'boat');
	await syncPhotos(a);
	const read = vi.spyOn(a.account.files, 'read');
	const request = { journalId, photo, size: 'thumbnail', delayMs: 60 } as const;
	const passed = Array.from({ length: 50 }, () => watchPhoto(a.account, request, scrollOn));
	function scrollOn() {
		passed.forEach((stop) => stop());
	}
	let sight: PhotoSight = {};
	watchPhoto(a.account, request, (next) => (sight = next));
	await a.hardware.clock.advance(60);

	await soon(() => expect([...a.hardware.images.links]).toEqual([sight.uri]));
	expect(read).toHaveBeenCalledTimes(4);
});
