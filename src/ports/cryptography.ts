import type { Kdf } from '@clasp/contract';

export type Bytes = Uint8Array<ArrayBuffer>;

export const KEY_BYTES = 32;

export interface Cryptography {
	/** For AES-GCM and PBKDF2. */
	readonly subtle: Pick<SubtleCrypto, 'importKey' | 'encrypt' | 'decrypt' | 'deriveBits'>;
	/** Derives `KEY_BYTES` without blocking the screen. */
	argon2id(secret: Bytes, salt: Bytes, kdf: Kdf): Promise<Bytes>;
}
