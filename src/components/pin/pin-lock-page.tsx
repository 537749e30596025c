import { useMutation } from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, View } from 'react-native';
import { useStore } from 'zustand';

import { Page } from '@/components/layout/page';
import { PageScroll } from '@/components/layout/page-scroll';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useAccount } from '@/hooks/use-account';
import { useAndroidBack } from '@/hooks/use-android-back';
import { usePin } from '@/hooks/use-locks';
import { describeError } from '@/services/errors';
import { checkBiometrics } from '@/services/pin/biometric-shortcut';

import { ForgotPinDialog } from './forgot-pin-dialog';
import { Keypad } from './keypad';

export function PinLockPage(): ReactNode {
	const account = useAccount();
	const { appLock } = account;
	const pin = usePin();
	const hasBiometrics = Boolean(pin?.biometricToken);
	const isInSight = useStore(account.presence.phase) === 'active';
	const [isForgetting, setIsForgetting] = useState(false);
	const { mutate, isIdle, error } = useMutation({
		mutationFn: () => appLock.unlockBy(() => checkBiometrics(account)),
	});
	const shortcut = {
		label: 'Use face or fingerprint',
		icon: FingerprintPattern,
		onPress: mutate,
	};

	useEffect(() => {
		if (hasBiometrics && isInSight && isIdle) mutate();
	}, [hasBiometrics, isInSight, isIdle, mutate]);
	// Back would otherwise close the unseen screen that the writer expects to return to.
	useAndroidBack(() => BackHandler.exitApp());

	return (
		<Page>
			<PageScroll className="items-center justify-center gap-3 pt-3 pb-3">
				<View className="items-center gap-2">
					<Mark size={56} />
					<Text role="heading" aria-level={1} variant="title">
						Enter your PIN
					</Text>
				</View>
				<Keypad
					length={pin?.length}
					hint={error ? describeError(error) : undefined}
					onSubmit={(digits) => appLock.unlockBy(() => appLock.check(digits))}
					shortcut={hasBiometrics ? shortcut : undefined}
				/>
				<TextButton label="Forgot PIN" tone="muted" onPress={() => setIsForgetting(true)} />
			</PageScroll>
			{isForgetting && <ForgotPinDialog onClose={() => setIsForgetting(false)} />}
		</Page>
	);
}
