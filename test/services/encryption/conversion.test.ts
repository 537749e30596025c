import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { unwrapJournalKey } from '@/services/crypto/journal-key';
import { getConversionStatus } from '@/services/encryption/conversion-status';
import { startJournal } from '@/services/journals/journals';
import { changeProtection } from '@/services/locks/change-protection';
import { lockJournal } from '@/services/locks/relock';
import { enterEarlierPassphrase } from '@/services/locks/unlock';
import { suggestTags } from '@/services/tags/suggest-tags';

import { recordCalls } from '../../support/faults';
import { fillJournal } from '../../support/fill-journal';
import { encrypted, NONE, password } from '../../support/protection';
import { beginStory, syncInTurn } from '../../support/story';

const onServer = ({ backend, email }) => JSON.stringify(backend.records(email));

test('a journal made encrypted is ciphertext on the server, and opens on another device', async () => {
	const story = await beginStory();
	const { a, b } = story;
	const calls = recordCalls(a, '');
	const journalId = await startJournal(
		a.account,
		{ title: 'Dreams', coverPreset: 1 },
		encrypted('first words'),
	);
	await a.write(journalId, 'secret body', { title: 'secret title', tags: ['secret tag'] });
	await syncInTurn(a, b);
	expect(onServer(story)).not.toContain('secret');
	expect(JSON.stringify(calls.map((call) => call.args))).not.toContain('secret');
	expect(calls.findIndex(({ name }) => name === 'secrets.set')).toBeLessThan(
		calls.findIndex(({ name }) => name === 'sql.runEach'),
	);
	expect(await getConversionStatus(a.account, journalId)).toBeNull();

	await b.unlock(journalId, 'first words');
	expect(await b.entries(journalId)).toMatchObject([
		{ title: 'secret title', excerpt: 'secret body' },
	]);
});

test('tags of an encrypted journal are suggested while it is unlocked, and follow its edits', async () => {
	const { a, journalId } = await beginStory();
	const entry = await a.write(journalId, 'one', { tags: ['sea'] });
	await a.protect(journalId, encrypted('first words'));
	expect(await suggestTags(a.account, 's')).toEqual(['sea']);
	await a.write(journalId, 'two', { tags: ['sun'] });
	await a.remove(entry);
	expect(await suggestTags(a.account, 's')).toEqual(['sun']);
	lockJournal(a.account, journalId);
	expect(await suggestTags(a.account, 's')).toEqual([]);
});

test('turned on offline, it says "encrypting" until the server holds no plaintext', async () => {
	const { a, journalId } = await beginStory();
	await a.write(journalId, 'secret');
	await a.sync();
	a.hardware.setOnline(false);
	await a.protect(journalId, encrypted('first words'));
	expect(await getConversionStatus(a.account, journalId)).toMatchObject({
		direction: 'encrypting',
		unconverted: 0,
		unsynced: 1,
	});
	a.hardware.setOnline(true);
	await a.sync();
	expect(await getConversionStatus(a.account, journalId)).toBeNull();
});

test('a journal moves between all three protections with its writing whole', async () => {
	const story = await beginStory();
	const { a, b, journalId } = story;
	await a.write(journalId, 'secret');
	let current;
	for (const next of [
		password('one 111'),
		encrypted('two 2222'),
		NONE,
		encrypted('three 33'),
		password('four 44'),
		NONE,
	]) {
		await a.protect(journalId, next, current);
		await syncInTurn(a, b);
		expect(onServer(story).includes('secret')).toBe(next.kind !== 'encrypted');
		const [{ protection, isLocked }] = await b.journals();
		if (isLocked) await b.unlock(journalId, protection === next.kind ? next.secret : current);
		expect(await b.journals()).toMatchObject([{ protection: next.kind }]);
		expect(await b.entries(journalId)).toMatchObject([
			{ excerpt: 'secret', syncState: 'synced', isSuspect: false },
		]);
		current = next.secret;
	}
});

test('the password cannot become the passphrase, and encrypting clears its verifier', async () => {
	const { a, journalId, backend, email } = await beginStory();
	await a.protect(journalId, password('first words'));
	await expect(a.protect(journalId, encrypted('first words'), 'first words')).rejects.toThrow(
		/differs/,
	);
	await expect(a.protect(journalId, encrypted('7 chars'), 'first words')).rejects.toThrow(
		/at least 8/,
	);
	await a.protect(journalId, encrypted('other words'), 'first words');
	await a.sync();
	expect(backend.records(email)).toMatchObject([{ data: { passwordVerifier: null } }]);
});

test('after a change of passphrase the old one opens nothing that the server holds', async () => {
	const { a, b, journalId, backend, email } = await beginStory();
	await a.write(journalId, 'secret');
	await a.protect(journalId, encrypted('first words'));
	await a.protect(journalId, encrypted('other words'), 'first words');
	await syncInTurn(a, b);
	await expect(b.unlock(journalId, 'first words')).rejects.toThrow('Incorrect password');
	const [journal, entry] = backend.records(email);
	const old = await unwrapJournalKey(
		a.run.ports,
		{ journalId, text: 'first words' },
		journal.data.retiredKeys[0],
	);
	expect(entry.data.keyId).toBe(journal.data.keyId);
	expect(old.keyId).not.toBe(entry.data.keyId);
});

async function killedMidway(from, next) {
	const { a, journalId } = await beginStory();
	await a.protect(journalId, from);
	await fillJournal(
		a,
		journalId,
		range(900).map(() => ({ body: 'secret' })),
	);
	a.account.converter.runs.subscribe((runs) => runs[journalId] && a.run.kill());
	await changeProtection(a.account, journalId, { current: from.secret, next });
	await a.account.converter.now();
	await a.relaunch();
	return { a, journalId };
}

test.each([
	['turning it on', NONE],
	['changing the passphrase', encrypted('first words')],
])('%s resumes after a kill, with the new passphrase alone', async (_title, from) => {
	const { a, journalId } = await killedMidway(from, encrypted('other words'));
	await a.sync();
	expect(await a.summary()).toMatchObject({ pending: 300, awaitingUnlock: [{ title: 'Daily' }] });
	await a.unlock(journalId, 'other words');
	await a.sync();
	expect(await a.texts(journalId)).toEqual(Array(900).fill('secret'));
	expect(await getConversionStatus(a.account, journalId)).toBeNull();
});

test('turning it off resumes after a kill, once the passphrase is entered', async () => {
	const { a, journalId } = await killedMidway(encrypted('first words'), NONE);
	expect(await getConversionStatus(a.account, journalId)).toMatchObject({
		direction: 'decrypting',
		unconverted: 300,
		needsEarlierPassphrase: true,
	});
	await expect(enterEarlierPassphrase(a.account, journalId, 'wrong')).rejects.toThrow(
		'Incorrect password',
	);
	await enterEarlierPassphrase(a.account, journalId, 'first words');
	await a.account.converter.now();
	expect(await a.texts(journalId)).toEqual(Array(900).fill('secret'));
	expect(await getConversionStatus(a.account, journalId)).toBeNull();
});
