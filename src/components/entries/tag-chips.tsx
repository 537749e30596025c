import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface Props {
	readonly tags: readonly string[];
	readonly marked?: readonly string[];
}

export function TagChips({ tags, marked = [] }: Props): ReactNode {
	if (tags.length === 0) return null;
	return (
		<View className="flex-row flex-wrap gap-1.5">
			{tags.map((tag, index) => (
				<View
					key={index}
					className={cn(
						'max-w-full rounded-xl px-2.5 py-1',
						marked.includes(tag) ? 'bg-highlight' : 'bg-surface-secondary',
					)}
				>
					<Text variant="caption">{tag}</Text>
				</View>
			))}
		</View>
	);
}
