import { assert } from 'chai';

import { fromBase64, toBase64 } from '../../src/services/crypto/base64';
import { createCipher } from '../../src/services/crypto/sealed';
import { deriveVerifier, secretBytes } from '../../src/services/crypto/verifier';
import vectors from '../fixtures/vectors.json' with { type: 'json' };
import type { Suite } from './support/world';

/** Gives the vectors back with every answer worked out afresh. */
async function recomputeWith(cryptography) {
	const { secret, kdfSalt, journalId, journalKey, selfCheck } = vectors;
	const derive = async (kdf) =>
		toBase64(await cryptography.argon2id(secretBytes(secret), fromBase64(kdfSalt), kdf));

	async function reseal(purpose, key) {
		const item = vectors[purpose];
		const random = { bytes: () => fromBase64(item.iv) };
		const cipher = await createCipher({ cryptography, random }, fromBase64(key));
		const label = { purpose, journalId, itemId: item.itemId };
		return {
			...item,
			sealed: toBase64(await cipher.seal(label, fromBase64(item.plaintext))),
			plaintext: toBase64(await cipher.open(label, fromBase64(item.sealed))),
		};
	}

	return {
		...vectors,
		passwordVerifier: await deriveVerifier({ cryptography }, secret, kdfSalt),
		wrappingKey: await derive(vectors.kdf),
		selfCheck: { ...selfCheck, wrappingKey: await derive(selfCheck.kdf) },
		key: await reseal('key', vectors.wrappingKey),
		entry: await reseal('entry', journalKey),
		media: await reseal('media', journalKey),
		off: await reseal('off', journalKey),
	};
}

export const cryptography: Suite = {
	async 'it gives the known answers'({ cryptography }) {
		assert.deepEqual(await recomputeWith(cryptography), vectors);
	},

	async 'what was sealed does not open once a bit of it has changed'(ports) {
		const cipher = await createCipher(ports, fromBase64(vectors.journalKey));
		const label = {
			purpose: 'entry',
			journalId: vectors.journalId,
			itemId: vectors.entry.itemId,
		};
		const sealed = fromBase64(vectors.entry.sealed);
		assert.isNotNull(await cipher.open(label, sealed));
		sealed[sealed.length - 1] ^= 1;
		assert.isNull(await cipher.open(label, sealed));
	},
};
