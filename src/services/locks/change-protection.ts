import type { RetiredKey } from '@clasp/contract';

import type { Queries } from '@/db/database';
import type { LocalJournal } from '@/db/record-types';
import { storeRecords } from '@/db/store-records';

import { commitEdit, type Context } from '../account/context';
import type { JournalKey } from '../crypto/journal-key';
import { makeLink, makeOffProof } from '../crypto/retired-keys';
import { rememberKey } from '../encryption/remembered-keys';
import { ClaspError } from '../errors';
import { editJournal } from '../journals/edit-journal';
import { keysToKeep } from '../journals/protection';
import { checkSecret, type ProvenLock, reloadLock } from './check-secret';
import { lockOf, writeGuard } from './journal-lock';
import {
	isSameSecret,
	type NewProtection,
	prepareProtection,
	type ProtectionChoice,
} from './protection-choice';
import { reviewLocks } from './relock';

export interface ProtectionChange {
	/** The journal's password or passphrase, if it has one. */
	readonly current?: string;
	readonly next: ProtectionChoice;
}

/** Each key that is open goes into retirement with a link to its successor, or proof that it has none. */
function retire({ journal, keys }: ProvenLock, next: NewProtection): Promise<RetiredKey[]> {
	return Promise.all(
		keysToKeep(next.protection, [journal.data]).map(async (retired) => {
			const key = keys.get(retired.keyId);
			if (!key) return retired;
			if (next.key) return { ...retired, link: await makeLink(key, next.key) };
			return { ...retired, offProof: await makeOffProof(key) };
		}),
	);
}

/** Opened within the transaction, so that no screen finds the journal locked in between. */
export async function storeUnlocked(
	{ gate }: Context,
	queries: Queries,
	{ journal, keys }: { journal: LocalJournal; keys: readonly (JournalKey | null)[] },
): Promise<void> {
	await storeRecords(queries, [journal]);
	gate.open(lockOf(journal), new Map(keys.flatMap((key) => (key ? [[key.keyId, key]] : []))));
}

/** Its entries follow in the background: see `encryption/converter.ts`. */
export async function replaceProtection(
	context: Context,
	proven: ProvenLock,
	choice: ProtectionChoice,
): Promise<void> {
	const { id } = proven.journal;
	const next = await prepareProtection(context, id, choice);
	await commitEdit(context, async (queries) => {
		const lock = await reloadLock(queries, proven);
		const retiredKeys = await retire({ ...lock, keys: proven.keys }, next);
		const journal = editJournal(context, lock.journal, { ...next.protection, retiredKeys });
		await writeGuard(queries, id, { heldKey: null });
		await storeUnlocked(context, queries, {
			journal,
			keys: [...proven.keys.values(), next.key],
		});
	}).catch(async (error: unknown) => {
		// The gate may already have opened under the protection that failed to save.
		await reviewLocks(context);
		throw error;
	});
	if (!next.key) await rememberKey(context, id, null);
}

/** Sets, changes or removes a password or encryption. It works offline. */
export async function changeProtection(
	context: Context,
	journalId: string,
	{ current = '', next }: ProtectionChange,
): Promise<void> {
	const proven = await checkSecret(context, journalId, current);
	// The server has held that password's verifier, which is far cheaper to guess against.
	const isPasswordReused =
		proven.protection.protection === 'password' &&
		next.kind === 'encrypted' &&
		isSameSecret(next.secret, current);
	if (isPasswordReused)
		throw new ClaspError('Choose a passphrase that differs from this journal’s password.');
	await replaceProtection(context, proven, next);
}
