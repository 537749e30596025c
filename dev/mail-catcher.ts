import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Mail } from '@clasp/server/mail/mailer';
import { MailDev, type Servers } from 'maildev';
import { createNanoEvents } from 'nanoevents';

import type { Cancel } from '@/ports/cancel';

const LOOPBACK = '127.0.0.1';

type CaughtMail = Awaited<ReturnType<Servers['smtp']['getEmail']>>;

export interface MailCatcher {
	readonly smtpUrl: string;
	onMail(listener: (mail: Mail) => void): Cancel;
	/** The sign-in code in the next mail to `address`. Call it before asking for the code. */
	nextCode(address: string): Promise<string>;
	close(): Promise<void>;
}

/** An SMTP server on a free port that delivers nothing. With `inboxPort`, it has a web inbox. */
export async function startMailCatcher(inboxPort?: number): Promise<MailCatcher> {
	const mailDirectory = await mkdtemp(join(tmpdir(), 'clasp-mail-'));
	const inbox =
		inboxPort === undefined ? { disableWeb: true } : { web: inboxPort, webIp: LOOPBACK };
	const maildev = new MailDev({ smtp: 0, ip: LOOPBACK, silent: true, mailDirectory, ...inbox });
	const { smtp } = await maildev.start();

	const events = createNanoEvents<{ mail: (mail: Mail) => void }>();
	smtp.on('new', ({ to, subject, text = '' }: CaughtMail) => {
		for (const { address } of to) events.emit('mail', { to: address, subject, text });
	});

	function nextCode(address: string): Promise<string> {
		return new Promise((resolve) => {
			const stop = events.on('mail', ({ to, text }) => {
				const code = /\b\d{6}\b/.exec(text)?.[0];
				if (to !== address || !code) return;
				stop();
				resolve(code);
			});
		});
	}

	return {
		smtpUrl: `smtp://${LOOPBACK}:${smtp.getPort()}`,
		onMail: (listener) => events.on('mail', listener),
		nextCode,
		async close() {
			await maildev.stop();
			await rm(mailDirectory, { recursive: true, force: true });
		},
	};
}
