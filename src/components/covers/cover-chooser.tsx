import { LIMITS } from '@clasp/contract';
import { cn } from 'heroui-native/utils';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import type { CoverPhotoField } from '@/hooks/use-cover-photo';
import { usePlan } from '@/hooks/use-plan';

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
	const isPro = usePlan().plan === 'pro';
	// A cover that was chosen with Pro stays on offer for its journal.
	const [first] = useState(value);
	const offered = [...COVER_PRESETS.entries()].filter(
		([preset]) => isPro || preset < LIMITS.freeCoverPresets || preset === first,
	);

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
				{offered.map(([preset, { name }]) => (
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
