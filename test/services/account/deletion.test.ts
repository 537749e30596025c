import { readdirSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import { UnreachableError } from '@/ports/server';
import { signOutOtherDevices } from '@/services/devices/devices';
import { choosePin } from '@/services/pin/pin-settings';

import { loseNextReply, onNext } from '../../support/faults';
import { photosIn, syncPhotos, writeWithPhoto } from '../../support/photos';
import { encrypted, password } from '../../support/protection';
import { onBothServers, type Story } from '../../support/story';

type StoryDevice = Story['a'];

const deleteOn = (device: StoryDevice, secrets = {}, confirmation = 'DELETE') =>
	device.client.deleteAccount(device.account, { confirmation, secrets });

const expectWiped = ({ folder, hardware }: StoryDevice) =>
	vi.waitFor(
		() => expect([...readdirSync(folder), ...hardware.secrets.keys()]).toEqual([]),
		10_000,
	);

onBothServers('deleting the account', (begin) => {
	test('it takes DELETE, a connection, and the secret of each journal protected anywhere', async () => {
		const { a, b, journalId, backend, email } = await begin();
		const sealedId = await b.startJournal('Sealed');
		await b.protect(journalId, password('sesame'));
		await b.protect(sealedId, encrypted('open sesame'));
		await b.sync();
		const secrets = { [journalId]: 'sesame', [sealedId]: 'open sesame' };

		await expect(deleteOn(a)).rejects.toThrow('Incorrect password');
		await expect(deleteOn(a, { ...secrets, [sealedId]: 'sesame' })).rejects.toMatchObject({
			journalId: sealedId,
		});
		await expect(deleteOn(a, secrets, 'yes')).rejects.toThrow('Type DELETE');
		a.hardware.setOnline(false);
		await expect(deleteOn(a, secrets)).rejects.toThrow(UnreachableError);
		expect(await backend.records(email)).toHaveLength(2);

		a.hardware.setOnline(true);
		await deleteOn(a, secrets, ' Delete ');
		expect(await backend.records(email)).toEqual([]);
		await b.sync();
		await Promise.all([expectWiped(a), expectWiped(b)]);
	});

	test('another device wipes itself, and uploads nothing into a new account', async () => {
		const { a, b, journalId, backend, email } = await begin();
		await writeWithPhoto(b, journalId, 'old');
		const { files } = b.account;
		expect(await files.list()).toHaveLength(2);
		await deleteOn(a);
		await a.signIn(email);
		await b.sync();
		await expectWiped(b);
		expect(await files.list()).toEqual([]);
		expect(b.client.wasDeleted.getState()).toBe(true);
		await b.signIn(email);
		await b.sync();
		expect(await backend.records(email)).toEqual([]);
	});

	test('a device whose sign-in had ended wipes itself too, but not before', async () => {
		const { a, b, journalId, email } = await begin();
		await b.write(journalId, 'unsynced');
		await b.client.forgetPin();
		await b.relaunch();
		await b.signIn(email);
		await b.sync();
		expect(await b.texts(journalId)).toEqual(['unsynced']);

		await signOutOtherDevices(a.account);
		await deleteOn(a);
		await b.sync();
		await expectWiped(b);
		await expect.poll(b.client.wasDeleted.getState).toBe(true);
	});

	test('journals left beneath another account’s are wiped, and those stay', async () => {
		const { a, b, email } = await begin();
		await b.client.forgetPin();
		await b.signIn(`other-${email}`);
		await b.startJournal('Theirs');
		await deleteOn(a);
		const hasOld = () =>
			readdirSync(b.folder).some((name) => !name.includes(b.account.user.id));
		expect(hasOld()).toBe(true);
		b.run.setPhase('active');
		await expect.poll(hasOld, { timeout: 10_000 }).toBe(false);
		expect(await b.journals()).toMatchObject([{ title: 'Theirs' }]);
	});

	test('a lost reply still wipes the device', async () => {
		const { a } = await begin();
		loseNextReply(a, 'management.deleteAccount');
		await expect(deleteOn(a)).rejects.toThrow('The connection was lost');
		await expectWiped(a);
	});

	test.each(['management.deleteAccount', 'secrets.remove', 'databases.remove'])(
		'a deletion that is killed after %s ends at the next launch',
		async (step) => {
			const { a } = await begin();
			onNext(a, step, (_call, proceed) => proceed().finally(a.run.kill));
			await expect(deleteOn(a)).rejects.toThrow('killed');
			await a.relaunch();
			await expectWiped(a);
		},
	);
});

onBothServers('an address that comes back as another account', (begin) => {
	/** B's sign-in has ended, and the server knows of no deletion, as after a restore. */
	async function beginUndecided() {
		const story = await begin();
		const { a, b, journalId, email } = story;
		b.hardware.intercept = async ({ name }, proceed) =>
			name === 'auth.checkAccount' ? undefined : proceed();
		await b.protect(journalId, encrypted('open sesame'));
		const entry = await writeWithPhoto(b, journalId, 'synced');
		await choosePin(b.account, '1234');
		await syncPhotos(b);
		await signOutOtherDevices(a.account);
		await b.write(journalId, 'unsynced');
		await deleteOn(a, { [journalId]: 'open sesame' });
		await b.sync();
		await b.signIn(`other-${email}`);
		expect(await b.journals()).toEqual([]);
		await b.client.signOut();
		await b.signIn(email);
		return { ...story, entry };
	}

	test('nothing uploads until the writer brings the journals in, and then all of it does', async () => {
		const { a, b, journalId, backend, email, entry } = await beginUndecided();
		await b.relaunch();
		expect(b.client.state.getState()).toEqual({
			status: 'undecided',
			earlier: { email, journalCount: 1, entryCount: 2 },
		});
		expect(await backend.records(email)).toEqual([]);

		await b.client.decide('bring');
		await b.relaunch();
		expect(b.account.appLock.state.getState().isLocked).toBe(true);
		await a.signIn(email);
		await syncPhotos(b, a);
		await a.unlock(journalId, 'open sesame');
		expect(await a.texts(journalId)).toEqual(['synced', 'unsynced']);
		expect(await photosIn(a, entry)).toEqual(['synced']);
		await b.client.signOut();
		await expectWiped(b);
	});

	test('removing them leaves nothing, and the question is not asked again', async () => {
		const { b, backend, email } = await beginUndecided();
		await b.client.decide('remove');
		await b.relaunch();
		await b.sync();
		expect([await b.journals(), await backend.records(email)]).toEqual([[], []]);
		await b.client.signOut();
		await expectWiped(b);
	});
});
