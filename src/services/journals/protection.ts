import {
	type Protection,
	protectionSchema,
	type RetiredKey,
	type WrappedKey,
	wrappedKeySchema,
} from '@clasp/contract';
import { isEqual, pick } from 'es-toolkit';

export type ProtectionKind = Protection['protection'];

const FIELDS = protectionSchema.keyof().options;
const STRENGTH: Record<ProtectionKind, number> = { none: 0, password: 1, encrypted: 2 };

export const NO_PROTECTION: Protection = {
	protection: 'none',
	passwordVerifier: null,
	keyId: null,
	kdf: null,
	kdfSalt: null,
	wrappedKey: null,
	retiredKeys: [],
};

export function protectionOf(data: Protection): Protection {
	return pick(data, FIELDS);
}

/** Between equals, theirs stands. */
export function strongerProtection<Data extends Protection>(mine: Data, theirs: Data): Data {
	return STRENGTH[mine.protection] > STRENGTH[theirs.protection] ? mine : theirs;
}

export function encryptedWith(key: WrappedKey, retiredKeys: RetiredKey[]): Protection {
	return { ...NO_PROTECTION, protection: 'encrypted', ...key, retiredKeys };
}

export function currentKeyOf({ keyId, kdf, kdfSalt, wrappedKey }: Protection): WrappedKey | null {
	return keyId && kdf && kdfSalt !== null && wrappedKey !== null
		? { keyId, kdf, kdfSalt, wrappedKey }
		: null;
}

/** Also true of a known key whose id or bytes have been damaged. */
export function isKeyRetired({ keyId, wrappedKey, retiredKeys }: Protection): boolean {
	return retiredKeys.some((key) => key.keyId === keyId || key.wrappedKey === wrappedKey);
}

/** The `retiredKeys` for `next`: every other key in these copies, since any may still seal something. */
export function keysToKeep(next: Protection, copies: readonly Protection[]): RetiredKey[] {
	const replaced = copies
		.flatMap((copy) => currentKeyOf(copy) ?? [])
		.filter((key) => !isEqual(key, currentKeyOf(next)))
		.map((key) => ({ ...key, offProof: null }));
	const kept = new Map<string, RetiredKey>();
	for (const key of [...copies.flatMap((copy) => copy.retiredKeys), ...replaced]) {
		const identity = JSON.stringify(wrappedKeySchema.parse(key));
		const first = kept.get(identity);
		kept.set(identity, { ...key, ...first, offProof: first?.offProof ?? key.offProof });
	}
	return [...kept.values()];
}
