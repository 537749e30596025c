import { type LocalEntry, shownData, type SyncState, syncStateOf } from '@/db/record-types';

import { type EntryFields, fieldsOf } from './entry-fields';

export interface EntrySummary extends Omit<EntryFields, 'body'> {
	readonly id: string;
	readonly journalId: string;
	/** The first 120 characters on one line, with an ellipsis if there are more. */
	readonly excerpt: string;
	readonly wordCount: number;
	readonly syncState: SyncState;
}

const EXCERPT = /^(?:\s+|\S){0,120}/u;
/** Chinese and Japanese put no spaces between words, and count each character as one. */
const WORDS = /[\u3040-\u30FF\u3400-\u9FFF]|[^\s\u3000-\u30FF\u3400-\u9FFF\uFF01-\uFF0F]+/g;

function excerptOf(body: string): string {
	const text = body.trim();
	const start = EXCERPT.exec(text)?.[0] ?? '';
	return start.replace(/\s+/g, ' ').trimEnd() + (start.length < text.length ? '…' : '');
}

export function countWords(text: string): number {
	return text.match(WORDS)?.length ?? 0;
}

/** For `flatMap`: a deleted entry has no summary. */
export function summarize(entry: LocalEntry): EntrySummary[] {
	const data = shownData(entry);
	if (!data) return [];
	const { body, ...fields } = fieldsOf(data);
	return [
		{
			...fields,
			id: entry.id,
			journalId: data.journalId,
			excerpt: excerptOf(body),
			wordCount: countWords(body),
			syncState: syncStateOf(entry),
		},
	];
}
