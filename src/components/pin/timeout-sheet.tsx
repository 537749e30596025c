import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/ui/error-notice';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { usePin } from '@/hooks/use-locks';
import { setPinTimeout } from '@/services/pin/pin-settings';
import { PIN_TIMEOUTS, type PinTimeout } from '@/services/pin/stored-pin';

import { usePinCheck } from './use-pin-check';

export const TIMEOUT_LABELS: Record<PinTimeout, string> = {
	0: 'Immediately',
	60: 'After 1 minute',
	300: 'After 5 minutes',
	900: 'After 15 minutes',
};

export function TimeoutSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
	const account = useAccount();
	const current = usePin()?.timeoutSec;
	const pinCheck = usePinCheck();
	const { mutate, error } = useMutation({
		mutationFn: (timeout: PinTimeout) => setPinTimeout(account, timeout),
		onSuccess: onClose,
	});
	return (
		<Sheet title="Lock timeout" onClose={onClose}>
			<Text tone="muted">
				How soon Clasp asks for your PIN once you leave it. Protected journals always lock
				at once.
			</Text>
			<View className="-mx-3">
				{PIN_TIMEOUTS.map((timeout) => (
					<OptionRow
						key={timeout}
						label={TIMEOUT_LABELS[timeout]}
						isSelected={timeout === current}
						onPress={() =>
							timeout === current ? onClose() : pinCheck.ask(() => mutate(timeout))
						}
					/>
				))}
			</View>
			<ErrorNotice error={error} />
			{pinCheck.prompt}
		</Sheet>
	);
}
