import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromBase64, toBase64 } from '@/services/crypto/base64';
import { createJournalKey, keyFrom, unwrapJournalKey } from '@/services/crypto/journal-key';
import { makeOffProof } from '@/services/crypto/retired-keys';
import { createCipher } from '@/services/crypto/sealed';
import { deriveVerifier } from '@/services/crypto/verifier';
import { sealEntry, unsealEntry } from '@/services/encryption/entry-seal';

import vectors from '../../fixtures/vectors.json';
import { systemRandom } from '../../support/hardware';
import { nodeCryptography } from '../../support/node-cryptography';

const { journalId, kdf, kdfSalt } = vectors;
const ports = { cryptography: nodeCryptography, random: systemRandom };
const passphrase = { journalId, text: vectors.secret };
const wrapped = { keyId: vectors.key.itemId, kdf, kdfSalt, wrappedKey: vectors.key.sealed };

/** Ports whose random bytes are the given ones, in turn. */
const scripted = (...values) => ({
	...ports,
	random: { uuid: () => wrapped.keyId, bytes: () => fromBase64(values.shift()) },
});
const journalKey = (from = ports) =>
	keyFrom(from, { journalId, itemId: wrapped.keyId }, fromBase64(vectors.journalKey));

test('the password verifier has its known answer', async () => {
	expect(await deriveVerifier(ports, vectors.secret, kdfSalt)).toBe(vectors.passwordVerifier);
});

test('a journal key wraps to its known answer, and unwraps', async () => {
	const made = await createJournalKey(
		scripted(kdfSalt, vectors.journalKey, vectors.off.iv, vectors.key.iv),
		passphrase,
	);
	expect(made.wrapped).toEqual(wrapped);
	expect(toBase64((await unwrapJournalKey(ports, passphrase, wrapped)).raw)).toBe(
		vectors.journalKey,
	);
});

test('a passphrase is never trimmed', async () => {
	expect(
		await unwrapJournalKey(ports, { journalId, text: vectors.secret.trim() }, wrapped),
	).toBeNull();
});

test('an entry, a blob and an off proof seal to their known answers', async () => {
	const { entry, media, off } = vectors;
	const key = await journalKey(scripted(entry.iv, media.iv, off.iv));
	expect(await sealEntry(entry.itemId, { journalId, ...entry.content }, key)).toEqual({
		journalId,
		keyId: key.keyId,
		title: '',
		body: entry.sealed,
		tags: [],
		photos: [],
		utcOffsetMinutes: null,
	});
	const label = { purpose: 'media', journalId, itemId: media.itemId };
	expect(toBase64(await key.seal(label, fromBase64(media.plaintext)))).toBe(media.sealed);
	expect(await makeOffProof(key)).toBe(off.sealed);
});

test('any text comes back from a sealed entry', async () => {
	const key = await journalKey();
	const anyUnit = fc.nat(0xffff).map((code) => String.fromCharCode(code));
	await fc.assert(
		fc.asyncProperty(fc.string({ unit: anyUnit, size: 'medium' }), async (body) => {
			const data = { journalId, keyId: null, ...vectors.entry.content, body };
			const sealed = await sealEntry('id', data, key);
			expect(await unsealEntry('id', sealed, new Map([[key.keyId, key]]))).toEqual(data);
		}),
	);
});

const label = fc.record({
	purpose: fc.constantFrom('key', 'link', 'entry', 'media', 'off'),
	journalId: fc.uuid(),
	itemId: fc.uuid(),
});

test('changing any byte of a sealed item, or cutting it short, makes it fail to open', async () => {
	const cipher = await createCipher(ports, systemRandom.bytes(32));
	await fc.assert(
		fc.asyncProperty(
			label,
			fc.uint8Array(),
			fc.integer({ min: 1, max: 255 }),
			async (at, bytes, flip) => {
				const sealed = await cipher.seal(at, bytes);
				expect(await cipher.open(at, sealed)).toEqual(bytes);
				for (const [index, byte] of sealed.entries()) {
					expect(await cipher.open(at, sealed.with(index, byte ^ flip))).toBeNull();
					expect(await cipher.open(at, sealed.slice(0, index))).toBeNull();
				}
			},
		),
		{ numRuns: 30 },
	);
});

test('a sealed item opens under no other purpose, journal or id', async () => {
	const cipher = await createCipher(ports, systemRandom.bytes(32));
	await fc.assert(
		fc.asyncProperty(
			label,
			label,
			fc.constantFrom('purpose', 'journalId', 'itemId'),
			async (at, other, part) => {
				fc.pre(at[part] !== other[part]);
				const sealed = await cipher.seal(at, new Uint8Array(8));
				expect(await cipher.open({ ...at, [part]: other[part] }, sealed)).toBeNull();
			},
		),
	);
});

test('absurd key derivation figures are refused at once', async () => {
	const costly = { ...wrapped, kdf: { ...kdf, memoryKiB: 2 ** 30 } };
	await expect(unwrapJournalKey(ports, passphrase, costly)).rejects.toThrow(/settings/);
});

test('a device whose crypto gives a wrong answer makes no key', async () => {
	const cryptography = { ...nodeCryptography, argon2id: async () => new Uint8Array(32) };
	await expect(createJournalKey({ ...ports, cryptography }, passphrase)).rejects.toThrow(
		/isn’t working/,
	);
});
