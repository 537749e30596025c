import { expect, test } from 'vitest';

import { describeBothServers, edited, newEmail, signIn, withJournal, wrongCode } from './fixtures';

const LOCKED = { protection: 'password', kdfSalt: 'c2FsdA==', passwordVerifier: 'a2V5' } as const;

describeBothServers('the account', (target) => {
	async function withLock() {
		const device = await withJournal(target, LOCKED);
		const lock = { journalId: device.days.id, kdfSalt: LOCKED.kdfSalt };
		async function requestReset() {
			await device.resets.sendCode(lock);
			await device.resets.start(lock, target.lastCode(device.email));
			return (await device.management.news()).resets[0];
		}
		return { ...device, lock, requestReset };
	}

	test('a pull carries a marker that changes with a sign-in, and not with writing', async () => {
		const { pull, push, days, email, management, cursor } = await withJournal(target);
		const { marker } = await management.news();
		expect((await pull(cursor)).news).toBe(marker);
		await push([edited(days)]);
		expect((await pull(cursor)).news).toBe(marker);
		await signIn(target, email);
		expect((await pull(cursor)).news).not.toBe(marker);
	});

	test('devices are listed by a tidied name, with when each was last seen', async () => {
		const phone = await signIn(target, newEmail(), ` Pixel\u0000\n9 ${'x'.repeat(99)}`);
		await signIn(target, phone.email);
		await target.advanceDays(0.02);
		const { devices, now } = await phone.management.news();
		expect(devices).toMatchObject([
			{ name: `Pixel 9 ${'x'.repeat(52)}`, isCurrent: true },
			{ name: 'Unknown device', isCurrent: false },
		]);
		const minutesAgo = (time: string) =>
			Math.round((Date.parse(now) - Date.parse(time)) / 60_000);
		expect(devices.map(({ lastSeenAt }) => minutesAgo(lastSeenAt))).toEqual([0, 29]);
	});

	test('signing out other devices takes effect at once, in this account alone', async () => {
		const phone = await signIn(target);
		const laptop = await signIn(target, phone.email);
		const stranger = await signIn(target);
		await phone.management.signOutOthers();
		await expect(laptop.pull()).rejects.toMatchObject({ code: 'unauthorized' });
		await expect(stranger.pull()).resolves.toMatchObject({ remaining: 0 });
		const { devices } = await phone.management.news();
		expect(devices.map(({ isSignedIn }) => isSignedIn)).toEqual([true, false]);
	});

	test('a reset code cannot sign in, and a sign-in code cannot reset', async () => {
		const { resets, lock, email } = await withLock();
		await target.server.auth.sendCode(email);
		const signInCode = target.lastCode(email);
		await expect(resets.start(lock, signInCode)).rejects.toMatchObject({
			code: 'code_expired',
		});
		await resets.sendCode(lock);
		const resetCode = target.lastCode(email);
		await target.server.auth.verifyCode(email, signInCode);
		await expect(target.server.auth.verifyCode(email, resetCode)).rejects.toMatchObject({
			code: 'code_expired',
		});
		await expect(resets.start(lock, wrongCode(resetCode))).rejects.toMatchObject({
			code: 'code_incorrect',
		});
		await resets.start(lock, resetCode);
	});

	test('a reset waits seven days from the first request, and confirming can be repeated', async () => {
		const { resets, requestReset } = await withLock();
		const reset = await requestReset();
		await target.advanceDays(6.9);
		expect(await requestReset()).toEqual(reset);
		await expect(resets.confirm(reset.id)).rejects.toMatchObject({ code: 'reset_waiting' });
		await target.advanceDays(0.2);
		await resets.confirm(reset.id);
		await resets.confirm(reset.id);
	});

	test('only its own account can cancel a reset', async () => {
		const { resets, management, requestReset } = await withLock();
		const reset = await requestReset();
		await (await signIn(target)).resets.cancel(reset.id);
		expect((await management.news()).resets).toEqual([reset]);
		await resets.cancel(reset.id);
		await expect(resets.confirm(reset.id)).rejects.toMatchObject({ code: 'reset_void' });
	});

	test('a reset is void once the lock has changed', async () => {
		const { resets, lock, push, days, requestReset } = await withLock();
		const { id } = await requestReset();
		await push([edited(days, { kdfSalt: 'bmV3' })]);
		await target.advanceDays(8);
		await expect(resets.confirm(id)).rejects.toMatchObject({ code: 'reset_void' });
		await expect(resets.sendCode(lock)).rejects.toMatchObject({ code: 'reset_void' });
	});

	test('a deleted account tells each of its devices so, and its address starts afresh', async () => {
		const phone = await withJournal(target);
		const laptop = await signIn(target, phone.email);
		await expect(phone.management.deleteAccount('yes')).rejects.toMatchObject({
			code: 'invalid_request',
		});
		await phone.management.deleteAccount('DELETE');

		const fresh = await signIn(target, phone.email);
		await expect(phone.push([phone.days])).rejects.toMatchObject({ code: 'account_deleted' });
		expect(fresh.session.user.id).not.toBe(phone.session.user.id);
		expect((await fresh.pull()).records).toEqual([]);
		await target.advanceDays(300);
		await expect(laptop.pull()).rejects.toMatchObject({ code: 'account_deleted' });
	});
});
