import { argon2id } from 'hash-wasm';

import { type Cryptography, KEY_BYTES } from '@/ports/cryptography';

/** Holds its thread for about half a second, so a browser runs it in a worker. */
export const argon2idInWasm: Cryptography['argon2id'] = async (secret, salt, kdf) =>
	new Uint8Array(
		await argon2id({
			password: secret,
			salt,
			memorySize: kdf.memoryKiB,
			iterations: kdf.passes,
			parallelism: kdf.lanes,
			hashLength: KEY_BYTES,
			outputType: 'binary',
		}),
	);
