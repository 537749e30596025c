import { randomUUID } from 'node:crypto';

import { LIMITS } from '@clasp/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
	deleted,
	describeBothServers,
	edited,
	entry,
	ids,
	journal,
	signIn,
	withJournal,
} from './fixtures';

describeBothServers('pushing', (target) => {
	test('any other base version is a conflict, and so is a repeat', async () => {
		const { push, days } = await withJournal(target);
		const first = entry(days.id);
		const second = edited(first, { body: 'Sun.' });
		await push([first]);
		await push([second]);
		for (const stale of [second, edited(first), { ...edited(second), baseVersion: 9 }]) {
			expect(await push([stale])).toMatchObject({
				accepted: [],
				conflicts: [
					{ version: 2, changeIds: [second.changeId, first.changeId], data: second.data },
				],
			});
		}
	});

	test('any other base change is a conflict, even at the right version', async () => {
		const { push, days } = await withJournal(target);
		const first = entry(days.id);
		await push([first]);
		expect(await push([{ ...edited(first), baseChangeId: randomUUID() }])).toMatchObject({
			accepted: [],
			conflicts: [{ version: 1, changeIds: [first.changeId] }],
		});
		expect(await push([{ ...edited(first), baseChangeId: first.changeId }])).toMatchObject({
			accepted: [{ version: 2 }],
		});
	});

	test('a record that the server lacks is stored whatever its base, once', async () => {
		const { push, days } = await withJournal(target);
		const records = [
			{ ...entry(days.id), version: 7, baseVersion: 7 },
			deleted(entry(days.id)),
		];
		expect((await push(records)).accepted).toMatchObject([{ version: 7 }, { version: 2 }]);
		expect((await push(records)).conflicts).toHaveLength(2);
	});

	test('the version always rises', async () => {
		const { push, days } = await withJournal(target);
		expect((await push([{ ...edited(days), version: 9 }])).accepted).toMatchObject([
			{ version: 9 },
		]);
		expect((await push([{ ...edited(days), baseVersion: 9 }])).accepted).toMatchObject([
			{ version: 10 },
		]);
	});

	test('replaced changes join the list once each', async () => {
		const { push, days, email } = await withJournal(target);
		const unsent = randomUUID();
		const next = { ...edited(days), replaces: [unsent, days.changeId] };
		await push([next]);
		const [stored] = await target.records(email);
		expect(stored?.changeIds).toEqual([next.changeId, unsent, days.changeId]);
		expect(stored).not.toHaveProperty('olderChangeIds');
	});

	test("a device's last change stays visible however often another edits", async () => {
		const { days, email } = await withJournal(target);
		const laptop = await signIn(target, email);
		let latest = days;
		for (let edit = 0; edit < 20; edit++) await laptop.push([(latest = edited(latest))]);
		const [stored] = await target.records(email);
		expect(stored?.changeIds).toHaveLength(LIMITS.changeIds);
		expect(stored?.olderChangeIds).toEqual([days.changeId]);
	});

	test('bad records are rejected alone', async () => {
		const { push, days } = await withJournal(target);
		const good = entry(days.id, { body: '😀'.repeat(LIMITS.bodyCharacters) });
		const twice = entry(days.id);
		const bad = [
			entry(days.id, { body: 'x'.repeat(LIMITS.bodyCharacters + 1) }),
			{ ...entry(days.id), id: 'not-an-id' },
			{ ...entry(days.id), data: null },
			twice,
			edited(twice),
			{ ...entry(days.id), id: days.id, baseVersion: 1 },
		];
		const reply = await push([null, good, ...bad]);
		expect(ids(reply.accepted)).toEqual([good.id]);
		expect(reply.rejected).toMatchObject(
			[null, ...ids(bad)].map((id) => ({ id, code: 'invalid_record' })),
		);
	});

	test('any string comes back the same', async () => {
		const { push, pull } = await signIn(target);
		const text = '\0 \ud800 \udfff\n\r\u2028"\\u0000 $1\'; -- 日記😀 "__proto__":';
		const days = journal({ title: text });
		const note = entry(days.id, { title: text, body: text, tags: ['\0\ud800'] });
		await push([days, note]);
		expect((await pull()).records.map(({ data }) => data)).toEqual([days.data, note.data]);
		expect((await push([note])).conflicts).toMatchObject([{ data: note.data }]);
	});

	test('a push with too many records is refused whole', async () => {
		const { push, days, email } = await withJournal(target);
		const records = range(LIMITS.pageRecords + 1).map(() => entry(days.id));
		await expect(push(records)).rejects.toMatchObject({ code: 'too_large' });
		expect(await target.records(email)).toHaveLength(1);
	});

	test('pages and conflict lists stay within the byte limit', async () => {
		const { push, pull, days, cursor } = await withJournal(target);
		const long = range(6).map(() =>
			entry(days.id, { body: '日'.repeat(LIMITS.bodyCharacters) }),
		);
		await push(long.slice(0, 3));
		await push(long.slice(3));

		const first = await pull(cursor);
		const second = await pull(first.cursor);
		expect([first, second].map((page) => [page.records.length, page.remaining])).toEqual([
			[5, 1],
			[1, 0],
		]);

		const reply = await push(long.map((record) => ({ ...deleted(record), baseVersion: 0 })));
		expect(reply.conflicts).toHaveLength(5);
		expect(reply.rejected).toMatchObject([{ code: 'conflict_omitted' }]);
	});

	test("another user's ids behave as if they didn't exist", async () => {
		const owner = await withJournal(target);
		const other = await signIn(target);
		expect((await other.pull()).records).toEqual([]);
		expect((await other.push([entry(owner.days.id)])).rejected).toMatchObject([
			{ code: 'journal_missing' },
		]);
		await other.push([deleted(owner.days)]);
		expect(await target.records(other.email)).toMatchObject([{ data: null }]);
		expect(await target.records(owner.email)).toMatchObject([
			{ version: 1, data: owner.days.data },
		]);
	});
});
