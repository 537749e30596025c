import { quickCryptography } from '../../../support/node-cryptography';

export const { subtle } = quickCryptography;

export function argon2(_algorithm, { message, nonce, memory, passes, parallelism }, callback) {
	const kdf = { name: 'argon2id', memoryKiB: memory, passes, lanes: parallelism };
	quickCryptography.argon2id(message, nonce, kdf).then((key) => callback(null, key), callback);
}
