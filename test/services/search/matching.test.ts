import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fillJournal } from '../../support/fill-journal';
import { encrypted } from '../../support/protection';
import { buildIndex, excerpts } from '../../support/search';
import { beginStory } from '../../support/story';

const PLAN = "Plan: a well-known trick, don't ask";

/** A query, and the entry that it finds with the highlight in brackets. */
const HITS = [
	['海边', '今天去了[海边]散步'],
	['散步 海边', '今天去了[海边散步]'],
	['步', '今天去了海边散[步]'],
	['creme', '[crème] brûlée'],
	['naive', 'so [naïvely] put'.normalize('NFD')],
	['BRÛL'.normalize('NFD'), 'crème [brûlée]'],
	['plan', "[Plan]: a well-known trick, don't ask"],
	['well-known', "Plan: a [well-known] trick, don't ask"],
	['wellknown', "Plan: a [well-known] trick, don't ask"],
	['known-trick', "Plan: a well-[known trick], don't ask"],
	...["don't", 'don’t', 'dont'].map((query) => [query, "Plan: a well-known trick, [don't] ask"]),
	['"ask" * (trick', "Plan: a well-known [trick], don't [ask]"],
	['NOT', 'sugar or [not]'],
	['amour', 'l’[amour]'],
	['ทะเล', 'ไปเที่ยว[ทะเล]กัน'],
	['ｶﾞｽ', '東京の[ガス]とiPhoneです'],
	['iphone', '東京のガスと[iPhone]です'],
	['strasse lodz', '[Straße] in [Łódź]'],
	['ΟΔΟΣ', 'η [οδός]'],
	['istanbul', '[İSTANBUL]'],
	['елка', '[Ёлка]'],
	['كتب', '[كَتَبَ]'],
	['שלום', '[שָׁלוֹם]'],
	['바다', '[바다에] 갔다'],
	['👍', 'good[👍🏽]❤️'],
	['❤', 'good👍🏽[❤️]'],
	['after', 'before\0[after]'],
];
const MISSES = [
	'"',
	'*',
	'AND',
	'NEAR(a b)',
	'keys:plan',
	'\0',
	'\\',
	'rick',
	'边海',
	'カ',
	'plan 海边',
];

test('a match is the same before indexing, after it, and once encrypted', async () => {
	const { a, journalId } = await beginStory();
	const bodies = new Set([PLAN, ...HITS.map(([, marked]) => marked.replace(/[[\]]/g, ''))]);
	await fillJournal(
		a,
		journalId,
		[...bodies].map((body) => ({ body })),
	);

	async function check() {
		for (const [query, marked] of HITS)
			expect.soft(await excerpts(a, { query }), query).toEqual([marked]);
		for (const query of MISSES) expect.soft(await excerpts(a, { query }), query).toEqual([]);
	}
	await check();
	await buildIndex(a);
	await check();
	await a.protect(journalId, encrypted('first words'));
	await check();
});

test('plain and encrypted search agree on any text', async () => {
	const { a, journalId: plain } = await beginStory();
	const sealed = await a.startJournal('Sealed');
	await a.protect(sealed, encrypted('first words'));

	const unit = fc.oneof(
		{
			weight: 9,
			arbitrary: fc.constantFrom(...'aAbéß1  -\'’"*\n\0海边がかทะเ바ςΣ👍🏽\u0301\u200D'),
		},
		{ weight: 1, arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }) },
	);
	let day = 0;
	let hits = 0;
	await fc.assert(
		fc.asyncProperty(
			fc.array(fc.string({ unit, maxLength: 30, size: 'max' }), {
				minLength: 1,
				maxLength: 6,
			}),
			fc.nat(10),
			fc.integer({ min: 1, max: 20 }),
			async (bodies, start, length) => {
				const dateOf = (hour) => new Date(Date.UTC(2020, 0, day, hour)).toISOString();
				day += 3;
				const entries = bodies.map((body, hour) => ({ body, entryDate: dateOf(hour) }));
				for (const journalId of [plain, sealed]) await fillJournal(a, journalId, entries);
				await buildIndex(a);

				const query = [...bodies[0]].slice(start, start + length).join('');
				const request = { query, from: dateOf(0).slice(0, 10) };
				const found = await excerpts(a, { ...request, journalId: plain });
				expect(found).toEqual(await excerpts(a, { ...request, journalId: sealed }));
				hits += found.filter((excerpt) => excerpt.includes('[')).length;
			},
		),
		{ numRuns: 200 },
	);
	expect(hits).toBeGreaterThan(40);
});

test('a long entry is shown from just before its match', async () => {
	const { a, journalId } = await beginStory();
	await a.write(
		journalId,
		`${'Straße café. '.repeat(500)}The beach\n\nwas empty. ${'word '.repeat(500)}`,
	);
	const [excerpt] = await excerpts(a, { query: 'beach' });
	expect(excerpt).toMatch(
		/^…café\. (Straße café\. ){2}The \[beach\] was empty\. (word ){10,14}word…$/,
	);
});

test('a query that is too long is refused', async () => {
	const { a } = await beginStory();
	await expect(excerpts(a, { query: 'a'.repeat(201) })).rejects.toThrow('up to 200 characters');
});
