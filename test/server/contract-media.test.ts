import { randomBytes, randomUUID } from 'node:crypto';

import { LIMITS } from '@clasp/contract';
import { expect, test } from 'vitest';

import {
	deleted,
	describeBothServers,
	edited,
	encryption,
	entry,
	signIn,
	withJournal,
} from './fixtures';

describeBothServers('Media', (target) => {
	async function withBlob() {
		const device = await withJournal(target);
		const fields = { remoteKey: randomUUID(), journalId: device.days.id, keyId: null };
		const bytes = new Uint8Array(randomBytes(100_000)).subarray(7);
		await device.media.upload(fields, bytes);
		const key = fields.remoteKey;
		const isStored = async () => (await device.media.missing([key])).length === 0;
		return { ...device, fields, key, bytes, isStored };
	}

	test('a blob comes back as it was first sent, and only to its owner', async () => {
		const { media, fields, key, bytes } = await withBlob();
		await media.upload(fields, new Uint8Array([1]));
		expect(Buffer.compare(await media.download(key), bytes)).toBe(0);
		const other = (await signIn(target)).media;
		await expect(other.download(key)).rejects.toMatchObject({ code: 'not_found' });
		await expect(other.upload(fields, bytes)).rejects.toMatchObject({
			code: 'journal_missing',
		});
		expect(await other.missing([key])).toEqual([key]);
	});

	test('one that is too large, or under the wrong key, is refused', async () => {
		const { media, fields, bytes } = await withBlob();
		const next = { ...fields, remoteKey: randomUUID() };
		await expect(
			media.upload(next, new Uint8Array(LIMITS.blobBytes + 1)),
		).rejects.toMatchObject({ code: 'too_large' });
		await expect(media.upload({ ...next, keyId: randomUUID() }, bytes)).rejects.toMatchObject({
			code: 'key_mismatch',
		});
		expect(await media.missing([next.remoteKey])).toEqual([next.remoteKey]);
	});

	test('replies list the named blobs that are missing', async () => {
		const { media, days, fields, key, bytes, push, pull } = await withBlob();
		const remoteKey = randomUUID();
		const reply = await push([entry(days.id, { mediaKeys: [key, remoteKey] })]);
		expect([reply.missingMedia, (await pull()).missingMedia]).toEqual([
			[remoteKey],
			[remoteKey],
		]);
		await media.upload({ ...fields, remoteKey }, bytes);
		expect((await pull()).missingMedia).toBeUndefined();
	});

	test('a blob goes 30 days after the last record let go of it', async () => {
		const { days, key, push, isStored } = await withBlob();
		const entries = [1, 2].map(() => entry(days.id, { mediaKeys: [key] }));
		await push(entries);
		await push([deleted(entries[0])]);
		await target.advanceDays(40);
		await push([deleted(entries[1])]);
		await target.advanceDays(29);
		expect(await isStored()).toBe(true);
		await target.advanceDays(2);
		expect(await isStored()).toBe(false);
	});

	test('plaintext in an encrypted journal goes as soon as nothing names it', async () => {
		const { days, key, push, isStored } = await withBlob();
		const [plain, sealing] = [entry(days.id, { mediaKeys: [key] }), encryption()];
		await push([plain]);
		await push([edited(days, sealing)]);
		expect(await isStored()).toBe(true);
		await push([edited(plain, { keyId: sealing.keyId, mediaKeys: [randomUUID()] })]);
		expect(await isStored()).toBe(false);
	});
});
