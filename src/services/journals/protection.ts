import { type Protection, protectionSchema } from '@clasp/contract';
import { pick } from 'es-toolkit';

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
