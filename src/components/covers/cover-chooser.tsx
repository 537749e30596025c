import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import type { CoverPhotoField } from '@/hooks/use-cover-photo';

import { BookCover } from './book-cover';
import { PhotoCoverChoice } from './photo-cover-choice';
import { COVER_PRESETS, coverPreset } from './presets';

interface Props {
	readonly value: number;
	readonly onChange: (preset: number) => void;
	readonly photo: CoverPhotoField;
}

export function CoverChooser({ value, onChange, photo }: Props): ReactNode {
	const hasPhoto = photo.kept !== undefined || photo.pickedUri !== undefined;
	const selected = hasPhoto ? null : value;

	function choose(preset: number): void {
		photo.clear();
		onChange(preset);
	}

	return (
		<View role="group" aria-label="Cover" className="gap-2">
			<View className="flex-row justify-between">
				<Text variant="label" className="text-sm">
					Cover
				</Text>
				<Text variant="detail" tone="muted">
					{hasPhoto ? 'Your photo' : coverPreset(value).name}
				</Text>
			</View>
			<View className="-mx-1.5 flex-row flex-wrap">
				{COVER_PRESETS.map(({ name }, preset) => (
					<Choice
						key={name}
						label={name}
						isSelected={preset === selected}
						onPress={() => choose(preset)}
						className={cn(
							'w-1/4 rounded-l-lg rounded-r-xl border-2 p-1 active:opacity-70 sm:w-[16.66%]',
							preset === selected
								? 'border-accent'
								: 'border-transparent hover:border-separator',
						)}
					>
						<BookCover preset={preset} isSmall />
					</Choice>
				))}
			</View>
			<PhotoCoverChoice field={photo} preset={value} isSelected={hasPhoto} />
		</View>
	);
}
