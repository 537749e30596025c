import { cn } from 'heroui-native/utils';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { PhotoSight } from '@/services/photos/watch-photo';

import { PrivateImage } from './private-image';

interface Props extends PhotoSight, PropsWithChildren {
	readonly className?: string;
}

/** A square that has its place before the picture comes. */
export function Thumbnail({ uri, problem, className, children }: Props): ReactNode {
	return (
		<View
			className={cn(
				'aspect-square items-center justify-center overflow-hidden rounded-control bg-default',
				className,
			)}
		>
			<PrivateImage uri={uri} />
			{problem !== undefined && (
				<View accessible role="img" aria-label={problem}>
					<Icon as={ImageOff} tone="muted" />
				</View>
			)}
			{children}
		</View>
	);
}
