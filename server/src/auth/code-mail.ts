import { LIMITS } from '@clasp/contract';

import { MINUTE_MS } from '../durations';
import type { Mail } from '../mail/mailer';
import { CODE_MS } from './rules';

const TERMS = `It works once, for the next ${CODE_MS / MINUTE_MS} minutes. Don’t share it with anyone.`;

export function signInMail(to: string, code: string, publicUrl: string): Mail {
	return {
		to,
		subject: `${code} is your Clasp code`,
		text: [
			'Enter this code in Clasp to sign in:',
			code,
			TERMS,
			'If you didn’t ask for a code, you can ignore this email.',
			`Clasp\n${publicUrl}\n`,
		].join('\n\n'),
	};
}

/** It doesn't name the journal: mail is no place for a private title. */
export function resetMail(to: string, code: string, publicUrl: string): Mail {
	return {
		to,
		subject: `${code} is your code for a forgotten journal password`,
		text: [
			'Enter this code in Clasp if you have forgotten a journal’s password or passphrase:',
			code,
			TERMS,
			`It starts a wait of ${LIMITS.resetDays} days. After that, the password can be removed. An encrypted journal can only be deleted.`,
			'If you didn’t ask for this, someone is using a device where you are signed in. Unlock the journal to cancel their request, and check Signed-in devices in Settings.',
			`Clasp\n${publicUrl}\n`,
		].join('\n\n'),
	};
}
