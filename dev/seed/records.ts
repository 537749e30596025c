import { createHash, randomUUID } from 'node:crypto';

import type { PushedRecord } from '@clasp/contract';
import { parse, subDays } from 'date-fns';

import { systemClock } from '@/platform/common/clock';
import { newJournalData } from '@/services/journals/journal-form';

import journals from './samples.json' with { type: 'json' };

/** Entries beyond the samples repeat them, spread over the ten years before. */
const HISTORY_DAYS = 3650;

export const SAMPLE_ENTRIES = journals.flatMap(({ title, entries }) =>
	entries.map((entry) => ({ ...entry, journalId: idFor(title) })),
);

/** The same name always gives the same UUID, so that seeding twice adds nothing twice. */
function idFor(name: string): string {
	const digest = createHash('sha256').update(name).digest('hex');
	return digest.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

function firstVersion(name: string): Omit<PushedRecord, 'kind' | 'data'> {
	return { id: idFor(name), version: 1, baseVersion: 0, changeId: randomUUID(), deletedAt: null };
}

function entryRecord(
	name: string,
	{ daysAgo, time, ...content }: (typeof SAMPLE_ENTRIES)[number],
): PushedRecord {
	const date = parse(time, 'HH:mm', subDays(new Date(), daysAgo));
	const entryDate = date.toISOString();
	const dates = { entryDate, createdAt: entryDate, updatedAt: entryDate };
	const utcOffsetMinutes = systemClock.utcOffsetMinutes(date.getTime());
	const data = { ...content, ...dates, utcOffsetMinutes, keyId: null, mediaKeys: [], photos: [] };
	return { kind: 'entry', ...firstVersion(name), data };
}

export function* sampleRecords(entryCount: number): Generator<PushedRecord> {
	for (const [index, { title, coverPreset }] of journals.entries()) {
		const createdAt = subDays(new Date(), HISTORY_DAYS - index).toISOString();
		yield {
			kind: 'journal',
			...firstVersion(title),
			data: newJournalData({ title, coverPreset }, createdAt),
		};
	}
	for (let made = 0; made < entryCount; made += SAMPLE_ENTRIES.length) {
		const daysEarlier = Math.ceil((made / entryCount) * HISTORY_DAYS);
		yield* SAMPLE_ENTRIES.slice(0, entryCount - made).map((sample, index) =>
			entryRecord(`entry ${made + index}`, {
				...sample,
				daysAgo: sample.daysAgo + daysEarlier,
			}),
		);
	}
}
