import { argon2, subtle } from 'react-native-quick-crypto';

import { type Cryptography, KEY_BYTES } from '@/ports/cryptography';

export const cryptography: Cryptography = {
	// The library follows WebCrypto, but declares types of its own for keys and algorithms.
	subtle: subtle as unknown as Cryptography['subtle'],
	argon2id: (secret, salt, { memoryKiB, passes, lanes }) =>
		new Promise((resolve, reject) => {
			const cost = { memory: memoryKiB, passes, parallelism: lanes };
			argon2(
				'argon2id',
				{ message: secret, nonce: salt, tagLength: KEY_BYTES, ...cost },
				(error, key) => (error ? reject(error) : resolve(new Uint8Array(key))),
			);
		}),
};
