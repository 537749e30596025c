import type { Queries } from '@/db/database';
import { type LocalEntry, shownData, type SyncState, syncStateOf } from '@/db/record-types';

import type { Unreadable } from '../encryption/entry-seal';
import { flaggedAmong } from '../encryption/unsealed-arrivals';
import type { Pass } from '../locks/gate';
import { unsentPhotoIds, withPhotos } from '../photos/upload-state';
import { type EntryFields, readFields } from './entry-fields';

export interface EntryOverview extends Omit<EntryFields, 'body'> {
	readonly id: string;
	readonly journalId: string;
	/** The first 120 characters and the rest of that word, on one line. An ellipsis stands for more. */
	readonly excerpt: string;
	readonly wordCount: number;
	readonly syncState: SyncState;
	/** If set, only the date is known, and the other fields are empty. */
	readonly unreadable: Unreadable | null;
	/** It came from the server unencrypted, so someone else may have written it: see `trustEntry`. */
	readonly isSuspect: boolean;
}

const UNKNOWN = { title: '', body: '', tags: [], photos: [], utcOffsetMinutes: 0 };
/** A run too long to be a word, as in Chinese or a link, is cut where it stands. */
const EXCERPT = /^(?:\s+|\S){0,119}(?:\S{1,20}(?!\S)|\S)?/u;
/** Chinese and Japanese put no spaces between words, and count each character as one. */
const WORDS = /[\u3040-\u30FF\u3400-\u9FFF]|[^\s\u3000-\u30FF\u3400-\u9FFF\uFF01-\uFF0F]+/g;

function excerptOf(body: string): string {
	const text = body.trim();
	const start = EXCERPT.exec(text)?.[0] ?? '';
	const line = start.replace(/\s+/g, ' ');
	return start.length < text.length ? line.replace(/[ .,;:]*$/, '…') : line;
}

function countWords(text: string): number {
	return text.match(WORDS)?.length ?? 0;
}

interface Summarized {
	readonly overview: EntryOverview;
	readonly body: string;
}

/** Leaves out deleted entries, and those of journals that there is no pass for. */
export async function summarizeWithBodies(
	queries: Queries,
	entries: readonly LocalEntry[],
	passes: readonly Pass[],
): Promise<Summarized[]> {
	const flagged = await flaggedAmong(
		queries,
		entries.map((entry) => entry.id),
	);
	const unsentIds = await unsentPhotoIds(queries);
	const summaries = entries.map(async (entry): Promise<Summarized[]> => {
		const { id } = entry;
		const data = shownData(entry);
		const pass = passes.find(({ journalId }) => journalId === data?.journalId);
		if (!data || !pass) return [];
		const read = await readFields(id, data, pass.keys);
		const { body, ...fields } =
			typeof read === 'string' || !read ? { ...UNKNOWN, entryDate: data.entryDate } : read;
		const overview = {
			id,
			journalId: pass.journalId,
			excerpt: excerptOf(body),
			wordCount: countWords(body),
			syncState: withPhotos(syncStateOf(entry), fields.photos, unsentIds),
			unreadable: typeof read === 'string' ? read : null,
			isSuspect: flagged.has(id),
			...fields,
		};
		return [{ overview, body }];
	});
	return (await Promise.all(summaries)).flat();
}

export async function summarize(
	queries: Queries,
	entries: readonly LocalEntry[],
	passes: readonly Pass[],
): Promise<EntryOverview[]> {
	return (await summarizeWithBodies(queries, entries, passes)).map(({ overview }) => overview);
}
