import { eq } from 'drizzle-orm';

import { loadEntries } from '@/db/load-records';
import type { LocalEntry } from '@/db/record-types';
import { records } from '@/db/schema';
import { storeRecords } from '@/db/store-records';

import type { Account } from '../account/account';
import { commitEdit, timestamp } from '../account/context';
import { withoutRivals } from '../conflicts/rivals';
import { checkSecret, reloadLock } from '../locks/check-secret';
import type { JournalLock } from '../locks/journal-lock';
import type { OnProgress } from '../progress';
import { revise } from '../records/revise';
import { countEntries } from './entry-counts';

const ENTRIES_AT_ONCE = 500;

export interface JournalDeletion {
	/** The journal's password or passphrase, if it has one. */
	readonly secret?: string;
	readonly onProgress?: OnProgress;
}

/**
 * Deletes the journal and each entry that this device knows, conflicting copies included, all or
 * nothing. An entry that it hasn't seen survives, and brings the journal back.
 */
export async function discardJournal(
	account: Account,
	id: string,
	{ secret = '', onProgress }: JournalDeletion = {},
): Promise<void> {
	await removeJournal(account, await checkSecret(account, id, secret), onProgress);
}

/** A photo that was saved after the deletion would bring the journal back, with its entry's text. */
async function stopAddingPhotos({ intake, drafts }: Account, journalId: string): Promise<void> {
	for (const report of Object.values(intake.reports.getState()))
		if (report.journalId === journalId) intake.cancel(report);
	await drafts.flushAll();
}

/** The deletion itself, for a caller that has made sure of the writer's right to it. */
export async function removeJournal(
	account: Account,
	proven: JournalLock,
	onProgress?: OnProgress,
): Promise<void> {
	const { id } = proven.journal;
	const { random } = account.ports;
	const deletedAt = timestamp(account);
	const tombstone = (entry: LocalEntry): LocalEntry =>
		revise(withoutRivals(entry), { changeId: random.uuid(), data: null, deletedAt });

	await stopAddingPhotos(account, id);
	await commitEdit(account, async (queries) => {
		const { journal } = await reloadLock(queries, proven);
		const total = (await countEntries(queries)).get(id) ?? 0;
		for (let done = 0; done < total; done += ENTRIES_AT_ONCE) {
			onProgress?.({ done, total });
			const where = eq(records.journalId, id);
			const entries = await loadEntries(queries, { where, limit: ENTRIES_AT_ONCE });
			await storeRecords(queries, entries.map(tombstone));
		}
		await storeRecords(queries, [
			revise(journal, { changeId: random.uuid(), data: journal.data, deletedAt }),
		]);
	});
	account.gate.close((pass) => pass.journalId === id);
}
