import type { Protection, PulledRecord, WrappedKey } from '@clasp/contract';
import { compact, isEqual } from 'es-toolkit';

import type { LocalJournal } from '@/db/record-types';

import type { Context } from '../account/context';
import { rememberedKey } from '../encryption/remembered-keys';
import { editJournal } from '../journals/edit-journal';
import { currentKeyOf, encryptedWith, isKeyRetired, keysToKeep } from '../journals/protection';
import { requireLock, writeGuard } from '../locks/journal-lock';
import type { Meeting } from '../records/lineage';
import type { Applying } from './apply-records';
import { mergeJournal } from './merge-journal';
import { addNotice } from './notices';
import { journalFromWire } from './wire';

async function mergeAndTell(
	{ context, queries }: Applying,
	meeting: Meeting<'journal'>,
): Promise<LocalJournal> {
	const { journal, overruled } = mergeJournal(meeting, context.ports.random.uuid());
	const { title } = journal.data;
	for (const part of overruled) {
		await addNotice(
			queries,
			part === 'title'
				? `“${meeting.local.data.title}” was also renamed on another device, and is now “${title}”.`
				: `The ${part} of “${title}” was also changed on another device, and that change stands.`,
		);
	}
	return journal;
}

/** Adds the keys that the journal lacks. A deleted one keeps them here, in case it comes back. */
function keepingKeys(
	context: Context,
	journal: LocalJournal,
	copies: readonly Protection[],
): LocalJournal {
	const retiredKeys = keysToKeep(journal.data, copies);
	if (journal.deletedAt !== null) return { ...journal, data: { ...journal.data, retiredKeys } };
	const lacksAny = retiredKeys.some(
		(key) => !journal.data.retiredKeys.some((held) => isEqual(held, key)),
	);
	return lacksAny ? editJournal(context, journal, { retiredKeys }) : journal;
}

/** The key that this device last had good reason to take as the journal's. */
async function trustedKey(
	{ context, queries }: Applying,
	id: string,
	local?: LocalJournal,
): Promise<WrappedKey | null> {
	if (!local) return rememberedKey(context, id);
	const { guard, isDisputed } = await requireLock(queries, id);
	return isDisputed ? guard.heldKey : currentKeyOf(local.data);
}

/**
 * What a journal becomes on meeting the server's copy. If that leaves it unencrypted, or under a
 * retired key, the device holds on to the key that it trusted, until the passphrase settles it.
 */
export async function meetJournal(
	applying: Applying,
	pulled: Extract<PulledRecord, { kind: 'journal' }>,
	local?: LocalJournal,
): Promise<LocalJournal> {
	const { context, queries, isServerRestored } = applying;
	const trusted = await trustedKey(applying, pulled.id, local);
	const server = journalFromWire(pulled, local);
	const merged = local
		? await mergeAndTell(applying, { local, server, isServerRestored })
		: { ...server, unsynced: null };
	const copies = compact([
		pulled.data,
		server.data,
		local?.data,
		trusted && encryptedWith(trusted, []),
	]);
	const journal = keepingKeys(context, merged, copies);
	const isFreshlyKeyed = journal.data.keyId !== null && !isKeyRetired(journal.data);
	if (trusted) await writeGuard(queries, pulled.id, { heldKey: isFreshlyKeyed ? null : trusted });
	return journal;
}
