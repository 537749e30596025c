import { LIMITS } from '@clasp/contract';

import type { RecordText } from './stored-record';

/** What the records in a reply may take, leaving room for the rest of it. One always fits. */
export const REPLY_RECORD_BYTES = LIMITS.pageBytes - 1024 * 1024;

/** Encodes each text in place: a joined string of megabytes costs more to build and to collect. */
export function joinTexts(records: readonly RecordText[], separator: ',' | '\n'): Buffer {
	const size = records.reduce((sum, { bytes }) => sum + bytes + 1, 0);
	const joined = Buffer.alloc(Math.max(0, size - 1), separator);
	let offset = 0;
	for (const { json } of records) offset += joined.write(json, offset) + 1;
	return joined;
}

/** Adds a list of records to a reply's other fields, as the JSON text that they are stored in. */
export function replyBody(
	name: 'records' | 'conflicts',
	records: readonly RecordText[],
	fields: object,
): Buffer {
	return Buffer.concat([
		Buffer.from(`{"${name}":[`),
		joinTexts(records, ','),
		Buffer.from(`],${JSON.stringify(fields).slice(1)}`),
	]);
}
