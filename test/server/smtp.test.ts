import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import type { Mail } from '@clasp/server/mail/mailer';
import { noop } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { startMailCatcher } from '../../dev/mail-catcher';
import { startRealServer } from '../support/real-server';
import { newEmail } from './fixtures';

const catcher = await startMailCatcher();
let isMailAway = false;
const relay = createServer((socket) => {
	if (isMailAway) return socket.end('421 Not available\r\n');
	const { port, hostname } = new URL(catcher.smtpUrl);
	return pipeline(socket, connect(Number(port), hostname), socket, noop);
}).listen(0, '127.0.0.1');
await once(relay, 'listening');

const real = await startRealServer({
	mailer: undefined,
	env: {
		SMTP_URL: `smtp://127.0.0.1:${(relay.address() as AddressInfo).port}`,
		CODES_PER_ADDRESS: '1',
	},
});
afterAll(() => Promise.all([real.close(), relay.close(), catcher.close()]));
const { auth } = real.server;

test('the code arrives by SMTP, in the subject and the text, and signs in', async () => {
	const arrival = new Promise<Mail>((resolve) => catcher.onMail(resolve));
	await auth.sendCode(' Ada+Days@Example.com ');
	const { to, subject, text } = await arrival;
	const code = subject.slice(0, 6);
	expect(to).toBe('ada+days@example.com');
	expect(text).toContain(`\n${code}\n`);
	expect((await auth.verifyCode(to, code)).user.email).toBe(to);
});

test("a mail outage gives 503, and doesn't use up the writer's tries", async () => {
	const email = newEmail();
	isMailAway = true;
	await expect(auth.sendCode(email)).rejects.toMatchObject({ code: 'unavailable' });

	isMailAway = false;
	const [code] = await Promise.all([catcher.nextCode(email), auth.sendCode(email)]);
	await expect(auth.verifyCode(email, code)).resolves.toHaveProperty('token');
});
