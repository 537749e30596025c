import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { decryptAhead } from '@/services/encryption/decrypted-entries';
import { findEntries } from '@/services/search/search';

import { fillJournal } from '../../support/fill-journal';
import { encrypted, password } from '../../support/protection';
import { allHits, buildIndex, excerpts, indexedWords } from '../../support/search';
import { beginStory } from '../../support/story';

test.each([password, encrypted])('a locked journal is left out and counted (%#)', async (lock) => {
	const { a, journalId } = await beginStory();
	const secret = await a.startJournal('Secret');
	await a.write(journalId, 'open beach');
	await a.write(secret, 'hidden beach');
	await buildIndex(a);
	await a.protect(secret, lock('first words'));
	const search = (filters = {}) => findEntries(a.account, { query: 'beach', ...filters });
	expect(await search()).toMatchObject({ hits: [{}, {}], excluded: 0 });

	a.run.setPhase('background');
	expect(await search()).toMatchObject({ hits: [{ entry: { journalId } }], excluded: 1 });
	expect(await search({ journalId })).toMatchObject({ hits: [{}], excluded: 0 });
	expect(await search({ journalId: secret })).toMatchObject({ hits: [], excluded: 1 });
});

test('a journal that another device locks during a search is left out of it', async () => {
	const { a, b, journalId } = await beginStory();
	await a.write(journalId, 'hidden beach');
	await b.protect(journalId, password('first words'));
	await b.sync();
	const { database } = a.account;
	const read = vi.fn(database.read).mockImplementationOnce(async (work) => {
		const result = await database.read(work);
		await a.sync();
		return result;
	});
	const overtaken = { ...a.account, database: { ...database, read } };

	expect(await findEntries(overtaken, { query: 'beach' })).toMatchObject({
		hits: [],
		excluded: 1,
	});
});

test('filters work with no query, and a day is the day on the writer’s wall', async () => {
	const { a, journalId } = await beginStory();
	await fillJournal(a, journalId, [
		{ body: 'Kiritimati', entryDate: '2025-11-02T10:00:00.000Z', utcOffsetMinutes: 840 },
		{
			body: 'Los Angeles',
			entryDate: '2025-11-04T07:59:00.000Z',
			utcOffsetMinutes: -480,
			tags: ['road "trip"'],
		},
		{
			body: 'Berlin',
			entryDate: '2025-11-03T23:00:00.000Z',
			utcOffsetMinutes: 60,
			tags: ['road'],
		},
		{ body: 'Long ago', entryDate: '1931-02-01T12:00:30.000Z' },
	]);
	const found = (filters) => excerpts(a, { query: '', ...filters }, 1);
	for (const prepare of [() => undefined, buildIndex]) {
		await prepare(a);
		expect(await found({ from: '2025-11-03', to: '2025-11-03' })).toEqual([
			'Los Angeles',
			'Kiritimati',
		]);
		expect(await found({ to: '2025-11-02' })).toEqual(['Long ago']);
		expect(await found({ tag: 'road' })).toEqual(['Berlin']);
		expect(await found({ tag: 'road "trip"', query: 'los' })).toEqual(['[Los] Angeles']);
		expect(await found({ journalId })).toHaveLength(4);
	}
});

test('pages give each match once, newest first, wherever it is kept', async () => {
	const { a, journalId } = await beginStory();
	const sealed = await a.startJournal('Sealed');
	await a.protect(sealed, encrypted('first words'));
	const entries = (count) =>
		range(count).map((n) => ({
			body: n % 10 ? 'rain' : 'beach',
			entryDate: new Date(Date.UTC(2020, 0, n % 7)).toISOString(),
		}));
	await fillJournal(a, journalId, entries(400));
	await buildIndex(a);
	await fillJournal(a, sealed, entries(300));
	await fillJournal(a, journalId, entries(900));

	const found = (await allHits(a, { query: 'beach' }, 9)).map((hit) => hit.entry);
	expect(found).toHaveLength(160);
	expect(new Set(found.map(({ id }) => id)).size).toBe(160);
	const dates = found.map(({ entryDate }) => entryDate);
	expect(dates).toEqual(dates.toSorted().reverse());
});

test('the index catches up when writing pauses, and search is right before it does', async () => {
	const { a, journalId } = await beginStory();
	const sealed = await a.startJournal('Sealed');
	await a.protect(sealed, encrypted('first words'));
	await a.write(sealed, 'secret');
	const edited = await a.write(journalId, 'draft');
	const deleted = await a.write(journalId, 'regret');
	const settlesOn = (words) =>
		vi.waitFor(async () => {
			a.hardware.clock.advance(3000);
			expect(await indexedWords(a)).toEqual(words);
		}, 10_000);
	expect(await indexedWords(a)).toEqual([]);
	await settlesOn(['draft', 'regret']);

	await a.edit(edited, 'final');
	await a.remove(deleted);
	expect(await excerpts(a, { query: '', journalId })).toEqual(['final']);
	expect(await excerpts(a, { query: 'draft' })).toEqual([]);
	await a.relaunch();
	await settlesOn(['final']);
});

test.each([password, encrypted])(
	'a common word is paged from the newest entries alone (%#)',
	async (lock) => {
		const { a, journalId } = await beginStory();
		await a.protect(journalId, lock('first words'));
		// Saved out of order, and seven to a minute.
		const entries = range(450).map((n) => ({
			body: n % 3 ? 'rain' : 'beach',
			entryDate: new Date(((n * 7) % 450) * 8500).toISOString(),
		}));
		await fillJournal(a, journalId, entries);
		const dates = async () =>
			(await allHits(a, { query: 'beach' }, 9)).map((hit) => hit.entry.entryDate);
		const found = await dates();
		const written = entries.filter(({ body }) => body === 'beach');
		expect(found.toSorted()).toEqual(written.map(({ entryDate }) => entryDate).toSorted());

		await buildIndex(a);
		await decryptAhead(a.account, new AbortController().signal);
		expect(await dates()).toEqual(found);
	},
);

test('a slow search gives the hits that it has, and later ones follow edits to what it decrypted', async () => {
	const { a, journalId } = await beginStory();
	await a.protect(journalId, encrypted('first words'));
	const dated = (hour) => ({ entryDate: new Date(hour * 3_600_000).toISOString() });
	await fillJournal(
		a,
		journalId,
		range(300).map((hour) => ({ body: 'rain', ...dated(hour) })),
	);
	const old = await a.write(journalId, 'old beach', dated(0));
	const recent = await a.write(journalId, 'new beach', dated(299));

	const { ports } = a.account;
	const clock = { ...ports.clock, after: (_, callback) => (callback(), () => undefined) };
	const hurried = { ...a.account, ports: { ...ports, clock } };
	const search = (after) => findEntries(hurried, { query: 'beach' }, { after, patience: 0 });
	const first = await search(null);
	expect(first.hits).toMatchObject([{ entry: { id: recent.entryId } }]);

	await a.edit(recent, 'moved beach', dated(1));
	await a.edit(old, 'kept beach', dated(298));
	expect(await excerpts(a, { query: 'beach', to: '1970-01-01' })).toEqual(['moved [beach]']);
	expect(await excerpts(a, { query: 'beach' })).toEqual(['kept [beach]', 'moved [beach]']);
	expect(await search(first.next)).toMatchObject({ hits: [{}], next: null });
	await fillJournal(
		a,
		journalId,
		range(200).map(() => ({ body: 'beach' })),
	);
	expect(await allHits(a, { query: 'beach' }, 300)).toHaveLength(202);
});
