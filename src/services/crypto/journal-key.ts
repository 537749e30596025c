import type { Kdf, WrappedKey } from '@clasp/contract';

import { type Bytes, KEY_BYTES } from '@/ports/cryptography';

import { ClaspError } from '../errors';
import { fromBase64, toBase64 } from './base64';
import { type Cipher, createCipher, type CryptoPorts, type Label } from './sealed';
import { checkCryptography } from './self-check';
import { newSalt, secretBytes } from './verifier';

export interface JournalKey extends Cipher {
	readonly journalId: string;
	readonly keyId: string;
	readonly raw: Bytes;
}

/** The keys of one journal that are open, by id. */
export type Keyring = ReadonlyMap<string, JournalKey>;

export interface Passphrase {
	readonly journalId: string;
	readonly text: string;
}

const KDF: Kdf = { name: 'argon2id', memoryKiB: 65_536, passes: 3, lanes: 1 };

/** A record's own figures are read so that they can rise, but not so far as to hang a device. */
function isReasonable({ memoryKiB, passes, lanes }: Kdf): boolean {
	return memoryKiB >= 8 * lanes && memoryKiB <= 4 * KDF.memoryKiB && passes <= 10 && lanes <= 4;
}

async function wrappingCipher(
	ports: CryptoPorts,
	{ text }: Passphrase,
	{ kdf, kdfSalt }: Pick<WrappedKey, 'kdf' | 'kdfSalt'>,
): Promise<Cipher> {
	if (!isReasonable(kdf))
		throw new ClaspError('This journal’s key has settings that Clasp can’t use.');
	const [, raw] = await Promise.all([
		checkCryptography(ports),
		ports.cryptography.argon2id(secretBytes(text), fromBase64(kdfSalt), kdf),
	]);
	return createCipher(ports, raw);
}

/** The key that a `key` or `link` item holds. */
export async function keyFrom(ports: CryptoPorts, label: Label, raw: Bytes): Promise<JournalKey> {
	return {
		...(await createCipher(ports, raw)),
		journalId: label.journalId,
		keyId: label.itemId,
		raw,
	};
}

export async function createJournalKey(
	ports: CryptoPorts,
	passphrase: Passphrase,
): Promise<{ key: JournalKey; wrapped: WrappedKey }> {
	const derivation = { kdf: KDF, kdfSalt: newSalt(ports) };
	const label: Label = {
		purpose: 'key',
		journalId: passphrase.journalId,
		itemId: ports.random.uuid(),
	};
	const key = await keyFrom(ports, label, ports.random.bytes(KEY_BYTES));
	const sealed = await (await wrappingCipher(ports, passphrase, derivation)).seal(label, key.raw);
	return { key, wrapped: { keyId: key.keyId, ...derivation, wrappedKey: toBase64(sealed) } };
}

/** Null if the passphrase is wrong. */
export async function unwrapJournalKey(
	ports: CryptoPorts,
	passphrase: Passphrase,
	wrapped: WrappedKey,
): Promise<JournalKey | null> {
	const label: Label = { purpose: 'key', journalId: passphrase.journalId, itemId: wrapped.keyId };
	const cipher = await wrappingCipher(ports, passphrase, wrapped);
	const raw = await cipher.open(label, fromBase64(wrapped.wrappedKey));
	return raw && keyFrom(ports, label, raw);
}
