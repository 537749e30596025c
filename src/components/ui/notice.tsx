import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';

const GROUNDS = { muted: 'bg-default', warning: 'bg-warning-wash', danger: 'bg-danger-wash' };

interface Props {
	readonly message: string;
	readonly tone?: keyof typeof GROUNDS;
	readonly icon?: LucideIcon;
	readonly action?: Action;
}

export function Notice({ message, tone = 'muted', icon = CircleAlert, action }: Props): ReactNode {
	return (
		<View
			className={cn(
				'flex-row items-center gap-3 rounded-control pl-4',
				action ? 'pr-1' : 'pr-4',
				GROUNDS[tone],
			)}
		>
			<Icon as={icon} size={18} tone={tone} />
			<Text
				role={tone === 'danger' ? 'alert' : 'status'}
				aria-live="polite"
				variant="detail"
				className="flex-1 py-3"
			>
				{message}
			</Text>
			{action && <TextButton {...action} />}
		</View>
	);
}
