import { fromBase64, toBase64 } from '../../src/services/crypto/base64';
import { createCipher } from '../../src/services/crypto/sealed';
import { deriveVerifier, secretBytes } from '../../src/services/crypto/verifier';

/** Gives the vectors back with every answer worked out afresh. */
export async function recomputeWith(cryptography, vectors) {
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
