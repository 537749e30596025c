import { expect, test } from 'vitest';

import { discardJournal } from '@/services/journals/discard-journal';
import { amendJournal } from '@/services/journals/journals';
import { dismissNotice, listNotices } from '@/services/sync/notices';

import { duringNextPush } from '../../support/faults';
import { onBothServers, syncInTurn } from '../../support/story';

onBothServers('journals', (begin) => {
	test('a new title on A and a new cover on B both stand', async () => {
		const { a, b, journalId } = await begin();
		await amendJournal(a.account, journalId, { title: 'Days' });
		await amendJournal(b.account, journalId, { coverPreset: 7 });
		await syncInTurn(a, b, a);
		expect(await a.journals()).toMatchObject([{ title: 'Days', coverPreset: 7 }]);
		expect(await b.journals()).toEqual(await a.journals());
		expect(await listNotices(b.account)).toEqual([]);
	});

	test('of two new titles the first to sync stands, and the other device is told', async () => {
		const { a, b, journalId } = await begin();
		await amendJournal(a.account, journalId, { title: 'Days' });
		await amendJournal(b.account, journalId, { title: 'Nights' });
		await syncInTurn(a, b);
		expect(await b.journals()).toMatchObject([{ title: 'Days', syncState: 'synced' }]);
		const [notice] = await listNotices(b.account);
		expect(notice.message).toMatch(/“Nights”.*“Days”/);
		await dismissNotice(b.account, notice.id);
		expect(await listNotices(b.account)).toEqual([]);
	});

	test('a deleted journal leaves no writing on the server or the other device', async () => {
		const { a, b, journalId, backend, email } = await begin();
		await a.write(journalId, 'secret');
		await syncInTurn(a, b);
		await discardJournal(a.account, journalId);
		await syncInTurn(a, b);
		expect(await b.journals()).toEqual([]);
		expect(JSON.stringify(await backend.records(email))).not.toMatch(/secret|Daily/);
	});

	test.each([
		['the delete syncs first', ({ a, b }) => syncInTurn(a, b, a)],
		['the entry syncs first', ({ a, b }) => syncInTurn(b, a, b)],
		[
			'the entry lands while the delete is on its way',
			({ a, b }) => {
				duringNextPush(a, () => b.sync());
				return syncInTurn(a, b);
			},
		],
	])('an unseen entry brings its deleted journal back when %s', async (_order, sync) => {
		const story = await begin();
		const { a, b, journalId } = story;
		await a.write(journalId, 'seen');
		await syncInTurn(a, b);
		await discardJournal(a.account, journalId);
		await b.write(journalId, 'unseen');
		await sync(story);
		for (const device of [a, b]) {
			expect(await device.journals()).toMatchObject([{ title: 'Daily', entryCount: 1 }]);
			expect(await device.texts(journalId)).toEqual(['unseen']);
			expect(await device.summary()).toMatchObject({ unsynced: 0 });
		}
	});

	test('typing in a journal that has just been deleted elsewhere brings it back', async () => {
		const { a, b, journalId } = await begin();
		const draft = await b.openNew(journalId);
		draft.edit({ body: 'still here' });
		await discardJournal(a.account, journalId);
		await syncInTurn(a, b);
		await draft.close();
		await syncInTurn(b, a);
		expect(await a.texts(journalId)).toEqual(['still here']);
	});
});
