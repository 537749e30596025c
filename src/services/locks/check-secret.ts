import type { WrappedKey } from '@clasp/contract';

import type { Queries } from '@/db/database';

import type { Context } from '../account/context';
import { type Keyring, unwrapJournalKey } from '../crypto/journal-key';
import { wasGivenUp, withEarlierKeys } from '../crypto/retired-keys';
import { deriveVerifier } from '../crypto/verifier';
import { missingKeys } from '../encryption/missing-keys';
import { ClaspError } from '../errors';
import { noteUnlock } from '../resets/unlocks';
import { lockIdOf, NO_KEYS } from './gate';
import { hasCurrentKey, type JournalLock, requireLock } from './journal-lock';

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

/** The keys that this device needs, and any that replaced those while it was away. */
async function waysIn(queries: Queries, lock: JournalLock): Promise<Iterable<WrappedKey>> {
	const ways = new Set(await missingKeys(queries, lock, NO_KEYS));
	const retired = new Map(lock.protection.retiredKeys.map((key) => [key.keyId, key]));
	for (const { keyId } of ways) {
		const successor = retired.get(retired.get(keyId)?.link?.keyId ?? '');
		if (successor) ways.add(successor);
	}
	return ways;
}

/** A key that was replaced without its holder's word still opens, or the server could lock them out. */
async function tryPassphrase(
	context: Context,
	lock: JournalLock,
	secret: string,
): Promise<Keyring | null> {
	let failure: Error | undefined;
	for (const wrapped of await context.database.read((queries) => waysIn(queries, lock))) {
		const keys = await keysOpenedBy(context, lock, { secret, wrapped }).catch(
			(error: Error) => {
				if (wrapped.keyId === lock.protection.keyId) failure = error;
				return NO_KEYS;
			},
		);
		if (hasCurrentKey(lock, keys)) return keys;
		const key = keys.get(wrapped.keyId);
		if (key && !(await wasGivenUp(key, lock.protection.retiredKeys))) return keys;
	}
	if (failure) throw failure;
	return null;
}

async function tryOn(context: Context, lock: JournalLock, secret: string): Promise<Keyring | null> {
	const { passwordVerifier, kdfSalt, keyId } = lock.protection;
	if (keyId !== null) return tryPassphrase(context, lock, secret);
	const verifier = await deriveVerifier(context.ports, secret, kdfSalt ?? '');
	return verifier === passwordVerifier ? NO_KEYS : null;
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
