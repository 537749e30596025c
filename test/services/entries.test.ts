import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { momentAt, wallClockOf } from '@/services/entries/entry-date';
import { listEntries } from '@/services/entries/list-entries';

import { fillJournal } from '../support/fill-journal';
import { beginStory, syncInTurn } from '../support/story';

const shown = (moment) => format(wallClockOf(moment), 'd MMMM HH:mm');

test('pages run newest first and miss nothing, with equal dates and new entries between', async () => {
	const { a, journalId } = await beginStory();
	const days = range(95).map((index) => `19${60 + (index % 30)}-03-01T08:00:00.000Z`);
	await fillJournal(
		a,
		journalId,
		days.map((entryDate) => ({ entryDate })),
	);
	const seen = [];
	let after = null;
	do {
		const page = await listEntries(a.account, journalId, { after, limit: 10 });
		seen.push(...page.entries);
		after = page.next;
		await a.write(journalId, 'newer than all');
	} while (after);
	expect(seen.map((entry) => entry.entryDate)).toEqual(days.toSorted().reverse());
	expect(new Set(seen.map((entry) => entry.id)).size).toBe(95);
});

test.each([
	['\n  Two\n\nlines ', 'Two lines', 2],
	['🌊'.repeat(150), `${'🌊'.repeat(120)}…`, 1],
	[`${'a '.repeat(58)}lighthouse, far off`, `${'a '.repeat(58)}lighthouse…`, 61],
	[`${'a '.repeat(60)}lighthouse`, `${'a '.repeat(59)}a…`, 61],
	['今天去了海边。', '今天去了海边。', 6],
])('the list shows the start of %j, and counts its words', async (body, excerpt, wordCount) => {
	const { a, journalId } = await beginStory();
	await a.write(journalId, body);
	expect(await a.entries(journalId)).toMatchObject([{ excerpt, wordCount }]);
});

test.each([60, -480, 840])('3 November picked at UTC offset %i stays 3 November', (offset) => {
	const clock = { utcOffsetMinutes: () => offset };
	expect(shown(momentAt(clock, new UTCDate('2024-11-03T00:00Z')))).toBe('3 November 00:00');
	expect(shown(momentAt(clock, new UTCDate('2024-11-03T23:59Z')))).toBe('3 November 23:59');
});

test('00:30 on 1 January in Auckland reads the same in Kathmandu', async () => {
	const { a, b, journalId } = await beginStory();
	a.hardware.clock.offsetMinutes = 780;
	a.hardware.clock.jump(Date.parse('2027-01-01T00:30+13:00') - a.hardware.clock.now());
	b.hardware.clock.offsetMinutes = 345;
	const entry = await a.write(journalId, 'Happy new year');
	await syncInTurn(a, b);
	await b.edit(entry, 'Happy new year!');
	expect(shown((await b.entries(journalId))[0])).toBe('1 January 00:30');
});
