import { cn } from 'heroui-native/utils';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface Props {
	readonly tag: string;
	/** The entry has this tag, so pressing removes it. */
	readonly isAdded?: boolean;
	readonly onPress: () => void;
}

export function TagButton({ tag, isAdded = false, onPress }: Props): ReactNode {
	return (
		<Pressable
			role="button"
			aria-label={`${isAdded ? 'Remove' : 'Use'} tag ${tag}`}
			onPress={() => onPress()}
			className="min-h-11 max-w-full justify-center rounded-full hover:opacity-75 active:opacity-50 web:-outline-offset-2"
		>
			<View
				className={cn(
					'flex-row items-center gap-1 rounded-full border py-1 pr-2 pl-3',
					isAdded ? 'border-default bg-default' : 'border-separator',
				)}
			>
				<Text variant="detail" numberOfLines={1} className="shrink">
					{tag}
				</Text>
				<Icon as={isAdded ? X : Plus} size={14} tone="muted" />
			</View>
		</Pressable>
	);
}
