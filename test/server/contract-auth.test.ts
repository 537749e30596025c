import { expect, test } from 'vitest';

import { describeBothServers, newEmail, signIn, wrongCode } from './fixtures';

const MINUTE = 1 / (24 * 60);
const EXPIRED = { code: 'code_expired', message: 'Code expired' };
const UNAUTHORIZED = { code: 'unauthorized' };

describeBothServers('signing in', (target) => {
	async function askForCode() {
		const email = newEmail();
		await target.server.auth.sendCode(email);
		const guess = (code: string) => target.server.auth.verifyCode(email, code);
		return { email, code: target.lastCode(email), guess };
	}
	const refresh = ({ refreshToken }: { refreshToken: string }) =>
		target.server.auth.refresh(refreshToken);

	test('an address ignores case and spaces, and a code may hold spaces', async () => {
		const { session } = await signIn(target, 'ada@example.com');
		await target.server.auth.sendCode('  Ada@Example.COM ');
		const pasted = ` ${target.lastCode('ada@example.com').replace(/.../, '$& ')}\n`;
		const again = await target.server.auth.verifyCode('ADA@example.com', pasted);
		expect(again.user).toEqual(session.user);
	});

	test('a code works once, even when sent several times at once', async () => {
		const { code, guess } = await askForCode();
		const results = await Promise.allSettled([guess(code), guess(code), guess(code)]);
		expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
		await expect(guess(code)).rejects.toMatchObject(EXPIRED);
	});

	test('a code takes five tries', async () => {
		async function missThenHit(misses: number) {
			const { code, guess } = await askForCode();
			for (let miss = 0; miss < misses; miss++) {
				await expect(guess(wrongCode(code))).rejects.toMatchObject({
					code: 'code_incorrect',
				});
			}
			return guess(code);
		}
		await expect(missThenHit(4)).resolves.toHaveProperty('token');
		await expect(missThenHit(5)).rejects.toMatchObject(EXPIRED);
	});

	test('a code lasts ten minutes', async () => {
		const prompt = await askForCode();
		const late = await askForCode();
		await target.advanceDays(9 * MINUTE);
		await expect(prompt.guess(prompt.code)).resolves.toHaveProperty('token');
		await target.advanceDays(2 * MINUTE);
		await expect(late.guess(late.code)).rejects.toMatchObject(EXPIRED);
	});

	test('a bad address gets a message for the writer', async () => {
		await expect(
			target.server.auth.sendCode('a@example.com\r\nBcc: b@example.com'),
		).rejects.toMatchObject({
			code: 'invalid_request',
			message: 'Enter an email address, such as you@example.com',
		});
	});

	test('an expired token is renewed', async () => {
		const { pull, credentials, session } = await signIn(target);
		await target.expireTokens();
		await pull();
		expect(credentials.token()).not.toBe(session.token);
	});

	test('a refresh token outlives any number of lost replies, but not the use of its successor', async () => {
		const { session } = await signIn(target);
		for (let lost = 0; lost < 40; lost++) await refresh(session);
		await refresh(await refresh(session));
		await expect(refresh(session)).rejects.toMatchObject(UNAUTHORIZED);
	});

	test('two tabs refresh at once and both go on', async () => {
		const { session } = await signIn(target);
		for (const tab of await Promise.all([refresh(session), refresh(session)])) {
			await expect(refresh(tab)).resolves.toMatchObject({ user: session.user });
		}
	});

	test('signing out ends that session alone, and can be repeated', async () => {
		const phone = await signIn(target);
		const laptop = await signIn(target, phone.email);
		await target.server.auth.revoke(phone.session.refreshToken);
		await target.server.auth.revoke(phone.session.refreshToken);
		await expect(phone.pull()).rejects.toMatchObject(UNAUTHORIZED);
		await expect(laptop.pull()).resolves.toMatchObject({ remaining: 0 });
		await target.revokeSessions();
		await expect(laptop.pull()).rejects.toMatchObject(UNAUTHORIZED);
	});

	test('a session ends after a year unused', async () => {
		const used = await signIn(target);
		const idle = await signIn(target);
		await target.advanceDays(200);
		await used.pull();
		await target.advanceDays(200);
		await expect(used.pull()).resolves.toMatchObject({ remaining: 0 });
		await expect(idle.pull()).rejects.toMatchObject(UNAUTHORIZED);
	});
});
