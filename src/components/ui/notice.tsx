import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Action } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextButton } from './text-button';

const GROUNDS = { muted: 'bg-default', warning: 'bg-warning-wash', danger: 'bg-danger-wash' };

/** With less room than this beside it, the action goes under the message. */
const NARROWEST_MESSAGE = 112;

interface Props {
	readonly message: string;
	readonly tone?: keyof typeof GROUNDS;
	readonly icon?: LucideIcon;
	readonly action?: Action;
	readonly onDismiss?: () => void;
}

export function Notice({
	message,
	tone = 'muted',
	icon = CircleAlert,
	action,
	onDismiss,
}: Props): ReactNode {
	const { fontScale } = useWindowDimensions();
	return (
		<View
			className={cn(
				'flex-row flex-wrap items-center justify-end gap-x-3 rounded-control pl-4',
				action || onDismiss ? 'pr-1' : 'pr-4',
				GROUNDS[tone],
			)}
		>
			<Icon as={icon} size={18} tone={tone} />
			<Text
				role={tone === 'danger' ? 'alert' : 'status'}
				aria-live="polite"
				variant="detail"
				className="grow py-3 web:min-w-[7rem]"
				style={{ width: NARROWEST_MESSAGE * Math.min(fontScale, 2) }}
			>
				{message}
			</Text>
			{action && <TextButton {...action} />}
			{onDismiss && <IconButton icon={X} label="Dismiss" onPress={onDismiss} />}
		</View>
	);
}
