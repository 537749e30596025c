import { expect, test } from 'vitest';

import { UnreachableError } from '@/ports/server';
import { getConversionStatus } from '@/services/encryption/conversion-status';
import { discardJournal } from '@/services/journals/discard-journal';
import { changeProtection } from '@/services/locks/change-protection';
import { lockJournal } from '@/services/locks/relock';
import { enterEarlierPassphrase } from '@/services/locks/unlock';

import { duringNextPush, loseNextReply, onNext, recordCalls } from '../../support/faults';
import { passThrough } from '../../support/hardware';
import { encrypted, NONE } from '../../support/protection';
import { beginStory, onBothServers, syncInTurn } from '../../support/story';

onBothServers('encryption between devices', (beginEmpty) => {
	async function begin(choice = NONE) {
		const story = await beginEmpty();
		const { a, b, journalId } = story;
		await a.protect(journalId, choice);
		const entry = await a.write(journalId, 'secret');
		await syncInTurn(a, b);
		await b.unlock(journalId, choice.secret);
		return { ...story, entry };
	}

	test('a conflict from a stale editor outlasts a conversion that arrives while locked', async () => {
		const { a, b, journalId, entry } = await begin();
		const draft = await b.open(entry);
		draft.edit({ body: 'from B' });
		await a.edit(entry, 'from A');
		await syncInTurn(a, b);
		await draft.close();
		await a.protect(journalId, encrypted('first words'));
		await syncInTurn(a, b);
		await b.unlock(journalId, 'first words');
		expect(await b.conflict(entry)).toMatchObject({
			mine: { fields: { body: 'from B' } },
			other: { fields: { body: 'from A' } },
		});
	});

	test('the unsealed side of a conflict is sealed and sent once it is chosen', async () => {
		const { a, b, journalId, entry } = await begin();
		await a.edit(entry, 'from A');
		await b.edit(entry, 'from B');
		await syncInTurn(a, b);
		await b.protect(journalId, encrypted('first words'));
		await b.sync();
		await b.account.converter.now();
		await b.resolve(entry, 'other');
		await b.sync();
		expect(await b.summary()).toMatchObject({ unsynced: 0 });
	});

	test.for(['arrived', 'was lost'])(
		'an entry that was only converted gives way with no key open, if its last reply %s',
		async (reply) => {
			const { a, b, journalId, entry } = await begin(encrypted('first words'));
			await b.edit(entry, 'from B');
			if (reply === 'was lost') loseNextReply(b);
			await syncInTurn(b, a);
			await a.edit(entry, 'from A');
			await a.sync();
			b.hardware.setOnline(false);
			await b.protect(journalId, NONE, 'first words');
			lockJournal(b.account);
			b.hardware.setOnline(true);
			await b.sync();
			await expect(b.read(entry)).rejects.toMatchObject({ reason: 'sealed' });
			await enterEarlierPassphrase(b.account, journalId, 'first words');
			expect(await b.texts(journalId)).toEqual(['from A']);
		},
	);

	test('an open editor asks for the passphrase of a newer copy, and then shows it', async () => {
		const { a, b, journalId, entry } = await begin(encrypted('first words'));
		await a.edit(entry, 'from A');
		await a.sync();
		b.hardware.setOnline(false);
		await b.protect(journalId, NONE, 'first words');
		lockJournal(b.account);
		const { state } = await b.open(entry);
		b.hardware.setOnline(true);
		await expect.poll(state.getState).toMatchObject({ sealedError: { reason: 'sealed' } });
		await enterEarlierPassphrase(b.account, journalId, 'first words');
		await expect
			.poll(state.getState)
			.toMatchObject({ sealedError: null, fields: { body: 'from A' } });
	});

	async function expectAgreed({ a, b, journalId }, texts) {
		await syncInTurn(b, a);
		for (const device of [a, b]) {
			expect(await device.texts(journalId)).toEqual(texts);
			expect((await device.entries(journalId)).filter((entry) => entry.isSuspect)).toEqual(
				[],
			);
			expect(await device.summary()).toMatchObject({ unsynced: 0 });
			expect(await getConversionStatus(device.account, journalId)).toBeNull();
		}
	}

	test('B writes offline while A turns it on: no conflict, and B sends no plaintext', async () => {
		const story = await begin();
		const { a, b, journalId, entry } = story;
		await b.edit(entry, 'secret edit');
		await b.write(journalId, 'secret new');
		await a.protect(journalId, encrypted('first words'));
		const requests = recordCalls(b, 'sync.');
		await syncInTurn(a, b);
		expect(await b.summary()).toMatchObject({
			pending: 2,
			conflicts: 0,
			awaitingUnlock: [{ id: journalId }],
		});
		await b.unlock(journalId, 'first words');
		await expectAgreed(story, ['secret edit', 'secret new']);
		expect(JSON.stringify(requests)).not.toContain('secret');
	});

	test('plaintext already on its way when it is turned on is not stored', async () => {
		const { a, b, journalId, backend, email } = await begin();
		await b.write(journalId, 'secret new');
		duringNextPush(b, () =>
			a.protect(journalId, encrypted('first words')).then(() => a.sync()),
		);
		await b.sync();
		expect(JSON.stringify(await backend.records(email))).not.toContain('secret');
		expect(b.status.phase).toBe('idle');
	});

	test('B is typing when the change arrives', async () => {
		const story = await begin();
		const { a, b, journalId, entry } = story;
		const draft = await b.open(entry);
		draft.edit({ body: 'secret typing' });
		await a.protect(journalId, encrypted('first words'));
		await syncInTurn(a, b);
		await draft.close();
		await b.unlock(journalId, 'first words');
		await expectAgreed(story, ['secret typing']);
	});

	test('B writes offline while A turns it off', async () => {
		const story = await begin(encrypted('first words'));
		const { a, b, journalId, entry } = story;
		await b.edit(entry, 'edit');
		await b.write(journalId, 'new');
		await a.protect(journalId, NONE, 'first words');
		await syncInTurn(a, b);
		await b.unlock(journalId, 'first words');
		await expectAgreed(story, ['edit', 'new']);
	});

	test('B sleeps through a change of passphrase and turning off, and the last passphrase will do', async () => {
		const story = await begin(encrypted('first words'));
		const { a, b, journalId, entry } = story;
		await b.edit(entry, 'edit');
		await a.protect(journalId, encrypted('other words'), 'first words');
		await a.protect(journalId, NONE, 'other words');
		await syncInTurn(a, b);
		await b.unlock(journalId, 'other words');
		await expectAgreed(story, ['edit']);
	});

	test('two passphrases are chosen: the first to sync stands, and the other still opens its entries', async () => {
		const story = await begin();
		const { a, b, journalId } = story;
		b.hardware.setOnline(false);
		await b.protect(journalId, encrypted('words of B'));
		await b.write(journalId, 'secret of B');
		await a.protect(journalId, encrypted('words of A'));
		await a.sync();
		b.hardware.setOnline(true);
		await b.sync();
		await b.unlock(journalId, 'words of A');
		expect(await getConversionStatus(b.account, journalId)).toMatchObject({
			needsEarlierPassphrase: true,
		});
		await enterEarlierPassphrase(b.account, journalId, 'words of B');
		await b.account.converter.now();
		await expectAgreed(story, ['secret', 'secret of B']);
	});

	test('on, off and on again before a sync', async () => {
		const story = await begin();
		const { a, b, journalId, entry } = story;
		a.hardware.setOnline(false);
		await a.protect(journalId, encrypted('first words'));
		await a.protect(journalId, NONE, 'first words');
		await a.protect(journalId, encrypted('other words'));
		await b.edit(entry, 'secret edit');
		await b.sync();
		a.hardware.setOnline(true);
		await a.sync();
		await a.account.converter.now();
		await syncInTurn(a, b);
		await b.unlock(journalId, 'other words');
		await expectAgreed(story, ['secret edit']);
	});

	test('a real conflict found while locked shows after unlocking, and both copies stay sealed', async () => {
		const story = await begin(encrypted('first words'));
		const { a, b, journalId, entry, backend, email } = story;
		await a.edit(entry, 'secret of A');
		await b.edit(entry, 'secret of B');
		lockJournal(b.account, journalId);
		await syncInTurn(a, b);
		await b.unlock(journalId, 'first words');
		await b.resolve(entry, 'both');
		await expectAgreed(story, ['secret of A', 'secret of B']);
		expect(JSON.stringify(await backend.records(email))).not.toContain('secret');
	});

	test('a version under a closed key cannot be given up unread, but can be kept', async () => {
		const { a, b, journalId, entry } = await begin(encrypted('first words'));
		await a.edit(entry, 'secret of A');
		await b.edit(entry, 'secret of B');
		await syncInTurn(a, b);
		await b.protect(journalId, NONE, 'first words');
		lockJournal(b.account, journalId);
		await expect(b.resolve(entry, 'mine')).rejects.toMatchObject({ reason: 'sealed' });
		await b.resolve(entry, 'both');
		await enterEarlierPassphrase(b.account, journalId, 'first words');
		expect(await b.texts(journalId)).toEqual(['secret of A', 'secret of B']);
	});

	test('a journal that was encrypted and deleted comes back encrypted', async () => {
		const { a, b, journalId, backend, email } = await begin();
		await b.write(journalId, 'secret new');
		await a.protect(journalId, encrypted('first words'));
		await a.sync();
		await discardJournal(a.account, journalId, { secret: 'first words' });
		await syncInTurn(a, b);
		await b.unlock(journalId, 'first words');
		await b.sync();
		expect(await b.texts(journalId)).toEqual(['secret new']);
		expect(JSON.stringify(await backend.records(email))).not.toContain('secret');
	});
});

test.for([false, true])(
	'entries that were only re-sealed don’t bring back their deleted journal (pulled again: %s)',
	async (isPulledAgain) => {
		const { a, b, journalId, backend } = await beginStory();
		await a.protect(journalId, encrypted('first words'));
		await a.write(journalId, 'secret');
		const other = await a.write(journalId, 'other');
		await a.sync();
		a.account.converter.stop();
		const change = { current: 'first words', next: encrypted('other words') };
		await changeProtection(a.account, journalId, change);
		await syncInTurn(a, b);
		b.hardware.intercept = ({ name }, proceed) =>
			name === 'sync.pull' ? Promise.reject(new UnreachableError()) : proceed();
		await b.unlock(journalId, 'other words');
		await b.sync();
		lockJournal(b.account);
		b.hardware.intercept = passThrough;
		if (isPulledAgain) {
			await a.remove(other);
			await a.sync();
			await backend.advanceDays(31);
			onNext(b, 'sync.push', () => Promise.reject(new UnreachableError()));
			await b.sync();
		}
		await discardJournal(a.account, journalId, { secret: 'other words' });
		await syncInTurn(a, b, a);
		expect([await a.journals(), await b.journals()]).toEqual([[], []]);
	},
);
