import { useMutation } from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Grip from 'lucide-react-native/icons/grip';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';

import { ChoosePinSheet } from '@/components/pin/choose-pin-sheet';
import { TIMEOUT_LABELS, TimeoutSheet } from '@/components/pin/timeout-sheet';
import { usePinCheck } from '@/components/pin/use-pin-check';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useAccount } from '@/hooks/use-account';
import { usePin } from '@/hooks/use-locks';
import type { Account } from '@/services/account/account';
import { disableBiometrics, enableBiometrics } from '@/services/pin/biometric-shortcut';
import { removePin } from '@/services/pin/pin-settings';

export function PinGroup(): ReactNode {
	const account = useAccount();
	const pin = usePin();
	const pinCheck = usePinCheck();
	const [sheet, setSheet] = useState<'choose' | 'timeout' | null>(null);
	const { mutate, error } = useMutation({
		mutationFn: (change: (account: Account) => Promise<void>) => change(account),
	});
	const hasBiometrics = Boolean(pin?.biometricToken);
	const toggleBiometrics = hasBiometrics ? disableBiometrics : enableBiometrics;

	return (
		<>
			<RowGroup title="App PIN">
				<Row
					icon={Grip}
					label={pin ? 'Change PIN' : 'Turn on PIN'}
					value={
						pin
							? undefined
							: 'Stops someone who picks up this device, but not one who can read your email.'
					}
					hasChevron
					onPress={() => setSheet('choose')}
				/>
				{pin && (
					<Row
						icon={Timer}
						label="Lock timeout"
						value={TIMEOUT_LABELS[pin.timeoutSec]}
						hasChevron
						onPress={() => setSheet('timeout')}
					/>
				)}
				{pin && (hasBiometrics || account.ports.biometrics?.isAvailable()) && (
					<Row
						icon={FingerprintPattern}
						label="Unlock with face or fingerprint"
						value={hasBiometrics ? 'On' : 'Off'}
						onPress={() => pinCheck.ask(() => mutate(toggleBiometrics))}
					/>
				)}
				{pin && (
					<Row icon={Lock} label="Lock now" onPress={() => account.appLock.lockNow()} />
				)}
				{pin && (
					<Row
						icon={LockOpen}
						label="Turn off PIN"
						onPress={() => pinCheck.ask(() => mutate(removePin))}
					/>
				)}
			</RowGroup>
			<ErrorNotice error={error} />
			{sheet === 'choose' && <ChoosePinSheet onClose={() => setSheet(null)} />}
			{sheet === 'timeout' && <TimeoutSheet onClose={() => setSheet(null)} />}
			{pinCheck.prompt}
		</>
	);
}
