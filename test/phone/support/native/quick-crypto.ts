import { nodeCryptography } from '../../../support/node-cryptography';

export const { subtle } = nodeCryptography;

export function argon2(_algorithm, { message, nonce, memory, passes, parallelism }, callback) {
	const kdf = { name: 'argon2id', memoryKiB: memory, passes, lanes: parallelism };
	nodeCryptography.argon2id(message, nonce, kdf).then((key) => callback(null, key), callback);
}
