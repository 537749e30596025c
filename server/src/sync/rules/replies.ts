import { LIMITS } from '@clasp/contract';

/** What the records in a reply may take, leaving room for the rest of it. One always fits. */
export const REPLY_RECORD_BYTES = LIMITS.pageBytes - 1024 * 1024;

/** Adds a list of records to a reply's other fields, as the JSON text that they are stored in. */
export function replyText(
	name: 'records' | 'conflicts',
	records: readonly { readonly json: string }[],
	fields: object,
): string {
	const list = records.map(({ json }) => json).join(',');
	return `{"${name}":[${list}],${JSON.stringify(fields).slice(1)}`;
}
