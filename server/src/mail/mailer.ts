import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

const TIMEOUT_MS = 10_000;

export interface Mail {
	readonly to: string;
	readonly subject: string;
	readonly text: string;
}

export interface Mailer {
	send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(settings: Settings): Mailer {
	const transport = createTransport({
		url: settings.SMTP_URL,
		connectionTimeout: TIMEOUT_MS,
		greetingTimeout: TIMEOUT_MS,
		socketTimeout: TIMEOUT_MS,
	});
	return {
		async send({ to, subject, text }): Promise<void> {
			// As an object, the address isn't parsed as a list of recipients.
			const recipient = { name: '', address: to };
			await transport.sendMail({ from: settings.MAIL_FROM, to: recipient, subject, text });
		},
	};
}
