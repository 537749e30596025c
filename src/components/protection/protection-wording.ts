import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { ProtectionKind } from '@/services/journals/protection';

export const PROTECTIONS = {
	none: {
		icon: LockOpen,
		label: 'None',
		sentence:
			'Anyone who can open Clasp on your devices can read it, as can whoever runs the server.',
	},
	password: {
		icon: KeyRound,
		label: 'Password',
		sentence:
			'Stops someone using your phone or browser, but not an expert or whoever runs the server.',
	},
	encrypted: {
		icon: ShieldCheck,
		label: 'Encrypted',
		sentence:
			'Stops everyone without your passphrase, the server too, but not spyware on your device.',
	},
} as const;

export function secretName(kind: ProtectionKind): 'password' | 'passphrase' {
	return kind === 'encrypted' ? 'passphrase' : 'password';
}

/** The button that makes a change, and the line that confirms it. Null if nothing would change. */
export function describeChange(
	from: ProtectionKind,
	to: ProtectionKind,
): { action: string; done: string } | null {
	if (to === 'none' && from === 'none') return null;
	if (to === from)
		return { action: `Change ${secretName(to)}`, done: `The ${secretName(to)} is changed` };
	if (to === 'encrypted') return { action: 'Encrypt journal', done: 'Encryption is on' };
	if (from === 'encrypted') return { action: 'Turn off encryption', done: 'Encryption is off' };
	return to === 'password'
		? { action: 'Set password', done: 'The password is set' }
		: { action: 'Remove password', done: 'The password is removed' };
}
