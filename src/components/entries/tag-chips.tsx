import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface Props {
	readonly tags: readonly string[];
	readonly marked?: readonly string[];
	/** Any beyond this many are only counted. */
	readonly most?: number;
}

export function TagChips({ tags, marked = [], most = Infinity }: Props): ReactNode {
	if (tags.length === 0) return null;
	const shown = tags.length > most ? [...tags.slice(0, most), `+${tags.length - most}`] : tags;
	return (
		<View className="flex-row flex-wrap gap-1.5">
			{shown.map((tag, index) => (
				<View
					key={index}
					className={cn(
						'max-w-full rounded-xl px-2.5 py-1',
						marked.includes(tag) ? 'bg-highlight' : 'bg-default',
					)}
				>
					<Text variant="caption">{tag}</Text>
				</View>
			))}
		</View>
	);
}
