import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/hooks/use-account';

function warning(message: string, label = '', fix?: () => Promise<void>): ReactNode {
	return (
		<Notice
			tone="warning"
			icon={BellOff}
			message={message}
			action={fix && { label, onPress: () => void fix() }}
		/>
	);
}

/** Says why reminders won't appear, if they won't. */
export function DeliveryBanner(): ReactNode {
	const { notifier, ports } = useAccount();
	const { permission, hasFailed } = useStore(notifier.state);
	const { openSettings } = ports.notifications;

	if (permission === 'unsupported') return warning('This browser can’t show notifications.');
	if (permission === 'undetermined')
		return warning(
			'Reminders need your permission to appear.',
			'Allow',
			notifier.askPermission,
		);
	if (permission === 'denied') {
		return openSettings
			? warning(
					'Notifications are off for Clasp, so reminders won’t appear.',
					'Open Settings',
					openSettings,
				)
			: warning(
					'Notifications are blocked. Allow them for this site in your browser’s settings.',
				);
	}
	return (
		hasFailed && warning('Your reminders couldn’t be scheduled.', 'Try again', notifier.renew)
	);
}
