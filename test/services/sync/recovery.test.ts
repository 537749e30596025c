import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { loadEntry } from '@/db/load-records';
import { discardJournal } from '@/services/journals/discard-journal';

import { onBothServers, syncInTurn } from '../../support/story';

onBothServers('after tombstones are purged', (begin) => {
	test('a device that was off for 45 days keeps its edit and loses the deleted entry', async () => {
		const { a, b, journalId, backend } = await begin();
		const entries = await Promise.all(range(22).map(() => a.write(journalId, 'old')));
		await syncInTurn(a, b);
		const [deleted, editedOnB, ...editedOnA] = entries;
		for (const entry of editedOnA) await a.edit(entry, 'A');
		await a.remove(deleted);
		await a.sync();
		await backend.advanceDays(45);
		await b.edit(editedOnB, 'B');
		await syncInTurn(b, a);
		expect(await b.texts(journalId)).toEqual([...Array(20).fill('A'), 'B']);
		expect(await a.texts(journalId)).toEqual(await b.texts(journalId));
		expect(await b.summary()).toMatchObject({ unsynced: 0 });
	});

	test('writing in a journal whose deletion has been purged is kept', async () => {
		const { a, b, journalId, backend } = await begin();
		const entry = await a.write(journalId, 'old');
		await syncInTurn(a, b);
		await discardJournal(a.account, journalId);
		await a.sync();
		await backend.advanceDays(45);
		await b.edit(entry, 'edited');
		await b.write(journalId, 'new');
		await b.sync();
		expect(await b.conflict(entry)).toMatchObject({ other: { fields: null } });
		await b.resolve(entry, 'mine');
		await syncInTurn(b, a);
		expect(await a.journals()).toMatchObject([{ title: 'Daily' }]);
		expect(await a.texts(journalId)).toEqual(['edited', 'new']);
	});

	test('a device forgets a tombstone 30 days after syncing it, however old it is', async () => {
		const { a, journalId } = await begin();
		const entry = await a.write(journalId, 'old');
		await a.remove(entry);
		const isHeldAfter = async (days) => {
			a.hardware.clock.jump(days * millisecondsInDay);
			await a.sync();
			return Boolean(
				await a.account.database.read((queries) => loadEntry(queries, entry.entryId)),
			);
		};
		expect([await isHeldAfter(40), await isHeldAfter(29), await isHeldAfter(2)]).toEqual([
			true,
			true,
			false,
		]);
	});
});

onBothServers('after the server is restored from a backup', (begin) => {
	test('nothing leaves the device, and the server gets it all again', async () => {
		const { a, journalId, backend, addDevice } = await begin();
		const [edited, deleted] = [
			await a.write(journalId, 'old'),
			await a.write(journalId, 'old'),
		];
		await a.sync();
		const backup = await backend.backup();
		await Promise.all(range(50).map(() => a.write(journalId, 'new')));
		await a.edit(edited, 'edited');
		await a.remove(deleted);
		await a.sync();
		await backend.restore(backup);
		const c = await addDevice();
		await syncInTurn(a, c);
		expect(await a.texts(journalId)).toEqual(['edited', ...Array(50).fill('new')]);
		expect(await c.texts(journalId)).toEqual(await a.texts(journalId));
	});

	test('the device with the newest copy prevails even if it comes back last', async () => {
		const { a, b, journalId, backend } = await begin();
		const backup = await backend.backup();
		const entry = await a.write(journalId, 'one');
		await syncInTurn(a, b);
		await a.edit(entry, 'two');
		await a.sync();
		await backend.restore(backup);
		await syncInTurn(b, a, b);
		expect(await b.entries(journalId)).toMatchObject([{ excerpt: 'two', syncState: 'synced' }]);
	});

	test('an edit made on the restored copy conflicts with the one that the server lost', async () => {
		const { a, b, journalId, backend } = await begin();
		const entry = await a.write(journalId, 'one');
		await syncInTurn(a, b);
		const backup = await backend.backup();
		await a.edit(entry, 'lost by the server');
		await a.sync();
		await backend.restore(backup);
		await b.edit(entry, 'written after');
		await syncInTurn(b, a);
		await a.resolve(entry, 'both');
		expect(await a.texts(journalId)).toEqual(['lost by the server', 'written after']);
	});

	test('a conflict over text that the server lost outlasts further edits', async () => {
		const { a, b, journalId, backend } = await begin();
		const entry = await b.write(journalId, 'one');
		await syncInTurn(b, a);
		const backup = await backend.backup();
		await a.edit(entry, 'only on A');
		await a.sync();
		await backend.restore(backup);
		for (const text of ['two', 'three']) {
			await b.edit(entry, text);
			await syncInTurn(b, a);
		}
		expect(await a.conflict(entry)).toMatchObject({ mine: { fields: { body: 'only on A' } } });
	});

	test('a conflict keeps the other side although the server has lost it', async () => {
		const { a, b, journalId, backend } = await begin();
		const entry = await a.write(journalId, 'one');
		await syncInTurn(a, b);
		const backup = await backend.backup();
		await a.edit(entry, 'from A');
		await b.edit(entry, 'from B');
		await syncInTurn(a, b);
		await backend.restore(backup);
		await b.sync();
		expect(await b.conflict(entry)).toMatchObject({ other: { fields: { body: 'from A' } } });
	});
});
