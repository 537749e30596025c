import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { deleted, describeBothServers, edited, entry, ids, signIn, withJournal } from './fixtures';

const EXPIRED = { code: 'cursor_expired' };
const UNKNOWN = { code: 'cursor_unknown' };

describeBothServers('purges and restores', (target) => {
	test('a tombstone lasts 30 days from its arrival, and then expires only the cursors that missed it', async () => {
		const { push, pull, days, cursor, email } = await withJournal(target);
		await push([deleted(entry(days.id))]);
		await target.advanceDays(29);
		const regular = await pull(cursor);
		expect(regular.records).toHaveLength(1);

		await target.advanceDays(2);
		await expect(pull(cursor)).rejects.toMatchObject(EXPIRED);
		await expect(push([entry(days.id)], cursor)).rejects.toMatchObject(EXPIRED);
		expect(ids(await target.records(email))).toEqual([days.id]);
		expect((await push([entry(days.id)], regular.cursor)).accepted).toHaveLength(1);
	});

	test('a full pull dates from when it began', async () => {
		const { push, pull, pullAll, days } = await withJournal(target);
		const newest = entry(days.id);
		await push([deleted(entry(days.id)), ...range(298).map(() => entry(days.id)), newest]);
		const first = await pull();
		await target.advanceDays(31);
		expect((await pullAll(first.cursor)).records).toHaveLength(100);

		await push([deleted(newest)]);
		await target.advanceDays(31);
		await expect(pull(first.cursor)).rejects.toMatchObject(EXPIRED);
		expect((await pullAll()).records).toHaveLength(299);
	});

	test('a restore makes later cursors unknown, even once passed again or expired too', async () => {
		const { push, pull, days, cursor, email } = await withJournal(target);
		const backup = await target.backup();
		const lost = await push([entry(days.id)], cursor);
		await target.restore(backup);
		await expect(push([entry(days.id)], lost.cursor)).rejects.toMatchObject(UNKNOWN);
		expect(ids(await target.records(email))).toEqual([days.id]);

		await push([entry(days.id)], cursor);
		await expect(pull(lost.cursor)).rejects.toMatchObject(UNKNOWN);
		await push([deleted(entry(days.id))]);
		await target.advanceDays(31);
		await expect(pull(lost.cursor)).rejects.toMatchObject(UNKNOWN);
	});

	test('the cursor from a push of conflicts names the commit that they came from', async () => {
		const { push, pull, days, cursor } = await withJournal(target);
		const backup = await target.backup();
		await push([edited(days)]);
		const reply = await push([edited(days)], cursor);
		expect(reply.conflicts).toHaveLength(1);
		await target.restore(backup);
		await expect(pull(reply.cursor)).rejects.toMatchObject(UNKNOWN);
	});

	test('an account that is newer than the backup starts again', async () => {
		const backup = await target.backup();
		const { pull, cursor } = await withJournal(target);
		await target.restore(backup);
		await expect(pull(cursor)).rejects.toMatchObject(UNKNOWN);
		expect((await pull()).records).toEqual([]);
	});

	test("a garbled cursor, or another user's, is unknown", async () => {
		const { push, pull, cursor } = await withJournal(target);
		const empty = await (await signIn(target)).pull();
		const foreign = [empty.cursor, (await withJournal(target)).cursor];
		for (const since of [
			'0',
			'\0',
			cursor.slice(1),
			cursor.slice(0, -1),
			`${cursor}.`,
			...foreign,
		]) {
			await expect(pull(since)).rejects.toMatchObject(UNKNOWN);
			await expect(push([], since)).rejects.toMatchObject(UNKNOWN);
		}
	});
});
