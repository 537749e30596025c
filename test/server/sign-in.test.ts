import { expect, onTestFinished, test } from 'vitest';

import { startRealServer } from '../support/real-server';
import { newEmail, post, signIn, wrongCode } from './fixtures';

async function startWith(env: Record<string, string> = {}) {
	const real = await startRealServer({ env });
	onTestFinished(() => real.close());
	return real;
}

test('codes and tokens are stored only as hashes', async () => {
	const real = await startWith();
	const { session, email } = await signIn(real);
	await real.server.auth.sendCode(email);
	const { rows } = await real.pool.query('select * from grants, email_codes, rate_limits');
	expect(rows).not.toEqual([]);
	for (const secret of [
		session.token,
		session.refreshToken,
		`"${real.lastCode(email)}"`,
		email,
	]) {
		expect(JSON.stringify(rows)).not.toContain(secret);
	}
});

test('sending is limited for each address, and says how long to wait', async () => {
	const real = await startWith({ CODES_PER_ADDRESS: '1' });
	const start = (email: string) => post(`${real.url}/auth/email/start`, { email });
	expect((await start('ada@example.com')).status).toBe(202);
	const refused = await start(' ADA@example.com');
	expect(refused.status).toBe(429);
	expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(800);
	expect(await refused.json()).toEqual({
		code: 'rate_limited',
		message: 'Too many tries. Try again in 15 minutes.',
	});
	expect((await start(newEmail())).status).toBe(202);
});

test.each([
	['no proxy is trusted', '', [202, 429, 429, 429]],
	['the proxy is trusted', '127.0.0.1', [202, 202, 202, 429]],
])('sending is limited for each client when %s', async (_case, TRUSTED_PROXIES, expected) => {
	const real = await startWith({ CODES_PER_CLIENT: '1', TRUSTED_PROXIES });
	const statuses = [];
	for (const client of ['192.0.2.1', '192.0.2.2', '2001:db8::1', '2001:db8::2']) {
		const headers = { 'x-forwarded-for': client };
		statuses.push(
			(await post(`${real.url}/auth/email/start`, { email: newEmail() }, headers)).status,
		);
	}
	expect(statuses).toEqual(expected);
});

test.each(['GUESSES_PER_ADDRESS', 'GUESSES_PER_CLIENT'])(
	'%s counts wrong guesses across codes',
	async (limit) => {
		const real = await startWith({ [limit]: '2' });
		const { email } = await signIn(real);
		for (let miss = 0; miss < 2; miss++) {
			await real.server.auth.sendCode(email);
			const guess = real.server.auth.verifyCode(email, wrongCode(real.lastCode(email)));
			await expect(guess).rejects.toMatchObject({ code: 'code_incorrect' });
		}
		await expect(signIn(real, email)).rejects.toMatchObject({ code: 'rate_limited' });
	},
);
