import { LIMITS, type Photo } from '@clasp/contract';
import { range } from 'es-toolkit';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useReveal } from '@/components/layout/use-reveal';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { counted } from '@/components/ui/wording';
import { useIsWide } from '@/hooks/use-is-wide';
import { useIntakeReport } from '@/hooks/use-photo-intake';
import { usePhotoRemoval } from '@/hooks/use-photo-removal';
import type { OpenDraft } from '@/services/entries/drafts';
import { placePhoto } from '@/services/photo-intake/entry-photos';

import type { Ordering } from './movable-tile';
import { PhotoTile } from './photo-tile';
import { PhotoViewer } from './viewer/photo-viewer';

/** Beneath the text, so that photos arriving never move the caret. */
export const PhotoGrid = memo(function PhotoGrid({
	draft,
}: {
	readonly draft: OpenDraft;
}): ReactNode {
	const { journalId } = draft;
	const photos = useStore(draft.state, (state) => state.fields.photos);
	const { done = 0, total = 0 } = useIntakeReport(draft) ?? {};
	const remove = usePhotoRemoval(draft);
	const isWide = useIsWide();
	const [width, setWidth] = useState(0);
	const [viewed, setViewed] = useState<number | null>(null);
	const [liftedId, setLiftedId] = useState<string>();
	const [wantsOrdering, setWantsOrdering] = useState(false);

	const count = photos.length;
	const coming = Math.min(total - done, LIMITS.photosPerEntry - count);
	const grid = useReveal(coming > 0);
	if (count + coming === 0) return null;
	const isOrdering = wantsOrdering && count > 1;

	// A photo or two get more room each.
	const columns = (isWide ? 4 : 3) - (count + coming <= 2 ? 1 : 0);
	const cell = { width: `${Math.floor(10_000 / columns) / 100}%` } as const;
	const orderingOf = (photo: Photo): Ordering => ({
		columns,
		pitch: width / columns,
		onLift: () => setLiftedId(photo.id),
		onMove: (index) => placePhoto(draft, photo, index),
	});

	return (
		<View ref={grid} role="group" aria-label="Photos" className="pb-5">
			<View className="-mr-3 min-h-11 flex-row items-center justify-between">
				<Text variant="capitals" tone="muted" className="shrink">
					{isOrdering ? 'Drag, or use the arrows' : counted(count + coming, 'photo')}
				</Text>
				{count > 1 && (
					<TextButton
						label={isOrdering ? 'Done' : 'Reorder'}
						onPress={() => setWantsOrdering(!isOrdering)}
					/>
				)}
			</View>
			<View
				className="-mx-1 flex-row flex-wrap"
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			>
				{photos.map((photo, index) => (
					<View
						key={photo.id}
						className="p-1"
						style={[cell, { zIndex: photo.id === liftedId ? 1 : 0 }]}
					>
						<PhotoTile
							journalId={journalId}
							photo={photo}
							index={index}
							count={count}
							onOpen={() => setViewed(index)}
							onRemove={() => remove(photo)}
							ordering={isOrdering ? orderingOf(photo) : undefined}
						/>
					</View>
				))}
				{range(coming).map((place) => (
					<View key={place} className="p-1" style={cell}>
						<View className="aspect-square rounded-control bg-default" />
					</View>
				))}
			</View>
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
});
