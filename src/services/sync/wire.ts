import { type JournalData, LIMITS, type PulledRecord, type PushedRecord } from '@clasp/contract';

import type { AnyRecord, LocalJournal, Versioned } from '@/db/record-types';

import { newJournalData } from '../journals/journal-form';
import { protectionOf, strongerProtection } from '../journals/protection';
import { unsyncedOf } from '../records/revise';

type Pulled<Kind> = Extract<PulledRecord, { kind: Kind }>;

function placeOf(pulled: PulledRecord): Omit<Versioned<never>, 'kind' | 'data'> {
	const { id, version, deletedAt, changeIds, olderChangeIds = [] } = pulled;
	const [changeId = '', ...earlier] = changeIds;
	return { id, version, deletedAt, changeId, history: [...earlier, ...olderChangeIds] };
}

export function entryFromWire(pulled: Pulled<'entry'>): Versioned<'entry'> {
	return { kind: 'entry', data: pulled.data, ...placeOf(pulled) };
}

/** A tombstone has only its protection. The rest is filled in, in case entries bring it back. */
function journalDataOf({ data, deletedAt }: Pulled<'journal'>, known?: JournalData): JournalData {
	if (data && 'title' in data) return data;
	const rest = known ?? newJournalData({ title: 'Recovered', coverPreset: 0 }, deletedAt ?? '');
	return data ? { ...rest, ...strongerProtection(protectionOf(rest), data) } : rest;
}

export function journalFromWire(
	pulled: Pulled<'journal'>,
	local?: LocalJournal,
): Versioned<'journal'> {
	return {
		kind: 'journal',
		data: journalDataOf(pulled, local?.unsynced?.base?.data ?? local?.data),
		...placeOf(pulled),
	};
}

export function toWire(record: AnyRecord): PushedRecord {
	const { id, version, changeId, history, deletedAt } = record;
	const { baseVersion, base } = unsyncedOf<AnyRecord['kind']>(record);
	const place = {
		id,
		version,
		baseVersion,
		baseChangeId: base?.changeId,
		changeId,
		replaces: history.length > 0 ? history.slice(0, LIMITS.changeIds) : undefined,
		deletedAt,
	};
	return record.kind === 'entry'
		? { kind: 'entry', ...place, data: record.data }
		: { kind: 'journal', ...place, data: deletedAt === null ? record.data : null };
}
