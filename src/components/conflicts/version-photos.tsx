import type { Photo } from '@clasp/contract';
import { cn } from 'heroui-native/utils';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PhotoTile } from '@/components/photos/photo-tile';
import { PhotoViewer } from '@/components/photos/viewer/photo-viewer';
import { MarkedText } from '@/components/ui/marked-text';
import { counted } from '@/components/ui/wording';

interface Props {
	readonly journalId: string;
	readonly photos: readonly Photo[];
	readonly rivals: readonly Photo[];
}

/** Marks the photos that the other version lacks. */
export function VersionPhotos({ journalId, photos, rivals }: Props): ReactNode {
	const [viewed, setViewed] = useState<number | null>(null);
	if (photos.length === 0) return null;
	const own = photos.filter((photo) => !rivals.some(({ id }) => id === photo.id));
	const count = counted(photos.length, 'photo');
	const caption =
		own.length === 0
			? [{ text: count, isMarked: false }]
			: [
					{ text: `${count}, `, isMarked: false },
					{ text: `${own.length} only here`, isMarked: true },
				];
	return (
		<View className="gap-1">
			<View className="-mx-1 flex-row flex-wrap">
				{photos.map((photo, index) => (
					<View
						key={photo.id}
						className={cn(
							'w-1/2 rounded-[18px] p-1 md:w-[33.33%]',
							own.includes(photo) && 'bg-highlight',
						)}
					>
						<PhotoTile
							journalId={journalId}
							photo={photo}
							index={index}
							count={photos.length}
							onOpen={() => setViewed(index)}
						/>
					</View>
				))}
			</View>
			<MarkedText variant="caption" runs={caption} />
			{viewed !== null && (
				<PhotoViewer
					journalId={journalId}
					photos={photos}
					first={viewed}
					onClose={() => setViewed(null)}
				/>
			)}
		</View>
	);
}
