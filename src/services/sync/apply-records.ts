import type { PulledRecord } from '@clasp/contract';

import type { Queries } from '@/db/database';
import { loadRecordsById } from '@/db/load-records';
import { type AnyRecord, shownData } from '@/db/record-types';
import { storeRecords } from '@/db/store-records';

import type { Context } from '../account/context';
import { flagUnsealedArrivals } from '../encryption/unsealed-arrivals';
import { NO_KEYS } from '../locks/gate';
import { meetJournal } from './apply-journal';
import { settleWithKeys } from './settle-sealed';
import { entryFromWire } from './wire';

/** The transaction in which server copies are being applied. */
export interface Applying {
	readonly context: Context;
	readonly queries: Queries;
	readonly isServerRestored: boolean;
}

async function meet(
	applying: Applying,
	pulled: PulledRecord,
	found?: AnyRecord,
): Promise<AnyRecord> {
	if (pulled.kind === 'journal')
		return meetJournal(applying, pulled, found?.kind === 'journal' ? found : undefined);
	const server = entryFromWire(pulled);
	if (found?.kind !== 'entry') return { unsynced: null, ...server };
	const { context, isServerRestored } = applying;
	const pass = context.gate.unlocked.getState().get(shownData(found)?.journalId ?? '');
	return settleWithKeys(
		{ local: found, server, isServerRestored },
		pass?.keys ?? NO_KEYS,
		context.ports.random,
	);
}

/** Settles server copies against this device's, whether a pull or a push's reply brought them. */
export async function applyRecords(
	applying: Applying,
	pulled: readonly PulledRecord[],
): Promise<void> {
	if (pulled.length === 0) return;
	const ids = pulled.map((record) => record.id);
	const found = await loadRecordsById(applying.queries, ids);
	const results: AnyRecord[] = [];
	for (const record of pulled) results.push(await meet(applying, record, found.get(record.id)));
	await storeRecords(applying.queries, results);
	await flagUnsealedArrivals(applying.queries, results);
}
