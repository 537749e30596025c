import { mediaKeysOf } from '@/db/named-blobs';
import type { Copy, LocalEntry } from '@/db/record-types';

import { type Context, timestamp } from '../account/context';
import { withoutEmptyConflict } from '../conflicts/rivals';
import { sealEntry } from '../encryption/entry-seal';
import type { Pass } from '../locks/gate';
import { newRecord, revise } from '../records/revise';
import type { EntryFields } from './entry-fields';

interface Target {
	readonly id: string;
	/** Absent for a new entry. */
	readonly stored?: LocalEntry;
}

interface Writing extends Target {
	readonly pass: Pass;
	/** Null deletes the entry. */
	readonly fields: EntryFields | null;
}

/** Writing as it is stored and sent: sealed, if its journal is encrypted. */
export async function copyOf(
	context: Context,
	{ id, stored, pass, fields }: Writing,
): Promise<Copy<'entry'>> {
	const now = timestamp(context);
	if (!fields) return { data: null, deletedAt: now };
	const unsealed = {
		journalId: pass.journalId,
		keyId: null,
		mediaKeys: mediaKeysOf(fields.photos),
		createdAt: stored?.data?.createdAt ?? now,
		updatedAt: now,
		...fields,
	};
	return { data: await sealEntry(id, unsealed, pass.sealingKey), deletedAt: null };
}

export function reviseEntry(
	{ ports }: Context,
	{ id, stored }: Target,
	{ data, deletedAt }: Copy<'entry'>,
): LocalEntry {
	const revision = { changeId: ports.random.uuid(), data, deletedAt };
	if (!stored) return newRecord({ kind: 'entry', id, ...revision });
	return withoutEmptyConflict(revise(stored, revision));
}
