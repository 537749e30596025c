import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { noSuchBlob } from '@clasp/server/media/rules';
import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createJournalKey } from '@/services/crypto/journal-key';
import { getConversionStatus } from '@/services/encryption/conversion-status';
import { trustEntry } from '@/services/encryption/unsealed-arrivals';
import { deleteUnreadableEntry } from '@/services/entries/save-entry';
import { currentKeyOf, NO_PROTECTION } from '@/services/journals/protection';
import { trimCache } from '@/services/photos/cache';
import { listNotices } from '@/services/sync/notices';

import { recordCalls } from '../../support/faults';
import { look, photosIn, pictureOf, syncPhotos, writeWithPhoto } from '../../support/photos';
import { encrypted, NONE } from '../../support/protection';
import { beginStory } from '../../support/story';

async function begin() {
	const story = await beginStory();
	const { a, b, journalId, backend, email } = story;
	await a.protect(journalId, encrypted('first words'));
	const entries = [
		await a.write(journalId, 'secret one'),
		await a.write(journalId, 'secret two'),
	];
	await a.sync();
	const stored = (id) => backend.records(email).find((record) => record.id === id);

	/** Changes a record as the server's operator could. */
	async function tamper(id, changes, from = stored(id)) {
		const baseVersion = stored(id)?.version ?? 0;
		const data = { ...from.data, ...changes };
		const record = {
			kind: from.kind,
			id,
			version: baseVersion + 1,
			baseVersion,
			changeId: crypto.randomUUID(),
			deletedAt: null,
			data,
		};
		expect((await b.account.api.sync.push({ records: [record] })).accepted).toHaveLength(1);
	}
	return { ...story, entries, stored, tamper };
}

test('a server that claims encryption is off gets no plaintext, and it is turned back on', async () => {
	const { a, journalId, stored, tamper } = await begin();
	await a.write(journalId, 'secret three');
	await tamper(journalId, NO_PROTECTION);
	const requests = recordCalls(a, 'sync.');
	await a.sync();
	expect(await a.journals()).toMatchObject([{ protection: 'encrypted', isLocked: true }]);

	await a.unlock(journalId, 'first words');
	await a.sync();
	expect(stored(journalId).data.protection).toBe('encrypted');
	expect(await a.texts(journalId)).toEqual(['secret one', 'secret three', 'secret two']);
	expect(JSON.stringify(requests)).not.toContain('secret');
	expect(await listNotices(a.account)).toHaveLength(1);
});

test('the claim fails even on a device that has lost its database', async () => {
	const { a, journalId, tamper } = await begin();
	await tamper(journalId, NO_PROTECTION);
	await a.kill();
	for (const file of readdirSync(a.folder)) rmSync(join(a.folder, file));
	await a.launch();
	await a.sync();
	expect(await a.journals()).toMatchObject([{ protection: 'encrypted', isLocked: true }]);
	await a.unlock(journalId, 'first words');
	expect(await a.texts(journalId)).toEqual(['secret one', 'secret two']);
});

test('a real proof from an earlier time of encryption does not end this one', async () => {
	const { a, journalId, stored, tamper } = await begin();
	await a.protect(journalId, NONE, 'first words');
	await a.sync();
	const whileOff = stored(journalId);
	await a.protect(journalId, encrypted('first words'));
	await a.sync();
	await tamper(journalId, whileOff.data);
	await a.sync();
	await a.unlock(journalId, 'first words');
	expect(await a.journals()).toMatchObject([{ protection: 'encrypted' }]);
});

test('a retired key is never taken as current again', async () => {
	const { a, journalId, stored, tamper } = await begin();
	const before = stored(journalId);
	await a.protect(journalId, encrypted('other words'), 'first words');
	await a.sync();
	await tamper(journalId, before.data);
	await a.sync();
	await expect(a.unlock(journalId, 'first words')).rejects.toThrow('Incorrect password');
	await a.unlock(journalId, 'other words');
	const { entryId } = await a.write(journalId, 'secret three');
	await a.sync();
	expect([null, before.data.keyId]).not.toContain(stored(entryId).data.keyId);
});

test('swapped ciphertexts show as damaged, stop nothing else, and can be deleted', async () => {
	const { a, journalId, entries, stored, tamper } = await begin();
	const [one, two] = entries.map(({ entryId }) => stored(entryId));
	await tamper(one.id, { body: two.data.body });
	await tamper(two.id, { body: one.data.body });
	await a.write(journalId, 'secret three');
	await a.sync();
	expect(
		(await a.entries(journalId)).map((entry) => entry.unreadable ?? entry.excerpt).sort(),
	).toEqual(['damaged', 'damaged', 'secret three']);
	await expect(a.open(entries[0])).rejects.toMatchObject({ reason: 'damaged' });
	for (const entry of entries) await deleteUnreadableEntry(a.account, entry);
	expect(await a.texts(journalId)).toEqual(['secret three']);
});

test('autosave never overwrites an entry that was damaged under an open editor', async () => {
	const { a, entries, stored, tamper } = await begin();
	const draft = await a.open(entries[0]);
	await tamper(draft.entryId, { body: '* not base64 *' });
	await a.sync();
	draft.edit({ body: 'secret typing' });
	await draft.close();
	await a.sync();
	expect(stored(draft.entryId).data.body).toBe('* not base64 *');
	expect(await a.conflict(draft)).toMatchObject({
		mine: { fields: { body: 'secret typing' } },
		other: { unreadable: 'damaged' },
	});
});

test.for(['stays off', 'goes back on'])(
	'an unsealed entry that appears later is sealed only once it is vouched for, if encryption %s',
	async (encryption) => {
		const { a, journalId, entries, stored, tamper, addDevice } = await begin();
		const c = await addDevice();
		await c.sync();
		const journal = stored(journalId);
		const id = crypto.randomUUID();
		await tamper(journalId, NO_PROTECTION);
		await tamper(
			id,
			{ keyId: null, body: 'forged', utcOffsetMinutes: 0 },
			stored(entries[0].entryId),
		);
		if (encryption === 'goes back on') await tamper(journalId, journal.data);
		async function suspectsOn(device) {
			await device.sync();
			await device.unlock(journalId, 'first words');
			await device.sync();
			return (await device.entries(journalId)).filter((entry) => entry.isSuspect);
		}
		for (const device of [a, c])
			expect(await suspectsOn(device)).toMatchObject([{ excerpt: 'forged' }]);

		await trustEntry(a.account, id);
		for (const device of [a, c]) expect(await suspectsOn(device)).toEqual([]);
		expect(stored(id).data.keyId).not.toBeNull();
	},
);

test('a key that was swapped for a stranger’s locks no one out, and seals nothing', async () => {
	const { a, journalId, stored, tamper, addDevice } = await begin();
	const { wrapped } = await createJournalKey(a.run.ports, { journalId, text: 'not yours' });
	const link = { keyId: wrapped.keyId, wrappedKey: wrapped.wrappedKey, proof: wrapped.kdfSalt };
	const retired = { ...currentKeyOf(stored(journalId).data), offProof: wrapped.kdfSalt, link };
	await tamper(journalId, { ...wrapped, retiredKeys: [retired] });
	await a.sync();

	await a.unlock(journalId, 'first words');
	const entry = await writeWithPhoto(a, journalId, 'secret three');
	await syncPhotos(a);
	expect(stored(entry.entryId)).toBeUndefined();
	expect(a.account.photos.status.getState().lastError).toBeNull();
	expect(await getConversionStatus(a.account, journalId)).toMatchObject({
		needsCurrentPassphrase: true,
	});

	await a.protect(journalId, encrypted('other words'), 'first words');
	const c = await addDevice();
	await syncPhotos(a, c);
	await c.unlock(journalId, 'other words');
	expect(await c.texts(journalId)).toEqual(['secret one', 'secret three', 'secret two']);
	expect(await photosIn(c, entry)).toEqual(['secret three']);
});

test.for(['with a proof', 'in an earlier release'])(
	'a passphrase that its holder changed %s opens nothing, even where it still seals writing',
	async (how) => {
		const { a, b, journalId, stored, tamper } = await begin();
		await b.sync();
		await b.protect(journalId, encrypted('other words'), 'first words');
		await b.sync();
		const [{ link, ...key }] = stored(journalId).data.retiredKeys;
		if (how !== 'with a proof')
			await tamper(journalId, { retiredKeys: [{ ...key, link: omit(link, ['proof']) }] });
		await a.write(journalId, 'secret three');
		await a.sync();
		await expect(a.unlock(journalId, 'first words')).rejects.toThrow('Incorrect password');
	},
);

test('an unsealed picture can’t stand in for a sealed photo', async () => {
	const { a, journalId } = await begin();
	const { photo } = await writeWithPhoto(a, journalId, 'pier');
	await syncPhotos(a);
	await trimCache(a.account, 0);
	a.hardware.intercept = async ({ name, args }, proceed) => {
		if (name === 'media.missing') return [photo.remoteKey];
		if (name !== 'media.download') return proceed();
		if (args[0] === photo.remoteKey) throw noSuchBlob();
		return pictureOf('forged').jpeg;
	};
	await expect(look(a, journalId, photo)).rejects.toMatchObject({ reason: 'not-uploaded' });
});

test('a retired key that can’t be used doesn’t keep the passphrase from opening the rest', async () => {
	const { a, journalId, entries, stored, tamper } = await begin();
	const { data } = stored(journalId);
	const { kdfSalt, wrappedKey } = data;
	const kdf = { ...data.kdf, passes: 1000 };
	const unusable = { keyId: crypto.randomUUID(), kdf, kdfSalt, wrappedKey };
	await tamper(journalId, unusable);
	await tamper(entries[0].entryId, { keyId: unusable.keyId });
	await tamper(journalId, { ...data, retiredKeys: [{ ...unusable, offProof: null }] });
	await a.relaunch();
	await a.sync();
	await a.unlock(journalId, 'first words');
	expect(await a.texts(journalId)).toEqual(['', 'secret two']);

	await deleteUnreadableEntry(a.account, entries[0]);
	await a.sync();
	expect(await getConversionStatus(a.account, journalId)).toBeNull();
});

test('a damaged key id doesn’t lock out a device that knows the real key', async () => {
	const { a, journalId, tamper } = await begin();
	await tamper(journalId, { keyId: crypto.randomUUID() });
	await a.sync();
	await a.unlock(journalId, 'first words');
	expect(await a.texts(journalId)).toEqual(['secret one', 'secret two']);
});
