import type { Database } from '@/db/database';
import type { Ports } from '@/ports';

import { requireLock, writeGuard } from './journal-lock';
import { createTries, type Tries } from './tries';

export interface JournalTries {
	of(journalId: string): Tries;
	stop(): void;
}

export function createJournalTries(ports: Ports, database: Database): JournalTries {
	const byJournal = new Map<string, Tries>();

	function create(journalId: string): Tries {
		const tries = createTries(ports, {
			name: journalId,
			read: async () =>
				(await database.read((queries) => requireLock(queries, journalId))).guard.tries,
			write: (count) =>
				database.write((queries) => writeGuard(queries, journalId, { tries: count })),
		});
		byJournal.set(journalId, tries);
		return tries;
	}

	return {
		of: (journalId) => byJournal.get(journalId) ?? create(journalId),
		stop: () => byJournal.forEach((tries) => tries.stop()),
	};
}
