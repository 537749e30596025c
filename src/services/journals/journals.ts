import type { Photo } from '@clasp/contract';
import { compact, sortBy } from 'es-toolkit';

import { type SyncState, syncStateOf } from '@/db/record-types';

import { commitEdit, type Context, timestamp } from '../account/context';
import { storeUnlocked } from '../locks/change-protection';
import { loadLocks, writeGuard } from '../locks/journal-lock';
import { prepareProtection, type ProtectionChoice } from '../locks/protection-choice';
import { shownCover } from '../photos/cover-photo';
import { unsentPhotoIds, withPhotos } from '../photos/upload-state';
import { newRecord } from '../records/revise';
import { commitJournalEdit } from './edit-journal';
import { countEntries } from './entry-counts';
import { type JournalForm, journalFormSchema, newJournalData } from './journal-form';
import type { ProtectionKind } from './protection';

export interface Journal {
	readonly id: string;
	readonly title: string;
	readonly coverPreset: number;
	/** Null with a preset cover, and while an encrypted journal is locked. Its shape isn't recorded. */
	readonly coverPhoto: Photo | null;
	readonly protection: ProtectionKind;
	readonly isLocked: boolean;
	readonly entryCount: number;
	readonly syncState: SyncState;
}

/** Oldest first, so that a journal keeps its place on the shelf. */
export function readShelf({ database, gate }: Context): Promise<Journal[]> {
	return database.read(async (queries) => {
		const counts = await countEntries(queries);
		const unsentIds = await unsentPhotoIds(queries);
		const live = (await loadLocks(queries)).filter(({ journal }) => journal.deletedAt === null);
		return sortBy(live, [({ journal }) => journal.data.createdAt + journal.id]).map((lock) => ({
			id: lock.journal.id,
			title: lock.journal.data.title,
			coverPreset: lock.journal.data.coverPreset ?? 0,
			coverPhoto: shownCover(gate, lock),
			protection: lock.protection.protection,
			isLocked: gate.passFor(lock) === null,
			entryCount: counts.get(lock.journal.id) ?? 0,
			syncState: withPhotos(
				syncStateOf(lock.journal),
				compact([lock.journal.data.coverPhoto]),
				unsentIds,
			),
		}));
	});
}

export async function getJournal(context: Context, id: string): Promise<Journal | null> {
	return (await readShelf(context)).find((journal) => journal.id === id) ?? null;
}

/** Gives the new journal's id. A protected one starts out unlocked. */
export async function startJournal(
	context: Context,
	form: JournalForm,
	choice: ProtectionChoice = { kind: 'none' },
): Promise<string> {
	const { random } = context.ports;
	const id = random.uuid();
	const plain = newJournalData(journalFormSchema.parse(form), timestamp(context));
	const { protection, key } = await prepareProtection(context, id, choice);
	const data = { ...plain, ...protection };
	const journal = newRecord({
		kind: 'journal',
		id,
		changeId: random.uuid(),
		data,
		deletedAt: null,
	});
	await commitEdit(context, async (queries) => {
		if (key) await writeGuard(queries, id, { sealedKeyId: key.keyId });
		await storeUnlocked(context, queries, { journal, keys: [key] });
	});
	return id;
}

/** Pass only what the writer changed, so that a form left open undoes nothing pulled meanwhile. */
export async function amendJournal(
	context: Context,
	id: string,
	changes: Partial<JournalForm>,
): Promise<void> {
	const fields = journalFormSchema.partial().parse(changes);
	await commitJournalEdit(context, id, fields);
}
