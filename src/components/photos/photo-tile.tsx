import type { Photo } from '@clasp/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { usePhoto } from '@/hooks/use-photo';

import { MovableTile, type Ordering } from './movable-tile';
import { ScrimButton } from './scrim-button';
import { Thumbnail } from './thumbnail';
import { UploadMark } from './upload-mark';

interface Props {
	readonly journalId: string;
	readonly photo: Photo;
	readonly index: number;
	readonly count: number;
	readonly onOpen: () => void;
	readonly onRemove?: () => void;
	/** Makes it a tile that only moves. */
	readonly ordering?: Ordering;
}

export function PhotoTile({
	journalId,
	photo,
	index,
	count,
	onOpen,
	onRemove,
	ordering,
}: Props): ReactNode {
	const picture = <Thumbnail {...usePhoto({ journalId, photo, size: 'thumbnail' })} />;
	if (ordering)
		return (
			<MovableTile {...ordering} index={index} count={count}>
				{picture}
			</MovableTile>
		);
	return (
		<View>
			<Pressable
				role="button"
				aria-label={`Photo ${index + 1} of ${count}`}
				onPress={onOpen}
				onLongPress={onRemove}
				className="rounded-control hover:opacity-90 active:opacity-75"
			>
				{picture}
			</Pressable>
			{onRemove && (
				<>
					<ScrimButton
						icon={X}
						label={`Remove photo ${index + 1}`}
						onPress={onRemove}
						className="absolute top-0 right-0"
					/>
					<UploadMark photoId={photo.id} />
				</>
			)}
		</View>
	);
}
