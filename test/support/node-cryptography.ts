import { createHmac } from 'node:crypto';

import { argon2idInWasm } from '@/platform/common/argon2';
import type { Cryptography } from '@/ports/cryptography';

export const nodeCryptography: Cryptography = { subtle: crypto.subtle, argon2id: argon2idInWasm };

/** Real in all but the half second that a full-cost Argon2id takes, for tests of other things. */
export const quickCryptography: Cryptography = {
	...nodeCryptography,
	async argon2id(secret, salt, kdf) {
		if (kdf.memoryKiB < 1024) return argon2idInWasm(secret, salt, kdf);
		return new Uint8Array(createHmac('sha256', salt).update(secret).digest());
	},
};
