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
