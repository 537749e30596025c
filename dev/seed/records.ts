import { randomUUID } from 'node:crypto';

import type { Photo, PushedRecord } from '@clasp/contract';
import { parse, subDays } from 'date-fns';

import { mediaKeysOf } from '@/db/named-blobs';
import { systemClock } from '@/platform/common/clock';
import { newJournalData } from '@/services/journals/journal-form';

import { idFor } from './ids';
import journals from './samples.json' with { type: 'json' };

/** Entries beyond the samples repeat them, spread over the ten years before. */
const HISTORY_DAYS = 3650;

export const SAMPLE_ENTRIES = journals.flatMap(({ title, entries }) =>
	entries.map((entry) => ({ ...entry, journalId: idFor(title) })),
);

export type Sample = Omit<(typeof SAMPLE_ENTRIES)[number], 'photos'> & { readonly photos: Photo[] };

function firstVersion(name: string): Omit<PushedRecord, 'kind' | 'data'> {
	return { id: idFor(name), version: 1, baseVersion: 0, changeId: randomUUID(), deletedAt: null };
}

function entryRecord(name: string, { daysAgo, time, ...content }: Sample): PushedRecord {
	const date = parse(time, 'HH:mm', subDays(new Date(), daysAgo));
	const entryDate = date.toISOString();
	const dates = { entryDate, createdAt: entryDate, updatedAt: entryDate };
	const utcOffsetMinutes = systemClock.utcOffsetMinutes(date.getTime());
	const mediaKeys = mediaKeysOf(content.photos);
	const data = { ...content, ...dates, utcOffsetMinutes, keyId: null, mediaKeys };
	return { kind: 'entry', ...firstVersion(name), data };
}

export function* journalRecords(): Generator<PushedRecord> {
	for (const [index, { title, coverPreset }] of journals.entries()) {
		const createdAt = subDays(new Date(), HISTORY_DAYS - index).toISOString();
		yield {
			kind: 'journal',
			...firstVersion(title),
			data: newJournalData({ title, coverPreset }, createdAt),
		};
	}
}

export function* entryRecords(
	samples: readonly Sample[],
	entryCount: number,
): Generator<PushedRecord> {
	for (let made = 0; made < entryCount; made += samples.length) {
		const daysEarlier = Math.ceil((made / entryCount) * HISTORY_DAYS);
		yield* samples.slice(0, entryCount - made).map((sample, index) =>
			entryRecord(`entry ${made + index}`, {
				...sample,
				daysAgo: sample.daysAgo + daysEarlier,
			}),
		);
	}
}
