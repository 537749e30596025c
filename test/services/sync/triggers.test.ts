import { ApiError } from '@clasp/contract';
import { delay } from 'es-toolkit';
import { expect, test } from 'vitest';

import { onNext } from '../../support/faults';
import { beginStory } from '../../support/story';

/** The in-memory server and the database use no timers, so one turn of the loop finishes a sync. */
async function pendingOn(device) {
	await delay(0);
	return (await device.summary()).pending;
}

test('sync runs after five seconds without an edit', async () => {
	const { a, journalId } = await beginStory();
	const entry = await a.write(journalId, 'one');
	a.hardware.clock.advance(4000);
	await a.edit(entry, 'two');
	a.hardware.clock.advance(4999);
	expect(await pendingOn(a)).toBe(1);
	a.hardware.clock.advance(1);
	expect(await pendingOn(a)).toBe(0);
});

test('writing offline is no error, and syncs when the connection returns', async () => {
	const { a, journalId } = await beginStory();
	a.hardware.setOnline(false);
	await a.write(journalId, 'one');
	expect(await pendingOn(a)).toBe(1);
	expect(a.status).toMatchObject({ phase: 'offline', lastError: null });
	a.hardware.setOnline(true);
	expect(await pendingOn(a)).toBe(0);
	expect(a.status).toMatchObject({ phase: 'idle', lastSyncedAt: a.hardware.clock.now() });
});

test('going to the background saves and sends typing, and coming back fetches it', async () => {
	const { a, b, journalId } = await beginStory();
	(await a.openNew(journalId)).edit({ body: 'just typed' });
	a.run.setPhase('background');
	await delay(0);
	b.run.setPhase('active');
	await delay(0);
	expect(await b.texts(journalId)).toEqual(['just typed']);
});

test('leaving the editor syncs', async () => {
	const { a, journalId } = await beginStory();
	const draft = await a.openNew(journalId);
	draft.edit({ body: 'just typed' });
	await draft.close();
	await delay(0);
	expect(await a.entries(journalId)).toMatchObject([{ syncState: 'synced' }]);
});

test('a failed sync says why and tries again by itself', async () => {
	const { a, journalId } = await beginStory();
	await a.write(journalId, 'one');
	onNext(a, 'sync.push', () => Promise.reject(new ApiError('unavailable', 'The server is busy')));
	await a.sync();
	expect(a.status).toMatchObject({ phase: 'error', lastError: 'The server is busy' });
	a.hardware.clock.advance(2000);
	expect(await pendingOn(a)).toBe(0);
});

test('the time of the last sync survives an offline restart', async () => {
	const { a } = await beginStory();
	const { lastSyncedAt } = a.status;
	a.hardware.setOnline(false);
	a.hardware.clock.jump(3_600_000);
	await a.relaunch();
	await a.sync();
	expect(a.status).toMatchObject({ phase: 'offline', lastSyncedAt });
});
