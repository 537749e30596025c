import { type Bytes, KEY_BYTES } from '@/ports/cryptography';

import { fromBase64, toBase64 } from './base64';
import type { CryptoPorts } from './sealed';

const ITERATIONS = 310_000;
const SALT_BYTES = 16;

/** The same secret from any keyboard. Never trimmed: a space is part of it. */
export function secretBytes(secret: string): Bytes {
	return new TextEncoder().encode(secret.normalize('NFKC'));
}

export function newSalt({ random }: CryptoPorts): string {
	return toBase64(random.bytes(SALT_BYTES));
}

/** What is stored to check a journal password or the PIN against: PBKDF2-SHA256, in base64. */
export async function deriveVerifier(
	ports: CryptoPorts,
	secret: string,
	salt: string,
): Promise<string> {
	const { subtle } = ports.cryptography;
	const key = await subtle.importKey('raw', secretBytes(secret), { name: 'PBKDF2' }, false, [
		'deriveBits',
	]);
	const algorithm = {
		name: 'PBKDF2',
		hash: 'SHA-256',
		salt: fromBase64(salt),
		iterations: ITERATIONS,
	};
	return toBase64(new Uint8Array(await subtle.deriveBits(algorithm, key, 8 * KEY_BYTES)));
}
