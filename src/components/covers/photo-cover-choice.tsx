import { compact } from 'es-toolkit';
import { cn } from 'heroui-native/utils';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoSources } from '@/components/photos/photo-sources';
import { PickProblems } from '@/components/photos/pick-problems';
import { PrivateImage } from '@/components/photos/private-image';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { CoverPhotoField } from '@/hooks/use-cover-photo';

import { BookCover } from './book-cover';
import { CoverPicture } from './cover-picture';

interface Props {
	readonly field: CoverPhotoField;
	readonly preset: number;
	readonly isSelected: boolean;
}

export function PhotoCoverChoice({ field, preset, isSelected }: Props): ReactNode {
	const invitation = isSelected ? 'Choose another photo' : 'Or use a photo of your own';
	return (
		<View className="gap-2">
			<View className="-mx-1.5 flex-row items-center">
				<View
					className={cn(
						'w-1/4 rounded-l-lg rounded-r-xl border-2 p-1 sm:w-[16.66%]',
						isSelected ? 'border-accent' : 'border-transparent',
					)}
				>
					{isSelected ? (
						<BookCover preset={preset} isSmall>
							{field.kept && <CoverPicture journal={field.kept} />}
							<PrivateImage uri={field.pickedUri} />
						</BookCover>
					) : (
						<View className="aspect-3/4 items-center justify-center rounded-l-xs rounded-r-md border border-dashed border-muted">
							<Icon as={ImagePlus} size={24} tone="muted" />
						</View>
					)}
				</View>
				<View className="flex-1 gap-2 pr-1.5 pl-2">
					<Text aria-live="polite" variant="detail" tone="muted">
						{field.isBusy ? 'Getting the photo ready…' : invitation}
					</Text>
					<PhotoSources onPick={field.pick} />
				</View>
			</View>
			<PickProblems problems={compact([field.error])} />
		</View>
	);
}
