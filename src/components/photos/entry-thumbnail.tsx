import type { Photo } from '@clasp/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { counted } from '@/components/ui/wording';
import { usePhoto } from '@/hooks/use-photo';

import { Thumbnail } from './thumbnail';

const SETTLE_MS = 60;

interface Props {
	readonly journalId: string;
	readonly photo: Photo;
	readonly count: number;
}

/** The first photo on an entry's card, and how many follow it. */
export function EntryThumbnail({ journalId, photo, count }: Props): ReactNode {
	const sight = usePhoto({ journalId, photo, size: 'thumbnail', delayMs: SETTLE_MS });
	return (
		<View role="img" aria-label={counted(count, 'photo')}>
			<Thumbnail {...sight} className="size-13 xs:size-18 md:size-22">
				{count > 1 && (
					<View className="absolute right-1 bottom-1 rounded-full bg-scrim px-1.5 py-0.5">
						<Text variant="caption" className="text-white">{`+${count - 1}`}</Text>
					</View>
				)}
			</Thumbnail>
		</View>
	);
}
