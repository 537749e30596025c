import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/providers/palette-provider';

import { Icon } from './icon';
import { Text } from './text';

const LAYOUT = 'min-h-14 flex-row items-center gap-4 rounded-2xl px-3 py-3';

interface Props extends PropsWithChildren {
	readonly icon: LucideIcon;
	readonly label: string;
	readonly value?: string;
	readonly tone?: Tone;
	readonly onPress?: () => void;
	/** Shows that pressing leads to another screen or a sheet. */
	readonly hasChevron?: boolean;
}

export function Row({
	icon,
	label,
	value,
	tone,
	onPress,
	hasChevron = false,
	children,
}: Props): ReactNode {
	const content = (
		<>
			<Icon as={icon} tone={tone ?? 'muted'} />
			<View className="flex-1 gap-0.5">
				<Text variant="label" tone={tone === 'danger' ? tone : 'ink'}>
					{label}
				</Text>
				{value !== undefined && (
					<Text variant="detail" tone="muted">
						{value}
					</Text>
				)}
				{children}
			</View>
			{hasChevron && <Icon as={ChevronRight} size={18} tone="muted" />}
		</>
	);
	if (!onPress) return <View className={LAYOUT}>{content}</View>;
	return (
		<Pressable
			role="button"
			onPress={() => onPress()}
			className={cn(LAYOUT, 'hover:bg-fill active:bg-default')}
		>
			{content}
		</Pressable>
	);
}
