import { expect, test, vi } from 'vitest';

import { listDevices, signOutOtherDevices } from '@/services/devices/devices';
import { dismissNotice, listNotices } from '@/services/sync/notices';

import { recordCalls } from '../../support/faults';
import { onBothServers, syncInTurn } from '../../support/story';

onBothServers('signed-in devices', (begin) => {
	test('a new device raises one notice on the others, even if it has already left', async () => {
		const { a, b, addDevice } = await begin();
		const visitor = await addDevice();
		await visitor.sync();
		expect(await listNotices(visitor.account)).toEqual([]);
		await visitor.client.signOut();

		await syncInTurn(a, b);
		const [notice, ...more] = await listNotices(a.account);
		expect([notice.message, more]).toEqual([
			expect.stringContaining('New sign-in: “iPhone”'),
			[],
		]);
		expect(await listNotices(b.account)).toHaveLength(1);

		await dismissNotice(a.account, notice.id);
		await signOutOtherDevices(a.account);
		expect(await listNotices(a.account)).toEqual([]);
	});

	test('a sync with nothing new is one request', async () => {
		const { a } = await begin();
		const calls = ['sync.', 'management.', 'resets.'].map((prefix) => recordCalls(a, prefix));
		await a.sync();
		expect(calls.flat().map(({ name }) => name)).toEqual(['sync.pull']);
	});

	test('a device that is signed out by another keeps its unsynced writing', async () => {
		const { a, b, journalId, email } = await begin();
		await b.write(journalId, 'unsynced');
		await signOutOtherDevices(a.account);
		const signedIn = (await listDevices(a.account)).filter(({ isSignedIn }) => isSignedIn);
		expect(signedIn).toMatchObject([{ isCurrent: true }]);

		await b.sync();
		await vi.waitFor(() => expect(b.client.state.getState().status).toBe('signed-out'));
		await b.signIn(email);
		await syncInTurn(b, a);
		expect(await a.texts(journalId)).toEqual(['unsynced']);
	});
});
