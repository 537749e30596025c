import type { PulledRecord } from '@clasp/contract';

import type { Queries } from '@/db/database';
import { loadRecords } from '@/db/load-records';
import type { AnyRecord, LocalJournal } from '@/db/record-types';
import { records } from '@/db/schema';
import { isAmong } from '@/db/statements';
import { storeRecords } from '@/db/store-records';

import type { Context } from '../account/context';
import { fieldsOf, sameFields } from '../entries/entry-fields';
import type { Meeting } from '../records/lineage';
import { mergeJournal } from './merge-journal';
import { addNotice } from './notices';
import { type SaySame, settleEntry } from './settle-entry';
import { entryFromWire, journalFromWire } from './wire';

/** The transaction in which server copies are being applied. */
export interface Applying {
	readonly context: Context;
	readonly queries: Queries;
	readonly isServerRestored: boolean;
}

const saySame: SaySame = (one, other) =>
	sameFields(one.data && fieldsOf(one.data), other.data && fieldsOf(other.data));

async function mergeAndTell(
	{ context, queries }: Applying,
	meeting: Meeting<'journal'>,
): Promise<LocalJournal> {
	const { journal, overruled } = mergeJournal(meeting, context.ports.random.uuid());
	const { title } = journal.data;
	for (const part of overruled) {
		await addNotice(
			queries,
			part === 'title'
				? `“${meeting.local.data.title}” was also renamed on another device, and is now “${title}”.`
				: `The ${part} of “${title}” was also changed on another device, and that change stands.`,
		);
	}
	return journal;
}

async function meet(
	applying: Applying,
	pulled: PulledRecord,
	found?: AnyRecord,
): Promise<AnyRecord> {
	const { isServerRestored } = applying;
	if (pulled.kind === 'entry') {
		const server = entryFromWire(pulled);
		if (found?.kind !== 'entry') return { ...server, unsynced: null };
		return settleEntry({ local: found, server, isServerRestored }, saySame);
	}
	if (found?.kind !== 'journal') return { ...journalFromWire(pulled), unsynced: null };
	const server = journalFromWire(pulled, found);
	return mergeAndTell(applying, { local: found, server, isServerRestored });
}

/** Settles server copies against this device's, whether a pull or a push's reply brought them. */
export async function applyRecords(
	applying: Applying,
	pulled: readonly PulledRecord[],
): Promise<void> {
	if (pulled.length === 0) return;
	const where = isAmong(
		records.id,
		pulled.map((record) => record.id),
	);
	const found = new Map(
		(await loadRecords(applying.queries, { where })).map((record) => [record.id, record]),
	);
	const results: AnyRecord[] = [];
	for (const record of pulled) results.push(await meet(applying, record, found.get(record.id)));
	await storeRecords(applying.queries, results);
}
