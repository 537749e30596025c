import type { WrappedKey } from '@clasp/contract';

import type { Queries } from '@/db/database';

import type { Context } from '../account/context';
import { type Keyring, unwrapJournalKey } from '../crypto/journal-key';
import { withEarlierKeys } from '../crypto/retired-keys';
import { deriveVerifier } from '../crypto/verifier';
import { ClaspError } from '../errors';
import { currentKeyOf } from '../journals/protection';
import { noteUnlock } from '../resets/unlocks';
import { lockIdOf, NO_KEYS } from './gate';
import { type JournalLock, requireLock } from './journal-lock';

export class IncorrectSecretError extends ClaspError {
	override readonly name = 'IncorrectSecretError';

	constructor() {
		super('Incorrect password');
	}
}

/** A lock whose secret the writer has just shown that they know. */
export interface ProvenLock extends JournalLock {
	readonly keys: Keyring;
}

/** The keys that `secret` opens, starting from one of the journal's wrapped keys. */
export async function keysOpenedBy(
	{ ports }: Context,
	{ journal, protection }: JournalLock,
	{ secret, wrapped }: { secret: string; wrapped: WrappedKey },
): Promise<Keyring> {
	const key = await unwrapJournalKey(ports, { journalId: journal.id, text: secret }, wrapped);
	return key ? withEarlierKeys(ports, key, protection.retiredKeys) : NO_KEYS;
}

/** The key that this device goes by, and any that replaced it while the device was away. */
function waysIn({ protection }: JournalLock): Iterable<WrappedKey> {
	const current = currentKeyOf(protection);
	const ways = new Set(current ? [current] : []);
	const retired = new Map(protection.retiredKeys.map((key) => [key.keyId, key]));
	for (const { keyId } of ways) {
		const successor = retired.get(retired.get(keyId)?.link?.keyId ?? '');
		if (successor) ways.add(successor);
	}
	return ways;
}

async function tryOn(context: Context, lock: JournalLock, secret: string): Promise<Keyring | null> {
	const { passwordVerifier, kdfSalt, keyId } = lock.protection;
	if (keyId === null) {
		return (await deriveVerifier(context.ports, secret, kdfSalt ?? '')) === passwordVerifier
			? NO_KEYS
			: null;
	}
	for (const wrapped of waysIn(lock)) {
		const keys = await keysOpenedBy(context, lock, { secret, wrapped });
		if (keys.has(keyId)) return keys;
	}
	return null;
}

/** Checks a journal's password or passphrase, as one counted try. An unprotected one takes any. */
export async function checkSecret(
	context: Context,
	journalId: string,
	secret: string,
): Promise<ProvenLock> {
	const lock = await context.database.read((queries) => requireLock(queries, journalId));
	const alreadyOpen = context.gate.passFor(lock)?.keys ?? NO_KEYS;
	if (lock.protection.protection === 'none') return { ...lock, keys: alreadyOpen };
	const keys =
		secret === ''
			? null
			: await context.tries.of(journalId).attempt(() => tryOn(context, lock, secret));
	if (!keys) throw new IncorrectSecretError();
	await noteUnlock(context, journalId);
	return { ...lock, keys: new Map([...alreadyOpen, ...keys]) };
}

/** The same lock, read afresh. Checking a secret is slow, and a sync may have come in between. */
export async function reloadLock(queries: Queries, checked: JournalLock): Promise<JournalLock> {
	const lock = await requireLock(queries, checked.journal.id);
	if (lockIdOf(lock) === lockIdOf(checked)) return lock;
	throw new ClaspError('This journal’s lock was just changed on another device. Try again.');
}
