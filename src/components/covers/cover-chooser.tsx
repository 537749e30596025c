import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';

import { BookCover } from './book-cover';
import { COVER_PRESETS, coverPreset } from './presets';

interface Props {
	readonly value: number;
	readonly onChange: (preset: number) => void;
}

export function CoverChooser({ value, onChange }: Props): ReactNode {
	return (
		<View role="group" aria-label="Cover" className="gap-2">
			<View className="flex-row justify-between">
				<Text variant="label" className="text-sm">
					Cover
				</Text>
				<Text variant="detail" tone="muted">
					{coverPreset(value).name}
				</Text>
			</View>
			<View className="-mx-1.5 flex-row flex-wrap">
				{COVER_PRESETS.map(({ name }, preset) => (
					<Choice
						key={name}
						label={name}
						isSelected={preset === value}
						onPress={() => onChange(preset)}
						className={cn(
							'w-1/4 rounded-l-lg rounded-r-xl border-2 p-1 active:opacity-70 sm:w-[16.66%]',
							preset === value
								? 'border-accent'
								: 'border-transparent hover:border-separator',
						)}
					>
						<BookCover preset={preset} isSmall />
					</Choice>
				))}
			</View>
		</View>
	);
}
