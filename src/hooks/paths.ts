import type { EntryAddress } from '@/services/entries/read-entry';

export function journalPath(journalId: string): string {
	return `/journals/${encodeURIComponent(journalId)}`;
}

export function entryPath({ journalId, entryId }: EntryAddress): string {
	return `${journalPath(journalId)}/entries/${encodeURIComponent(entryId)}`;
}

export function conflictPath({ journalId, entryId }: EntryAddress): string {
	return `${journalPath(journalId)}/conflicts/${encodeURIComponent(entryId)}`;
}
