import type { Photo } from '@clasp/contract';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { Layer } from '@/components/ui/layer';
import { Text } from '@/components/ui/text';

import { ScrimButton } from '../scrim-button';
import { FullPhoto } from './full-photo';
import { useViewer } from './use-viewer';

interface Props {
	readonly journalId: string;
	readonly photos: readonly Photo[];
	readonly first: number;
	readonly onClose: () => void;
}

/** Holds the photo in sight and its two neighbours, and no more. */
export function PhotoViewer({ journalId, photos, first, onClose }: Props): ReactNode {
	const { index, stage, turn, offsetOf } = useViewer(photos, first, onClose);
	if (!useIsFocused()) return null;
	return (
		<Layer label="Photo viewer" onClose={onClose}>
			<StatusBar style="light" />
			{/* On Android a modal lies outside the app's own root for gestures. */}
			<GestureHandlerRootView>
				<View className="flex-1 bg-black">
					<GestureDetector gesture={stage.gesture}>
						<View collapsable={false} className="flex-1 overflow-hidden">
							{photos.map(
								(photo, place) =>
									Math.abs(place - index) <= 1 && (
										<Animated.View
											key={photo.id}
											aria-hidden={place !== index}
											style={{
												position: 'absolute',
												inset: 0,
												transform: [{ translateX: offsetOf(place) }],
											}}
										>
											<FullPhoto
												journalId={journalId}
												photo={photo}
												label={`Photo ${place + 1}`}
												zoom={place === index ? stage.zoom : null}
											/>
										</Animated.View>
									),
							)}
						</View>
					</GestureDetector>
					<ScrimButton
						isLarge
						icon={X}
						label="Close"
						onPress={onClose}
						className="absolute top-safe-offset-3 left-safe-offset-3"
					/>
					<ScrimButton
						isLarge
						icon={ZoomIn}
						label="Zoom"
						onPress={stage.toggleZoom}
						className="absolute top-safe-offset-3 right-safe-offset-3"
					/>
					<View className="absolute bottom-safe-offset-5 flex-row items-center gap-2 self-center">
						{photos.length > 1 && (
							<ScrimButton
								isLarge
								icon={ChevronLeft}
								label="Previous photo"
								isDisabled={index === 0}
								onPress={() => turn(-1)}
							/>
						)}
						<Text
							aria-live="polite"
							variant="label"
							className="overflow-hidden rounded-full bg-scrim px-5 py-3 text-sm text-white"
						>{`${index + 1} of ${photos.length}`}</Text>
						{photos.length > 1 && (
							<ScrimButton
								isLarge
								icon={ChevronRight}
								label="Next photo"
								isDisabled={index === photos.length - 1}
								onPress={() => turn(1)}
							/>
						)}
					</View>
				</View>
			</GestureHandlerRootView>
		</Layer>
	);
}
