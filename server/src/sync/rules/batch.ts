import {
	type PushedRecord,
	pushedRecordSchema,
	type PushRequest,
	type RejectionCode,
} from '@clasp/contract';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { type Cursor, decodeCursor } from './cursor';

export interface Rejection {
	readonly id: string | null;
	readonly code: RejectionCode;
	readonly message: string;
}

/** A push, checked as far as it can be without the stored records. */
export interface Batch {
	readonly cursor: Cursor | null;
	/** In the order that they apply: live journals, entries, then the journals' tombstones. */
	readonly records: readonly PushedRecord[];
	readonly invalid: readonly Rejection[];
}

const recordSchema = z.compile(pushedRecordSchema);
const namedSchema = z.compile(z.object({ id: z.string().max(64) }));

function isJournalTombstone({ kind, data }: PushedRecord): boolean {
	return kind === 'journal' && data === null;
}

function turnOf(record: PushedRecord): number {
	if (record.kind === 'entry') return 1;
	return isJournalTombstone(record) ? 2 : 0;
}

function explain({ issues: [issue] }: z.ZodError): string {
	return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

export function readBatch(request: PushRequest): Batch {
	const cursor = request.since ? decodeCursor(request.since) : null;
	const checked = request.records.map((raw) => {
		const { data, error } = recordSchema.safeParse(raw);
		return {
			data,
			fault: error && explain(error),
			id: (data ?? namedSchema.safeParse(raw).data)?.id ?? null,
		};
	});
	const isRepeated = new Map<string | null, boolean>();
	for (const { id } of checked) isRepeated.set(id, isRepeated.has(id));

	const records: PushedRecord[] = [];
	const invalid: Rejection[] = [];
	for (const { data, fault, id } of checked) {
		if (data && !isRepeated.get(id)) {
			records.push(data);
		} else {
			const message = fault ?? 'The push holds this id more than once';
			invalid.push({ id, code: 'invalid_record', message });
		}
	}
	return { cursor, records: records.sort((a, b) => turnOf(a) - turnOf(b)), invalid };
}

/** The records that deciding the batch depends on: its own, and its entries' journals. */
export function idsInvolved({ records }: Batch): string[] {
	return uniq(
		records.flatMap(({ kind, id, data }) =>
			kind === 'entry' && data ? [id, data.journalId] : id,
		),
	);
}

export function journalsDeleted({ records }: Batch): string[] {
	return records.filter(isJournalTombstone).map(({ id }) => id);
}
