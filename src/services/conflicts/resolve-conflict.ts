import { type LocalEntry, rivalsOf } from '@/db/record-types';
import { storeRecords } from '@/db/store-records';

import { commitEdit, type Context } from '../account/context';
import { resealEntry } from '../encryption/entry-seal';
import { readFields } from '../entries/entry-fields';
import { loadEntryAt, UnreadableEntryError } from '../entries/read-entry';
import { copyOf, reviseEntry } from '../entries/revise-entry';
import { ClaspError } from '../errors';
import type { Pass } from '../locks/gate';
import { requireLock } from '../locks/journal-lock';
import { withBlobsOf } from '../photos/replace-photos';
import type { Conflict } from './conflicts';
import { withoutFirstRival } from './rivals';

export type Resolution = 'mine' | 'other' | 'both';

export class ConflictChangedError extends ClaspError {
	override readonly name = 'ConflictChangedError';

	constructor() {
		super('This entry has just changed again. Look it over before you choose.');
	}
}

async function duplicate(
	context: Context,
	entry: Pick<LocalEntry, 'id' | 'data'>,
	pass: Pass,
): Promise<LocalEntry> {
	const fields = await readFields(entry.id, entry.data, pass.keys);
	if (typeof fields === 'string') throw new UnreadableEntryError(fields);
	const id = context.ports.random.uuid();
	return reviseEntry(context, { id }, await copyOf(context, { id, pass, fields }));
}

/** A version that only waits for a passphrase can't be given up unread. */
export function canChoose({ mine, other }: Conflict, resolution: Resolution): boolean {
	return { mine: other, other: mine, both: null }[resolution]?.unreadable !== 'sealed';
}

/** Applies a choice only to the two sides that the writer was shown. */
export function resolveConflict(
	context: Context,
	shown: Conflict,
	resolution: Resolution,
): Promise<void> {
	return commitEdit(context, async (queries) => {
		const pass = context.gate.admit(await requireLock(queries, shown.journalId));
		const stored = await loadEntryAt(queries, shown);
		const other = stored && rivalsOf(stored)[0];
		if (stored?.changeId !== shown.mine.changeId || other?.changeId !== shown.other.changeId) {
			throw new ConflictChangedError();
		}
		const mine = { ...stored, data: await withBlobsOf(other.data, stored, pass.keys) };
		if (!canChoose(shown, resolution)) throw new UnreadableEntryError('sealed');
		// The other side keeps the entry's id, so that a device still typing in it sees no conflict.
		// A side that can't be read can't be sealed under a new id either, so that one keeps it instead.
		const both = other.data && !shown.mine.unreadable ? [other, mine] : [mine, other];
		const [kept = mine, second] = { mine: [mine], other: [other], both }[resolution];
		const { id } = mine;
		const data = await resealEntry(id, kept.data, pass);
		const results = [
			reviseEntry(context, { id, stored: withoutFirstRival(mine) }, { ...kept, data }),
		];
		if (second?.data) results.push(await duplicate(context, { id, data: second.data }, pass));
		await storeRecords(queries, results);
	});
}
