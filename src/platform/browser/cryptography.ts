import { wrap } from 'comlink';

import type { Cryptography } from '@/ports/cryptography';

import { superviseWorker } from './worker-calls';

export const cryptography: Cryptography = {
	subtle: crypto.subtle,
	/** The worker ends with its one job, and takes the passphrase and 64 MiB of memory with it. */
	async argon2id(secret, salt, kdf) {
		const worker = new Worker(new URL('./argon2-worker', window.location.href));
		const calls = superviseWorker(worker);
		return calls
			.watch(wrap<Cryptography['argon2id']>(worker)(secret, salt, kdf))
			.finally(calls.stop);
	},
};
