import type { Photo } from '@clasp/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, Animated, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { usePhoto } from '@/hooks/use-photo';

import { PrivateImage } from '../private-image';
import type { Stage } from './stage';

interface Props {
	readonly journalId: string;
	readonly photo: Photo;
	readonly label: string;
	readonly zoom: Stage['zoom'] | null;
}

/** The thumbnail stands in until the photo comes, or if it can't. */
export function FullPhoto({ journalId, photo, label, zoom }: Props): ReactNode {
	const small = usePhoto({ journalId, photo, size: 'thumbnail' });
	const { uri, problem } = usePhoto({ journalId, photo, size: 'full' });
	const { x, y, scale } = zoom ?? { x: 0, y: 0, scale: 1 };
	return (
		<>
			<Animated.View
				accessible
				role="img"
				aria-label={label}
				style={{ flex: 1, transform: [{ translateX: x }, { translateY: y }, { scale }] }}
			>
				<PrivateImage uri={small.uri} contentFit="contain" />
				<PrivateImage uri={uri} contentFit="contain" allowDownscaling={false} />
			</Animated.View>
			{uri === undefined && (
				<View className="absolute inset-x-5 bottom-safe-offset-20 items-center">
					{problem === undefined ? (
						<ActivityIndicator aria-label="Loading the photo" color="white" />
					) : (
						<View className="max-w-sm rounded-control bg-scrim px-4 py-3">
							<Text role="status" variant="detail" className="text-center text-white">
								{problem}
							</Text>
						</View>
					)}
				</View>
			)}
		</>
	);
}
