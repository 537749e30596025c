import { noop } from 'es-toolkit';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LockoutCountdown } from '@/components/locks/lockout-countdown';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useDigitEntry } from '@/hooks/use-digit-entry';
import { useLockout } from '@/hooks/use-locks';
import { PIN_DIGITS } from '@/services/pin/stored-pin';

import { DigitKeys, type KeyAction } from './digit-keys';
import { MaskedDigits } from './masked-digits';

interface Props {
	/** Left out while a PIN is being chosen, which then ends with a key of its own. */
	readonly length?: number;
	readonly hint?: string;
	/** Rejects, or throws, to refuse the digits. */
	readonly onSubmit: (digits: string) => unknown;
	readonly shortcut?: KeyAction;
}

export function Keypad({ length, hint, onSubmit, shortcut }: Props): ReactNode {
	const lockout = useLockout(useAccount().appLock.tries);
	const { digits, error, canSubmit, type, submit } = useDigitEntry(onSubmit, length);
	const next = {
		label: 'Continue',
		icon: ArrowRight,
		onPress: submit,
		isDisabled: !canSubmit,
		isNext: canSubmit,
	};
	return (
		<View className="w-full items-center">
			<MaskedDigits
				digits={digits}
				places={length ?? Math.max(PIN_DIGITS.fewest, digits.length)}
				isInvalid={error !== undefined}
				onChange={lockout > 0 ? noop : type}
				onSubmit={submit}
			/>
			<View className="min-h-11 max-w-xs">
				<LockoutCountdown seconds={lockout} />
				{lockout === 0 && (
					<Text
						aria-live="polite"
						variant="detail"
						tone={error === undefined ? 'muted' : 'danger'}
						className="text-center"
					>
						{error ?? hint}
					</Text>
				)}
			</View>
			<DigitKeys
				digits={digits}
				onChange={type}
				isDisabled={lockout > 0}
				extra={length === undefined ? next : shortcut}
			/>
		</View>
	);
}
