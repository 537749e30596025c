import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { describeBothServers, edited, entry, ids, journal, signIn, withJournal } from './fixtures';

describeBothServers('pulling', (target) => {
	test('pages give journals, then entries, last changed first', async () => {
		const { push, pull, days } = await withJournal(target);
		const entries = range(2300).map(() => entry(days.id));
		await push(entries.slice(0, 2000));
		await push(entries.slice(2000));

		const first = await pull();
		const second = await pull(first.cursor);
		const third = await pull(second.cursor);
		const pages = [first, second, third, await pull(third.cursor)];
		expect(pages.map(({ remaining }) => remaining)).toEqual([2101, 101, 0, 0]);
		expect(pages.flatMap(({ records }) => ids(records))).toEqual([
			days.id,
			...ids(entries).reverse(),
		]);
	});

	test('journals can fill more than a page', async () => {
		const { push, pullAll, days } = await withJournal(target);
		const journals = range(250).map(() => journal());
		const note = entry(days.id);
		await push([...journals, note]);
		expect(ids((await pullAll()).records)).toEqual(ids([note, days, ...journals]).reverse());
	});

	test('a record that changes while paging still arrives, also after a push from mid-pull', async () => {
		const { push, pull, pullAll, days } = await withJournal(target);
		const oldest = entry(days.id);
		await push([oldest, ...range(300).map(() => entry(days.id))]);

		const first = await pull();
		const pushed = await push([edited(oldest), edited(days)], first.cursor);
		for (const since of [first.cursor, pushed.cursor]) {
			const { records } = await pullAll(since);
			expect(new Set(ids([...first.records, ...records])).size).toBe(302);
			expect(records.slice(-2)).toMatchObject([
				{ id: days.id, version: 2 },
				{ id: oldest.id, version: 2 },
			]);
		}
	});

	test("a push's cursor skips its own records only if nothing else was missed", async () => {
		const { push, pull, days, cursor, email } = await withJournal(target);
		const alone = await push([entry(days.id)], cursor);
		expect((await pull(alone.cursor)).records).toEqual([]);

		const [theirs, ours] = [entry(days.id), entry(days.id)];
		await (await signIn(target, email)).push([theirs]);
		const behind = await push([ours], alone.cursor);
		expect(ids((await pull(behind.cursor)).records)).toEqual([ours.id, theirs.id]);
	});

	test('a push without a cursor gets none', async () => {
		const { push } = await signIn(target);
		expect(await push([journal()])).not.toHaveProperty('cursor');
	});
});
