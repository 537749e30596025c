import { MINUTE_MS } from '../durations';
import type { Mail } from '../mail/mailer';
import { CODE_MS } from './rules';

export function codeMail(to: string, code: string, publicUrl: string): Mail {
	return {
		to,
		subject: `${code} is your Clasp code`,
		text: [
			'Enter this code in Clasp to sign in:',
			code,
			`It works once, for the next ${CODE_MS / MINUTE_MS} minutes. Don't share it with anyone.`,
			"If you didn't ask for a code, you can ignore this email.",
			`Clasp\n${publicUrl}\n`,
		].join('\n\n'),
	};
}
