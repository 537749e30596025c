import { createCipheriv, createDecipheriv, pbkdf2Sync } from 'node:crypto';

import { once } from 'es-toolkit';

import type { Cryptography } from '@/ports/cryptography';

import { quickCryptography } from '../support/node-cryptography';

const TAG_BYTES = 16;

const joined = (...parts: Buffer[]) => new Uint8Array(Buffer.concat(parts)).buffer;
const knownAnswer = once(quickCryptography.argon2id);

/** Real AES-GCM on the main thread. WebCrypto's threads finish in an order that no seed decides. */
export const instantCryptography = {
	subtle: {
		importKey: async (_format, raw) => raw,
		async encrypt({ iv, additionalData }, key, plaintext) {
			const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
			return joined(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
		},
		async decrypt({ iv, additionalData }, key, sealed) {
			const cipher = createDecipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
			cipher.setAuthTag(sealed.subarray(-TAG_BYTES));
			return joined(cipher.update(sealed.subarray(0, -TAG_BYTES)), cipher.final());
		},
		deriveBits: async ({ salt, iterations }, key, bits) =>
			joined(pbkdf2Sync(key, salt, iterations, bits / 8, 'sha256')),
	},
	argon2id: (secret, salt, kdf) =>
		(kdf.memoryKiB < 1024 ? knownAnswer : quickCryptography.argon2id)(secret, salt, kdf),
} as Cryptography;
