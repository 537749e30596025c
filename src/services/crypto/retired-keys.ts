import type { RetiredKey } from '@clasp/contract';

import { fromBase64, toBase64 } from './base64';
import { type JournalKey, keyFrom, type Keyring } from './journal-key';
import type { CryptoPorts, Label } from './sealed';

function offLabel({ journalId, keyId }: JournalKey): Label {
	return { purpose: 'off', journalId, itemId: keyId };
}

/** Shows other devices that whoever turned encryption off held this key. */
export async function makeOffProof(key: JournalKey): Promise<string> {
	return toBase64(await key.seal(offLabel(key), new Uint8Array()));
}

export async function hasOffProof(
	key: JournalKey,
	retired: readonly RetiredKey[],
): Promise<boolean> {
	for (const { offProof } of retired) {
		if (offProof !== null && (await key.open(offLabel(key), fromBase64(offProof)))) return true;
	}
	return false;
}

function nextLabel({ journalId }: JournalKey, successorId: string): Label {
	return { purpose: 'next', journalId, itemId: successorId };
}

/** Whether someone who held this key replaced it or turned it off. */
export async function wasGivenUp(
	key: JournalKey,
	retired: readonly RetiredKey[],
): Promise<boolean> {
	for (const { keyId, link } of retired) {
		// Earlier releases write no proof, and their apps and servers drop one that they are given.
		if (link && link.proof === undefined && keyId === key.keyId) return true;
		if (link?.proof && (await key.open(nextLabel(key, link.keyId), fromBase64(link.proof))))
			return true;
	}
	return hasOffProof(key, retired);
}

/** Seals an old key under its successor, so that a new passphrase also opens what isn't converted yet. */
export async function makeLink(
	old: JournalKey,
	successor: JournalKey,
): Promise<RetiredKey['link']> {
	const label: Label = { purpose: 'link', journalId: old.journalId, itemId: old.keyId };
	return {
		keyId: successor.keyId,
		wrappedKey: toBase64(await successor.seal(label, old.raw)),
		proof: toBase64(await old.seal(nextLabel(old, successor.keyId), new Uint8Array())),
	};
}

/** A key, and every earlier one that links lead back to from it. */
export async function withEarlierKeys(
	ports: CryptoPorts,
	newest: JournalKey,
	retired: readonly RetiredKey[],
): Promise<Keyring> {
	const keys = new Map([[newest.keyId, newest]]);
	for (const successor of keys.values()) {
		for (const { keyId, link } of retired) {
			if (link?.keyId !== successor.keyId || keys.has(keyId)) continue;
			const label: Label = { purpose: 'link', journalId: newest.journalId, itemId: keyId };
			const raw = await successor.open(label, fromBase64(link.wrappedKey));
			if (raw) keys.set(keyId, await keyFrom(ports, label, raw));
		}
	}
	return keys;
}
