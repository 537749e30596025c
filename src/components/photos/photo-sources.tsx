import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ImageSource } from '@/ports/images';

const SOURCES = [
	{ source: 'camera', label: 'Camera', icon: Camera },
	{ source: 'library', label: 'Library', icon: Images },
] as const;

/** On the page and not in a menu, since iOS dismisses a picker along with the modal that opened it. */
export function PhotoSources({
	onPick,
}: {
	readonly onPick: (source: ImageSource) => void;
}): ReactNode {
	return (
		<View className="flex-row flex-wrap gap-2">
			{SOURCES.map(({ source, label, icon }) => (
				<Pressable
					key={source}
					role="button"
					onPress={() => onPick(source)}
					className="min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-full bg-default px-2 hover:opacity-80 active:opacity-60"
				>
					<Icon as={icon} size={18} />
					<Text variant="label" className="text-sm">
						{label}
					</Text>
				</Pressable>
			))}
		</View>
	);
}
