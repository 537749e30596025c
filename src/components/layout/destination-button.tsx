import { usePathname } from 'expo-router';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import type { Destination } from './destinations';

interface Props {
	readonly destination: Destination;
	readonly onPress: () => void;
}

/** An icon over its name in the tab bar, and beside its name in the side rail. */
export function DestinationButton({ destination, onPress }: Props): ReactNode {
	const isCurrent = usePathname().startsWith(destination.href);
	const tone = isCurrent ? 'ink' : 'muted';
	return (
		<Pressable
			role="button"
			aria-current={isCurrent ? 'page' : undefined}
			accessibilityState={{ selected: isCurrent }}
			onPress={() => onPress()}
			className={cn(
				'min-h-12 min-w-24 items-center gap-0.5 rounded-control active:opacity-60 md:flex-row md:gap-3 md:px-4',
				isCurrent ? 'md:bg-default' : 'md:hover:bg-fill',
			)}
		>
			<View
				className={cn(
					'rounded-full px-5 py-1 md:px-0',
					isCurrent ? 'bg-default' : 'bg-transparent',
				)}
			>
				<Icon as={destination.icon} size={22} tone={tone} />
			</View>
			<Text variant="label" tone={tone} className="text-xs md:text-base">
				{destination.label}
			</Text>
		</Pressable>
	);
}
