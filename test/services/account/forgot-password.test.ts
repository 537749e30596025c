import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { UnreachableError } from '@/ports/server';
import { JournalLockedError } from '@/services/locks/gate';
import { lockJournal } from '@/services/locks/relock';
import { confirmReset, sendResetCode, startReset } from '@/services/resets/forgot-password';
import { listPendingResets } from '@/services/resets/pending-resets';
import { listNotices } from '@/services/sync/notices';

import type { Device } from '../../support/device';
import { loseNextReply } from '../../support/faults';
import { encrypted, password } from '../../support/protection';
import { onBothServers, syncInTurn } from '../../support/story';

const SECRET = 'open sesame';
const pendingOn = (device: Device) => listPendingResets(device.account);

onBothServers('forgot password', (begin) => {
	/** A knows the secret, and B has forgotten it. */
	async function beginLocked(protection: typeof password | typeof encrypted = password) {
		const story = await begin();
		const { a, b, journalId, backend, email } = story;
		await a.write(journalId, 'private');
		await a.protect(journalId, protection(SECRET));
		await syncInTurn(a, b);
		lockJournal(a.account, journalId);
		async function forget() {
			await sendResetCode(b.account, journalId);
			await startReset(b.account, journalId, backend.lastCode(email));
			return (await pendingOn(b))[0];
		}
		return { ...story, forget };
	}

	test('it shows everywhere, and changes nothing until confirmed online after the wait', async () => {
		const { a, b, journalId, backend, forget } = await beginLocked();
		const reset = await forget();
		await a.sync();
		a.hardware.setOnline(false);
		await a.relaunch();
		expect(await pendingOn(a)).toMatchObject([{ title: 'Daily', isReady: false }]);

		b.hardware.clock.jump(8 * millisecondsInDay);
		await expect(confirmReset(b.account, reset)).rejects.toThrow('isn’t over yet');
		await backend.advanceDays(7);
		await expect(confirmReset(a.account, reset)).rejects.toThrow(UnreachableError);
		loseNextReply(b, 'resets.confirm');
		await expect(confirmReset(b.account, reset)).rejects.toThrow(UnreachableError);
		await expect(b.entries(journalId)).rejects.toThrow(JournalLockedError);

		await confirmReset(b.account, reset);
		a.hardware.setOnline(true);
		await syncInTurn(b, a);
		expect(await a.texts(journalId)).toEqual(['private']);
		expect(await pendingOn(a)).toEqual([]);
	});

	test('the password cancels it at the next sync, and a wrong one does not', async () => {
		const { a, b, journalId, backend, forget } = await beginLocked();
		const reset = await forget();
		await a.sync();
		a.hardware.setOnline(false);
		await expect(a.unlock(journalId, 'a guess')).rejects.toThrow('Incorrect password');
		expect(await pendingOn(a)).toHaveLength(1);
		a.hardware.clock.jump(-millisecondsInDay);
		await a.unlock(journalId, SECRET);
		expect(await pendingOn(a)).toEqual([]);

		await a.relaunch();
		await backend.advanceDays(8);
		a.hardware.setOnline(true);
		await a.sync();
		await expect(confirmReset(b.account, reset)).rejects.toThrow('cancelled');
		expect(await pendingOn(b)).toEqual([]);
	});

	test('the password cancels it on a device that had not heard of it, which then says so', async () => {
		const { a, b, journalId, forget } = await beginLocked();
		await forget();
		await a.unlock(journalId, SECRET);
		await syncInTurn(a, b);
		expect(await pendingOn(b)).toEqual([]);
		expect(await listNotices(a.account)).toMatchObject([
			{ message: expect.stringContaining('cancelled that request') },
		]);
	});

	test('a password that was entered before the request does not cancel it', async () => {
		const { a, b, journalId, forget } = await beginLocked();
		a.hardware.setOnline(false);
		await a.unlock(journalId, SECRET);
		a.hardware.clock.jump(millisecondsInHour);
		await forget();
		a.hardware.setOnline(true);
		await syncInTurn(a, b);
		expect(await pendingOn(b)).toHaveLength(1);
	});

	test('an encrypted journal can only be deleted', async () => {
		const { a, b, backend, forget } = await beginLocked(encrypted);
		const reset = await forget();
		expect(reset.isDeletion).toBe(true);
		await backend.advanceDays(7);
		await confirmReset(b.account, reset);
		await syncInTurn(b, a);
		expect(await a.journals()).toEqual([]);
	});
});
